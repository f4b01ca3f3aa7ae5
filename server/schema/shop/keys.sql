create table app.shop_keys (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null references app.organizations,
  name text not null check (length(name) between 1 and 80),
  created_at timestamptz not null default now(),
  last_used_at timestamptz,
  revoked_at timestamptz,
  paused boolean not null default false
);
create index on app.shop_keys (organization_id);

alter table app.shop_keys enable row level security;
create policy member_select on app.shop_keys for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer'))));
grant select on app.shop_keys to event_sales_member;

create table private.shop_key_secrets (
  key_hash bytea primary key,
  shop_key_id uuid not null references app.shop_keys
);
create index on private.shop_key_secrets (shop_key_id);
alter table private.shop_key_secrets enable row level security;

create function private.find_shop_key(hash bytea) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  key_id uuid;
  is_paused boolean;
begin
  select k.id, k.paused into key_id, is_paused
  from private.shop_key_secrets s join app.shop_keys k on k.id = s.shop_key_id
  where s.key_hash = hash and k.revoked_at is null;
  -- A 503, so that the shop keeps its sales and sends them again.
  if is_paused then
    perform app.refuse(503, 'shop_key_paused',
      'This shop key is paused after a restore. Try again once an organizer has resumed it in the app');
  end if;
  update app.shop_keys set last_used_at = now()
  where id = key_id and (last_used_at is null or last_used_at < now() - interval '1 minute');
  return key_id;
end $$;
grant execute on function private.find_shop_key to event_sales_gateway;

create function private.shop_organization(key_id uuid) returns uuid language plpgsql as $$
declare
  organization uuid := (
    select organization_id from app.shop_keys where id = key_id and revoked_at is null);
begin
  if organization is null then
    perform app.refuse(401, 'unauthorized', 'This shop key has been revoked');
  end if;
  return organization;
end $$;

-- A secret cannot be shown twice, so a repeated request adds one to the same key. The first stays
-- valid, since either reply may be the one that arrived.
create function app.create_shop_key(organization uuid, key_id uuid, key_name text, hash bytea)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform app.require_role(organization, 'organizer');
  insert into app.shop_keys (id, organization_id, name) values (key_id, organization, key_name)
  on conflict do nothing;
  insert into private.shop_key_secrets
  select hash, id from app.shop_keys
  where id = key_id and organization_id = organization and revoked_at is null;
  if not found then
    perform app.refuse(409, 'key_revoked', 'This key has been revoked since. Create another one.');
  end if;
end $$;
grant execute on function app.create_shop_key to event_sales_member;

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
grant execute on function app.revoke_shop_key to event_sales_member;
