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
create trigger announce_access after update of followed_event_id, notify_sales on app.profiles
  for each row
  when ((old.followed_event_id, old.notify_sales)
    is distinct from (new.followed_event_id, new.notify_sales))
  execute function private.announce_row_access();

create function private.sees_event(person uuid, event uuid) returns boolean language sql stable
return exists (
  select from app.events e join app.memberships m using (organization_id)
  where e.id = event and m.user_id = person and m.active and (m.role = 'organizer' or exists (
    select from app.event_assignments a where a.event_id = e.id and a.membership_id = m.id)));

create function private.check_followed_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.sees_event(new.user_id, new.followed_event_id) then
    perform app.refuse(404, 'not_found', 'Event not found');
  end if;
  return new;
end $$;
create trigger check_followed_event before update of followed_event_id on app.profiles
  for each row when (new.followed_event_id is not null)
  execute function private.check_followed_event();

create function private.rights_changed(person uuid) returns void language plpgsql as $$
begin
  -- Waits for a simultaneous follow, so that the check below sees it.
  perform from app.profiles where user_id = person for no key update;
  update app.profiles set followed_event_id = null
  where user_id = person and followed_event_id is not null
    and not private.sees_event(person, followed_event_id);
  perform private.announce_access(person);
end $$;

create function private.announce_quota(event uuid, membership uuid) returns void language sql
return private.announce(
  json_build_object('kind', 'resync', 'eventId', event, 'audience', membership));

create function private.membership_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.rights_changed(coalesce(new.user_id, old.user_id));
  if new.generation_quota is distinct from old.generation_quota then
    perform private.announce_quota(event_id, membership_id)
    from app.event_assignments where membership_id = new.id and quota is null;
  end if;
  return null;
end $$;
create trigger membership_changed after insert or update on app.memberships
  for each row execute function private.membership_changed();

create function private.assignment_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.rights_changed(user_id)
  from app.memberships where id = coalesce(new.membership_id, old.membership_id);
  if tg_op = 'UPDATE' then
    perform private.announce_quota(new.event_id, new.membership_id);
  end if;
  return null;
end $$;
create trigger assignment_changed after insert or update or delete on app.event_assignments
  for each row execute function private.assignment_changed();

create function private.keep_an_organizer() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  organization_name text;
begin
  -- Two organizers who step down at once take turns here, and the second sees the first gone.
  select name into organization_name from app.organizations
  where id = old.organization_id for no key update;
  if not exists (
    select from app.memberships
    where organization_id = old.organization_id and role = 'organizer' and active
  ) then
    perform app.refuse(409, 'last_organizer', format(
      '%s needs an organizer. Make someone else an organizer in Team first.', organization_name));
  end if;
  return null;
end $$;
create trigger keep_an_organizer after update of role, active on app.memberships
  for each row when (old.role = 'organizer' and old.active
    and not (new.role = 'organizer' and new.active))
  execute function private.keep_an_organizer();
