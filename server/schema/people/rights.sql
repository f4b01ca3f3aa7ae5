-- What the policies ask. A connection with no session matches none of them. Each policy spells its
-- condition out, because a subquery runs once a statement and a function would run once a row.
-- Assignments are matched in a hash table, so a query names its own event to use an index.
create view private.viewer_memberships as
select m.* from app.memberships m join private.sessions s using (user_id)
where s.id = nullif(current_setting('app.session_id', true), '')::uuid and m.active;

create function app.viewer_id() returns uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return (select user_id from private.sessions
    where id = nullif(current_setting('app.session_id', true), '')::uuid);
end $$;
grant execute on function app.viewer_id to event_sales_member;

create function app.own_membership_ids() returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select id from private.viewer_memberships;
end $$;
grant execute on function app.own_membership_ids to event_sales_member;

-- Roles sort from most to fewest rights, so "up to promoter" means organizers and promoters.
create function app.organization_ids(up_to app.role) returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select organization_id from private.viewer_memberships where role <= up_to;
end $$;
grant execute on function app.organization_ids to event_sales_member;

-- A transaction that is about one event says so, and its policies then look up that one assignment
-- instead of listing them all. This can only hide rows.
create function app.assigned_event_ids(up_to app.role) returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
declare
  focus constant uuid := nullif(current_setting('app.event_id', true), '');
begin
  if focus is null then
    return query
    select a.event_id
    from private.viewer_memberships m join app.event_assignments a on a.membership_id = m.id
    where m.role <= up_to;
  else
    return query
    select focus from private.viewer_memberships m
    where m.role <= up_to and (
      select true from app.event_assignments where event_id = focus and membership_id = m.id);
  end if;
end $$;
grant execute on function app.assigned_event_ids to event_sales_member;

-- PL/pgSQL keeps its plan: an invitation runs this once for each event.
create function private.sees_event(person uuid, event uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from app.events e join app.memberships m using (organization_id)
    where e.id = event and m.user_id = person and m.active and (m.role = 'organizer' or (
      select true from app.event_assignments a where a.event_id = e.id and a.membership_id = m.id)));
end $$;

-- Open sockets check a person's rights again whenever they hear of them.
create function private.announce_access(person uuid) returns void language sql strict
return private.announce(json_build_object('kind', 'access', 'userId', person));

create function private.announce_row_access() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce_access(old.user_id);
  return null;
end $$;
create trigger announce_access after delete on private.sessions
  for each row execute function private.announce_row_access();

create function private.rights_changed(person uuid) returns void language plpgsql as $$
begin
  -- Waits for a simultaneous follow, so that the check below sees it.
  perform from app.profiles where user_id = person for no key update;
  update app.profiles set followed_event_id = null
  where user_id = person and followed_event_id is not null
    and not private.sees_event(person, followed_event_id);
  perform private.announce_access(person);
end $$;

create function private.raise_rights_version() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  people uuid[];
begin
  if tg_level = 'ROW' then
    people := array[new.user_id];
  else
    people := array(
      select user_id from app.memberships where id = any(array(select membership_id from removed)));
  end if;
  update app.profiles set rights_version = rights_version + 1 where user_id = any(people);
  return null;
end $$;
create trigger raise_rights_version after update of role, active on app.memberships
  for each row when (new.role > old.role or new.active < old.active)
  execute function private.raise_rights_version();
create trigger raise_rights_version after delete on app.event_assignments
  referencing old table as removed for each statement
  execute function private.raise_rights_version();
