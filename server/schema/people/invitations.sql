-- An invitation with no sender comes from the operator.
create table private.invitations (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  organization_id uuid not null references app.organizations,
  email text not null,
  role app.role not null,
  sender_id uuid,
  created_at timestamptz(3) not null default now(),
  expires_at timestamptz not null default now() + interval '7 days',
  name text,
  -- The account that had this email and has since changed it.
  user_id uuid references private.accounts on delete set null,
  mailed_at timestamptz,
  unique (organization_id, id),
  foreign key (organization_id, sender_id) references app.memberships (organization_id, id)
);
create index on private.invitations (organization_id);
alter table private.invitations enable row level security;

-- Only a hash of the first link is kept, so whoever needs it again is given a further one.
create table private.invitation_links (
  token_hash bytea primary key,
  invitation_id uuid not null references private.invitations on delete cascade
);
create index on private.invitation_links (invitation_id);
alter table private.invitation_links enable row level security;

create table private.invited_assignments (
  organization_id uuid not null,
  invitation_id uuid not null,
  event_id uuid not null,
  quota int check (quota >= 0),
  guest_quota int check (guest_quota >= 0),
  door boolean,
  primary key (invitation_id, event_id),
  foreign key (organization_id, invitation_id)
    references private.invitations (organization_id, id) on delete cascade,
  foreign key (organization_id, event_id) references app.events (organization_id, id)
);
alter table private.invited_assignments enable row level security;

-- An invitation holds only while its sender could still send it.
create view private.valid_invitations as
select i.*, sender.role as sender_role,
  coalesce((select email from private.accounts where id = i.user_id), i.email) as account_email
from private.invitations i left join app.memberships sender on sender.id = i.sender_id
where i.expires_at > now() and (i.sender_id is null or sender.active and (
  sender.role = 'organizer' or sender.role = 'promoter' and i.role = 'seller' and not exists (
    select event_id from private.invited_assignments where invitation_id = i.id
    except select event_id from app.event_assignments where membership_id = sender.id)));

-- Those to whom an invitation can only add events. Someone who left starts afresh.
create view private.present_members as
select m.*, a.email from app.memberships m join private.accounts a on a.id = m.user_id
where m.left_at is null;

-- For each event, the latest of each setting that someone's unused invitations give.
create view private.invited_quotas as
select i.organization_id, i.account_email, a.event_id,
  (array_agg(a.quota order by a.quota is null, i.created_at desc))[1] as quota,
  (array_agg(a.guest_quota order by a.guest_quota is null, i.created_at desc))[1] as guest_quota,
  (array_agg(a.door order by a.door is null, i.created_at desc))[1] as door
from private.valid_invitations i join private.invited_assignments a on a.invitation_id = i.id
group by 1, 2, 3;

-- Organizers see every invitation of their organization, and promoters those that they sent.
create view app.pending_invitations with (security_barrier) as
select i.id, i.organization_id, i.email, i.name, coalesce(m.role, i.role) as role, i.created_at,
  i.expires_at, (i.sender_id = any(array(select app.own_membership_ids()))) is true as is_own, (
    select coalesce(json_agg(json_build_object('eventId', e.id, 'eventName', e.name,
        'quota', place.quota, 'guestQuota', place.guest_quota, 'door', place.door is true)
      order by e.starts_at), '[]')
    from private.invited_assignments a
    join app.events e on e.id = a.event_id
    left join private.invited_quotas offered on offered.event_id = e.id
      and (offered.organization_id, offered.account_email) = (i.organization_id, i.account_email)
    left join app.event_assignments held on held.event_id = e.id and held.membership_id = m.id
    left join lateral (
      select held.quota, held.guest_quota, held.door where held.event_id is not null
      union all select offered.quota, offered.guest_quota, offered.door where held.event_id is null
    ) place on coalesce(m.role, i.role) = 'seller'
    where a.invitation_id = i.id
  ) as assignments
from private.valid_invitations i
left join private.present_members m
  on m.organization_id = i.organization_id and m.email = i.account_email
where i.organization_id = any(array(select app.organization_ids('organizer')))
  or i.sender_id = any(array(select app.own_membership_ids()));
grant select on app.pending_invitations to event_sales_member;

-- An invitation that has become void stays void, even if its sender gets their rights back.
create function private.drop_void_invitations(sender uuid) returns void language sql as $$
  delete from private.invitations i
  where sender_id = sender and not exists (select from private.valid_invitations where id = i.id)
$$;

create view private.invitations_to_members as
select i.id, i.role, m.id as membership_id
from app.memberships m
join private.accounts a on a.id = m.user_id
join private.invitations i
  on i.organization_id = m.organization_id and coalesce(i.user_id = a.id, i.email = a.email);

create function private.keep_invitations_with_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.invitations set user_id = old.id where email = old.email and user_id is null;
  return null;
end $$;
create trigger keep_invitations after update of email on private.accounts
  for each row when (new.email <> old.email)
  execute function private.keep_invitations_with_account();

-- Someone who leaves starts afresh, so a spare invitation could otherwise give a lost role back.
create function private.standing_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.drop_void_invitations(new.id);
  delete from private.invitations where id = any(array(
    select id from private.invitations_to_members
    where membership_id = new.id and (not new.active or role < new.role)));
  return null;
end $$;
create trigger standing_changed after update of role, active on app.memberships
  for each row when ((new.role, new.active) <> (old.role, old.active))
  execute function private.standing_changed();

-- Nor may an earlier invitation put someone back on an event that they were taken off. This runs
-- once a statement, since leaving removes all of a member's assignments.
create function private.assignments_removed() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  member uuid;
begin
  for member in
    select distinct membership_id from removed
    where membership_id in (select sender_id from private.invitations)
      or event_id in (select event_id from private.invited_assignments)
  loop
    perform private.drop_void_invitations(member);
    delete from private.invited_assignments
    where invitation_id = any(array(
        select id from private.invitations_to_members where membership_id = member))
      and event_id = any(array(select event_id from removed where membership_id = member));
  end loop;
  return null;
end $$;
create trigger assignments_removed after delete on app.event_assignments
  referencing old table as removed for each statement execute function private.assignments_removed();
