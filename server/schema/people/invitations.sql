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
  unique (organization_id, id),
  foreign key (organization_id, sender_id) references app.memberships (organization_id, id)
);
alter table private.invitations enable row level security;

create table private.invited_assignments (
  organization_id uuid not null,
  invitation_id uuid not null,
  event_id uuid not null,
  quota int check (quota >= 0),
  primary key (invitation_id, event_id),
  foreign key (organization_id, invitation_id)
    references private.invitations (organization_id, id) on delete cascade,
  foreign key (organization_id, event_id) references app.events (organization_id, id)
);
alter table private.invited_assignments enable row level security;

-- An invitation holds only while its sender could still send it.
create view private.valid_invitations as
select i.*, sender.role as sender_role
from private.invitations i left join app.memberships sender on sender.id = i.sender_id
where i.expires_at > now() and (i.sender_id is null or sender.active and (
  sender.role = 'organizer' or sender.role = 'promoter' and i.role = 'seller' and not exists (
    select event_id from private.invited_assignments where invitation_id = i.id
    except select event_id from app.event_assignments where membership_id = sender.id)));

-- Organizers see every invitation of their organization, and promoters those that they sent.
create view app.pending_invitations with (security_barrier) as
select i.id, i.organization_id, i.email, i.role, i.created_at, i.expires_at, (
    select coalesce(json_agg(json_build_object('eventId', e.id, 'eventName', e.name, 'quota', a.quota)
      order by e.starts_at), '[]')
    from private.invited_assignments a join app.events e on e.id = a.event_id
    where a.invitation_id = i.id
  ) as assignments
from private.valid_invitations i
where i.organization_id = any(array(select app.organization_ids('organizer')))
  or i.sender_id = any(array(select app.own_membership_ids()));
grant select on app.pending_invitations to event_sales_member;

create function app.invite(
  organization uuid, address text, invited_role app.role, assignments jsonb, hash bytea)
returns uuid language plpgsql security definer set search_path = '' as $$
declare
  sender app.memberships := app.require_role(organization,
    case invited_role when 'seller' then 'promoter' else 'organizer' end::app.role);
  created uuid;
begin
  perform private.require_managed_event(sender, a."eventId")
  from jsonb_to_recordset(assignments) a ("eventId" uuid);

  insert into private.invitations (token_hash, organization_id, email, role, sender_id)
  values (hash, organization, address, invited_role, sender.id) returning id into created;
  insert into private.invited_assignments
  select organization, created, a.*
  from jsonb_to_recordset(assignments) a ("eventId" uuid, quota int);
  return created;
exception when unique_violation then
  perform app.refuse(400, 'invalid_input', 'Choose each event only once', 'assignments');
end $$;
grant execute on function app.invite to event_sales_member;

create function app.revoke_invitation(invitation uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.invitations
  where id = (select id from app.pending_invitations where id = invitation);
  if not found then
    perform app.refuse(404, 'not_found', 'Invitation not found');
  end if;
end $$;
grant execute on function app.revoke_invitation to event_sales_member;

create function private.lock_invitation(hash bytea) returns private.valid_invitations
language plpgsql as $$
declare
  invitation private.valid_invitations;
begin
  perform from private.invitations where token_hash = hash for update;
  select * into invitation from private.valid_invitations where token_hash = hash;
  if not found then
    perform app.refuse(401, 'invalid_link',
      'This invitation has expired or is no longer valid. Ask for a new one.');
  end if;
  return invitation;
end $$;

create function private.preview_invitation(hash bytea)
returns table (organization_name text, role app.role, email text, has_account boolean)
language sql security definer set search_path = '' as $$
  select o.name, i.role, i.email, exists (select from private.accounts a where a.email = i.email)
  from private.lock_invitation(hash) i join app.organizations o on o.id = i.organization_id
$$;
grant execute on function private.preview_invitation to event_sales_gateway;

-- A member keeps their role and their events. Only someone who left starts afresh.
create function private.join_organization(person uuid, invitation private.valid_invitations)
returns void language plpgsql as $$
declare
  member app.memberships;
begin
  insert into app.memberships as m (user_id, organization_id, role)
  values (person, invitation.organization_id, invitation.role)
  on conflict (user_id, organization_id)
  do update set role = excluded.role, active = true, left_at = null where m.left_at is not null;

  select * into member from app.memberships
  where user_id = person and organization_id = invitation.organization_id;
  if not member.active then
    perform app.refuse(403, 'deactivated',
      'Your access to this organization is deactivated. Ask an organizer to reactivate it.');
  elsif invitation.sender_role = 'promoter' and member.role = 'promoter' then
    perform app.refuse(403, 'forbidden',
      'You are a promoter here, so only an organizer can add you to an event.');
  end if;

  insert into app.event_assignments
  select organization_id, event_id, member.id, quota
  from private.invited_assignments where invitation_id = invitation.id
  on conflict do nothing;
end $$;

-- The hash is the new account's, or the one that the server tested for an existing account.
create function private.accept_invitation(
  hash bytea, password_hash text, person_name text, tokens private.new_tokens)
returns void language plpgsql security definer set search_path = '' as $$
declare
  invitation private.valid_invitations := private.lock_invitation(hash);
  person uuid;
begin
  with created as (
    insert into private.accounts (email, password_hash) values (invitation.email, password_hash)
    on conflict (email) do nothing returning id
  )
  insert into app.profiles (user_id, display_name)
  select id, coalesce(person_name, left(split_part(invitation.email, '@', 1), 80)) from created;

  person := private.lock_account(invitation.email, password_hash);
  perform private.join_organization(person, invitation);
  delete from private.invitations where id = invitation.id;
  perform private.open_session(person, tokens);
end $$;
grant execute on function private.accept_invitation to event_sales_gateway;

-- An invitation that has become void stays void, even if its sender gets their rights back.
create function private.drop_void_invitations(sender uuid) returns void language sql as $$
  delete from private.invitations i
  where sender_id = sender and not exists (select from private.valid_invitations where id = i.id)
$$;

create view private.invitations_to_members as
select i.id, i.role, m.id as membership_id
from app.memberships m
join private.accounts a on a.id = m.user_id
join private.invitations i on i.organization_id = m.organization_id and i.email = a.email;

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
  for member in select distinct membership_id from removed loop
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
