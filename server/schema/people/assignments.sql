create table app.event_assignments (
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null,
  quota int check (quota >= 0),
  -- How much of the quota may be invitations.
  guest_quota int check (guest_quota >= 0),
  door boolean not null default false,
  primary key (event_id, membership_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id),
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id)
);
-- The whole key, so that a plan made on stale statistics still reads one row.
create index on app.event_assignments (membership_id, event_id);

alter table app.event_assignments enable row level security;
create policy member_select on app.event_assignments for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or (membership_id = any(array(select app.own_membership_ids()))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.event_assignments to event_sales_member;

create function private.require_managed_event(manager app.memberships, event uuid) returns void
language plpgsql as $$
begin
  if not private.sees_event(manager.user_id, event) or not exists (
    select from app.events where id = event and organization_id = manager.organization_id
  ) then
    perform app.refuse(404, 'not_found', 'Event not found');
  end if;
end $$;

create function private.assignable_member(membership uuid, event uuid) returns app.memberships
language plpgsql as $$
declare
  member app.memberships := private.visible_member(membership);
  manager app.memberships := app.require_role(member.organization_id, 'promoter');
begin
  perform private.require_managed_event(manager, event);
  if member.role <> 'seller' then
    perform app.require_role(member.organization_id, 'organizer');
  end if;
  return member;
end $$;

-- Assigning someone twice must not lift their quota, so each setting changes only if its key is present.
create function app.assign_member(membership uuid, event uuid, changes jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  member app.memberships := private.assignable_member(membership, event);
begin
  if member.left_at is not null then
    perform private.refuse_departed();
  end if;
  insert into app.event_assignments as a
  values (member.organization_id, event, membership, (changes ->> 'quota')::int,
    (changes ->> 'guestQuota')::int, coalesce((changes ->> 'door')::boolean, false))
  on conflict (event_id, membership_id) do update set
    quota = case when changes ? 'quota' then excluded.quota else a.quota end,
    guest_quota = case when changes ? 'guestQuota' then excluded.guest_quota else a.guest_quota end,
    door = case when changes ? 'door' then excluded.door else a.door end
  where changes ?| '{quota, guestQuota, door}';
end $$;
grant execute on function app.assign_member to event_sales_member;

create function app.unassign_member(membership uuid, event uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.assignable_member(membership, event);
  delete from app.event_assignments where event_id = event and membership_id = membership;
end $$;
grant execute on function app.unassign_member to event_sales_member;

create function private.announce_quota(event uuid, membership uuid) returns void
language sql
return private.announce_resync(event, membership::text);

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
