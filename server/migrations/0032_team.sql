-- The viewer's membership of an organization, provided that their role there is high enough.
create function app.require_role(organization uuid, up_to app.role) returns app.memberships
language plpgsql stable security definer set search_path = '' as $$
declare
  viewer app.memberships;
begin
  select * into viewer from private.viewer_memberships where organization_id = organization;
  if not found then
    perform app.refuse(404, 'not_found', 'Organization not found');
  elsif viewer.role > up_to then
    perform app.refuse(403, 'forbidden', case up_to
      when 'organizer' then 'Only an organizer can do this'
      else 'Only an organizer or a promoter can do this' end);
  end if;
  return viewer;
end $$;

-- What a name is sorted and searched by: no case and no accents.
create function app.plain_name(name text) returns text language sql immutable
return lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'));

create function private.visible_member(membership uuid) returns app.memberships
language plpgsql as $$
declare
  member app.memberships;
begin
  select * into member from app.memberships
  where id = (select id from app.members where id = membership);
  if not found then
    perform app.refuse(404, 'not_found', 'Team member not found');
  end if;
  return member;
end $$;

-- Only the keys that are present change, so that a quota can be set back to none.
create function app.change_member(membership uuid, changes jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  member app.memberships := private.visible_member(membership);
begin
  perform app.require_role(member.organization_id, 'organizer');
  update app.memberships set
    active = coalesce((changes ->> 'active')::boolean, active),
    role = coalesce((changes ->> 'role')::app.role, role),
    generation_quota = case when changes ? 'generationQuota'
      then (changes ->> 'generationQuota')::int else generation_quota end
  where id = membership and left_at is null;
  if not found then
    perform private.refuse_departed();
  end if;
end $$;

create function private.refuse_departed() returns void language sql
return app.refuse(409, 'member_left', 'This person has left. Invite them again to bring them back.');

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

-- Assigning someone twice must not lift their quota, so it changes only if the key is present.
create function app.assign_member(membership uuid, event uuid, changes jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  member app.memberships := private.assignable_member(membership, event);
begin
  if member.left_at is not null then
    perform private.refuse_departed();
  end if;
  insert into app.event_assignments
  values (member.organization_id, event, membership, (changes ->> 'quota')::int)
  on conflict (event_id, membership_id) do update set quota = excluded.quota where changes ? 'quota';
end $$;

create function app.unassign_member(membership uuid, event uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.assignable_member(membership, event);
  delete from app.event_assignments where event_id = event and membership_id = membership;
end $$;

create function private.depart(membership uuid) returns void language sql as $$
  update app.memberships set active = false, left_at = now() where id = membership;
  delete from app.event_assignments where membership_id = membership;
$$;

create function app.leave_organization(organization uuid) returns void
language sql security definer set search_path = ''
return private.depart((app.require_role(organization, 'seller')).id);

create function app.create_shop_key(organization uuid, key_name text, hash bytea) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  created uuid;
begin
  perform app.require_role(organization, 'organizer');
  insert into app.shop_keys (organization_id, name) values (organization, key_name)
  returning id into created;
  insert into private.shop_key_secrets values (hash, created);
  return created;
end $$;

create function app.revoke_shop_key(shop_key uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update app.shop_keys set revoked_at = coalesce(revoked_at, now())
  where id = shop_key and organization_id in (select app.organization_ids('organizer'));
  if not found then
    perform app.refuse(404, 'not_found', 'Shop key not found');
  end if;
  delete from private.shop_key_secrets where shop_key_id = shop_key;
end $$;

create policy member_update on app.organizations for update to event_sales_member
  using (id = any(array(select app.organization_ids('organizer'))));
create policy member_update on app.profiles for update to event_sales_member
  using (user_id = (select app.viewer_id()));

grant update (name, timezone) on app.organizations to event_sales_member;
grant update (display_name, followed_event_id, notify_sales, push_token) on app.profiles
  to event_sales_member;
grant execute on function app.require_role, app.plain_name, app.change_member, app.assign_member,
  app.unassign_member, app.leave_organization, app.create_shop_key, app.revoke_shop_key
  to event_sales_member;
