create function private.require_inviter(organization uuid, invited_role app.role)
returns app.memberships language sql stable
return app.require_role(organization,
  case invited_role when 'seller' then 'promoter' else 'organizer' end::app.role);

-- What an invitation would do, and the quotas that would hold in place of those that it asks for.
create function app.invitation_outcome(
  organization uuid, address text, invited_role app.role, assignments jsonb,
  out outcome text, out member_id uuid, out member_role app.role, out kept_quotas json)
language plpgsql stable security definer set search_path = '' as $$
declare
  sender constant app.memberships := private.require_inviter(organization, invited_role);
  member private.present_members;
  adds_events boolean;
begin
  select * into member from private.present_members
  where organization_id = organization and email = address;

  select bool_or(held.event_id is null),
    json_agg(json_build_object('eventId', e.id, 'eventName', e.name, 'quota', kept.quota,
      'guestQuota', place.guest_quota, 'door', place.door is true,
      'isOnEvent', held.event_id is not null) order by e.starts_at)
      filter (where held.event_id is not null or (kept.quota, place.guest_quota, place.door is true)
        is distinct from (asked.quota, asked."guestQuota", asked.door is true))
  into adds_events, kept_quotas
  from jsonb_to_recordset(assignments) asked ("eventId" uuid, quota int, "guestQuota" int, door boolean)
  join app.events e on e.id = asked."eventId" and e.organization_id = organization
  left join app.event_assignments held on held.event_id = e.id and held.membership_id = member.id
  left join private.invited_quotas earlier on earlier.event_id = e.id
    and (earlier.organization_id, earlier.account_email) = (organization, address)
  cross join lateral (
    select held.quota, held.guest_quota, held.door where held.event_id is not null
    union all
    select coalesce(asked.quota, earlier.quota), coalesce(asked."guestQuota", earlier.guest_quota),
      coalesce(asked.door, earlier.door)
    where held.event_id is null
  ) place
  cross join lateral (
    select coalesce(place.quota,
      case when sender.role = 'organizer' then member.generation_quota end) as quota
  ) kept
  where private.sees_event(sender.user_id, asked."eventId");

  member_id := member.id;
  member_role := member.role;
  outcome := case
    when member.id is null then 'invited'
    when member.id = sender.id then 'yourself'
    when not member.active then 'deactivated'
    when member.role <> invited_role then 'other_role'
    when adds_events and member.role <> 'organizer' then 'adds_events'
    else 'already_member' end;
  if kept_quotas is null or invited_role <> 'seller'
    or outcome in ('yourself', 'deactivated', 'other_role')
  then
    kept_quotas := '[]';
  end if;
end $$;
grant execute on function app.invitation_outcome to event_sales_member;

-- Repeating someone's latest invitation, as after a lost reply, renews it and adds a link to it.
create function app.invite(organization uuid, address text, person_name text,
  invited_role app.role, assignments jsonb, hash bytea,
  out invited uuid, out repeated boolean, out mailed_lately boolean)
language plpgsql security definer set search_path = '' as $$
declare
  sender constant app.memberships := private.require_inviter(organization, invited_role);
  -- A list counts as one request, so the limit on requests does not bound the mail that is sent.
  most_unused constant int := 2000;
  latest private.invitations;
begin
  perform private.require_managed_event(sender, a."eventId")
  from jsonb_to_recordset(assignments) a ("eventId" uuid);

  perform pg_advisory_xact_lock(uuid_hash_extended(sender.id, 0));
  select * into latest from private.invitations where id = (
    select id from private.valid_invitations
    where organization_id = organization and account_email = address order by created_at desc limit 1)
  for update;

  insert into private.invitations (token_hash, organization_id, email, name, role, sender_id)
  values (hash, organization, address, person_name, invited_role, sender.id)
  returning id into invited;
  insert into private.invited_assignments
  select organization, invited, a.*
  from jsonb_to_recordset(assignments) a ("eventId" uuid, quota int, "guestQuota" int, door boolean);

  repeated := (latest.sender_id, latest.role) is not distinct from (sender.id, invited_role)
    and not exists (
      select from private.invited_assignments a where invitation_id in (latest.id, invited)
      group by to_jsonb(a) - 'invitation_id' having count(*) = 1);
  mailed_lately := repeated and latest.mailed_at > now() - interval '10 minutes';
  if repeated then
    delete from private.invitations where id = invited;
    update private.invitations set expires_at = default, name = coalesce(person_name, name)
    where id = latest.id;
    insert into private.invitation_links values (hash, latest.id);
    invited := latest.id;
  elsif (
    select count(*) from private.invitations
    where organization_id = organization and sender_id = sender.id
  ) > most_unused then
    perform app.refuse(429, 'too_many_invitations',
      'You can have 2,000 unused invitations at a time. Revoke some, or wait until they expire.');
  end if;
exception when unique_violation then
  perform app.refuse(400, 'invalid_input', 'Choose each event only once', 'assignments');
end $$;
grant execute on function app.invite to event_sales_member;

create function private.note_invitation_mailed(invitation uuid) returns void
language sql security definer set search_path = '' as $$
  update private.invitations set mailed_at = now() where id = invitation
$$;
grant execute on function private.note_invitation_mailed to event_sales_gateway;

-- Only for its sender: a link in anyone else's hands would outlive the loss of their own rights.
create function app.add_invitation_link(invitation uuid, hash bytea) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.invitation_links
  select hash, id from private.invitations
  where id = (select id from app.pending_invitations where id = invitation and is_own) for key share;
  if not found then
    perform app.refuse(404, 'not_found', 'Invitation not found');
  end if;
end $$;
grant execute on function app.add_invitation_link to event_sales_member;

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
