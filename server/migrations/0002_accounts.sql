create type app.role as enum ('organizer', 'promoter', 'seller');

create table app.organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(name) between 1 and 80),
  currency char(3) not null default 'EUR' check (currency ~ '^[A-Z]{3}$'),
  currency_digits smallint not null default 2 check (currency_digits between 0 and 4),
  timezone text not null,
  created_at timestamptz not null default now()
);
create trigger check_timezone before insert or update of timezone on app.organizations
  for each row execute function app.check_timezone();

create table private.accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null default now()
);

create table app.profiles (
  user_id uuid primary key references private.accounts on delete cascade,
  display_name text not null check (length(display_name) between 1 and 80),
  followed_event_id uuid,
  notify_sales boolean not null default false,
  push_token text
);

-- A membership outlives its account, so that sales stay in the books without the person.
create table app.memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references private.accounts on delete set null,
  organization_id uuid not null references app.organizations,
  role app.role not null,
  active boolean not null default true,
  generation_quota int check (generation_quota >= 0),
  seller_code text not null default left(private.random_code(), 8),
  created_at timestamptz not null default now(),
  -- Set when the person went of their own accord, which no organizer can undo.
  left_at timestamptz check (left_at is null or not active),
  unique (user_id, organization_id),
  unique (organization_id, id),
  unique (organization_id, seller_code)
);

-- Deleting a session revokes everything issued under it.
create table private.sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references private.accounts on delete cascade,
  device_name text,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index on private.sessions (user_id);

create type private.token_kind as enum ('member', 'widget');

create table private.access_tokens (
  token_hash bytea primary key,
  session_id uuid not null references private.sessions on delete cascade,
  kind private.token_kind not null,
  expires_at timestamptz not null
);
create index on private.access_tokens (session_id);

create table app.shop_keys (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null references app.organizations,
  name text not null check (length(name) between 1 and 80),
  created_at timestamptz not null default now(),
  last_used_at timestamptz,
  revoked_at timestamptz
);
create index on app.shop_keys (organization_id);

create table private.shop_key_secrets (
  key_hash bytea primary key,
  shop_key_id uuid not null unique references app.shop_keys
);

alter table app.organizations enable row level security;
alter table private.accounts enable row level security;
alter table app.profiles enable row level security;
alter table app.memberships enable row level security;
alter table private.sessions enable row level security;
alter table private.access_tokens enable row level security;
alter table app.shop_keys enable row level security;
alter table private.shop_key_secrets enable row level security;

create function private.find_session(hash bytea)
returns table (id uuid, user_id uuid, kind private.token_kind, expires_at timestamptz,
  has_access boolean, followed_event_id uuid)
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_column
begin
  return query
  with found as (
    select s.id, s.user_id, t.kind, t.expires_at
    from private.access_tokens t join private.sessions s on s.id = t.session_id
    where t.token_hash = hash and t.expires_at > now()
  ), touched as (
    update private.sessions s set last_used_at = now() from found
    where s.id = found.id and found.kind = 'member' and s.last_used_at < now() - interval '1 minute'
  )
  select found.*,
    exists (select from app.memberships m where m.user_id = found.user_id and m.active),
    p.followed_event_id
  from found join app.profiles p using (user_id);
end $$;
grant execute on function private.find_session to event_sales_gateway;
