create function private.lock_invitation(hash bytea) returns private.valid_invitations
language plpgsql as $$
declare
  locked uuid;
  invitation private.valid_invitations;
begin
  select id into locked from private.invitations where token_hash = hash
    or id = (select invitation_id from private.invitation_links where token_hash = hash)
  for update;
  select * into invitation from private.valid_invitations where id = locked;
  if not found then
    perform app.refuse(401, 'invalid_link',
      'This invitation has expired or is no longer valid. Ask for a new one.');
  end if;
  return invitation;
end $$;

create function private.require_invitable(
  member app.memberships, invitation private.valid_invitations)
returns void language plpgsql as $$
begin
  if not member.active then
    perform app.refuse(403, 'deactivated',
      'Your access to this organization is deactivated. Ask an organizer to reactivate it.');
  elsif invitation.sender_role = 'promoter' and member.role = 'promoter' then
    perform app.refuse(403, 'forbidden',
      'You are a promoter here, so only an organizer can add you to an event.');
  end if;
end $$;

-- account_email is for testing the password. Whoever holds the link is not told it.
create function private.preview_invitation(hash bytea)
returns table (organization_name text, role app.role, email text, name text, account_email text,
  is_member boolean)
language plpgsql security definer set search_path = '' as $$
declare
  invitation constant private.valid_invitations := private.lock_invitation(hash);
  account_id uuid;
  member app.memberships;
begin
  select a.id, a.email into account_id, account_email
  from private.accounts a where a.email = invitation.account_email;
  select * into member from app.memberships
  where user_id = account_id and organization_id = invitation.organization_id and left_at is null;
  perform private.require_invitable(member, invitation);
  return query
  select o.name, coalesce(member.role, invitation.role), invitation.email, invitation.name,
    account_email, member.id is not null
  from app.organizations o where o.id = invitation.organization_id;
end $$;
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
  perform private.require_invitable(member, invitation);

  insert into app.event_assignments
  select a.organization_id, a.event_id, member.id, latest.quota, latest.guest_quota,
    coalesce(latest.door, false)
  from private.invited_assignments a left join private.invited_quotas latest
    on (latest.organization_id, latest.account_email, latest.event_id)
      = (invitation.organization_id, invitation.account_email, a.event_id)
  where a.invitation_id = invitation.id
  on conflict do nothing;
end $$;

-- The holder of an invitation to an address with no account may join with any account of theirs.
create function private.accept_with_account(
  hash bytea, address text, tested_hash text, tokens private.new_tokens)
returns void language plpgsql security definer set search_path = '' as $$
declare
  person constant uuid := private.lock_account(address, tested_hash);
  invitation constant private.valid_invitations := private.lock_invitation(hash);
begin
  if exists (select from private.accounts where email = invitation.account_email and id <> person)
  then
    perform app.refuse(400, 'invalid_input', 'This invitation is for another account', 'accountEmail');
  end if;
  perform private.join_organization(person, invitation);
  delete from private.invitations where id = invitation.id;
  perform private.open_session(person, tokens);
end $$;
grant execute on function private.accept_with_account to event_sales_gateway;

-- Creates the invited address's account first.
create function private.accept_invitation(
  hash bytea, password_hash text, person_name text, tokens private.new_tokens)
returns void language plpgsql security definer set search_path = '' as $$
declare
  invitation constant private.valid_invitations := private.lock_invitation(hash);
  address constant text := invitation.account_email;
begin
  with created as (
    insert into private.accounts (email, password_hash) values (address, password_hash)
    on conflict (email) do nothing returning id
  )
  insert into app.profiles (user_id, display_name)
  select id, coalesce(person_name, invitation.name, left(split_part(address, '@', 1), 80))
  from created;
  perform private.accept_with_account(hash, address, password_hash, tokens);
end $$;
grant execute on function private.accept_invitation to event_sales_gateway;
