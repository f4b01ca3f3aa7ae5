-- Deleting a session revokes everything issued under it.
create table private.sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references private.accounts on delete cascade,
  device_name text,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now(),
  -- Ends the session and opens nothing, so a device can keep it after signing out offline.
  sign_out_key uuid not null unique default gen_random_uuid(),
  -- The account's password was chosen in this session.
  set_password boolean not null default false
);
create index on private.sessions (user_id);
alter table private.sessions enable row level security;

create type private.token_kind as enum ('member', 'widget');

create table private.access_tokens (
  token_hash bytea primary key,
  session_id uuid not null references private.sessions on delete cascade,
  kind private.token_kind not null,
  expires_at timestamptz not null
);
create index on private.access_tokens (session_id);
create unique index on private.access_tokens (session_id) where kind = 'widget';
alter table private.access_tokens enable row level security;

-- A refresh token works until a successor is first used, so a lost reply signs nobody out.
create table private.refresh_tokens (
  token_hash bytea primary key,
  session_id uuid not null references private.sessions on delete cascade,
  generation int not null,
  expires_at timestamptz not null default now() + interval '60 days'
);
create index on private.refresh_tokens (session_id);
alter table private.refresh_tokens enable row level security;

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

-- The digests of the tokens that the server is about to hand out.
create type private.new_tokens as (
  access_hash bytea, access_seconds int, refresh_hash bytea, device_name text);

create function private.issue_tokens(session uuid, next_generation int, tokens private.new_tokens)
returns void language plpgsql as $$
begin
  if not exists (
    select from private.sessions s join app.memberships m using (user_id)
    where s.id = session and m.active
  ) then
    perform app.refuse(403, 'no_professional_access', 'This account has no professional access');
  end if;
  insert into private.access_tokens
  values (tokens.access_hash, session, 'member', now() + tokens.access_seconds * interval '1 s');
  insert into private.refresh_tokens values (tokens.refresh_hash, session, next_generation);
end $$;

create function private.open_session(person uuid, tokens private.new_tokens) returns void
language plpgsql as $$
declare
  session uuid;
begin
  insert into private.sessions (user_id, device_name) values (person, tokens.device_name)
  returning id into session;
  perform private.issue_tokens(session, 1, tokens);
end $$;

create function private.sign_in(address text, tested_hash text, tokens private.new_tokens)
returns void language sql security definer set search_path = ''
return private.open_session(private.lock_account(address, tested_hash), tokens);
grant execute on function private.sign_in to event_sales_gateway;

create function private.refresh_session(hash bytea, tokens private.new_tokens) returns void
language plpgsql security definer set search_path = '' as $$
declare
  used private.refresh_tokens;
begin
  -- The update makes one session's refreshes take turns, so the token is read after it.
  update private.sessions set last_used_at = now()
  where id = (select session_id from private.refresh_tokens where token_hash = hash);
  select * into used from private.refresh_tokens where token_hash = hash and expires_at > now();
  if not found then
    perform app.refuse(401, 'session_expired', 'Your session has ended. Sign in again.');
  end if;
  delete from private.refresh_tokens
  where session_id = used.session_id and generation <= used.generation and token_hash <> hash;
  perform private.issue_tokens(used.session_id, used.generation + 1, tokens);
end $$;
grant execute on function private.refresh_session to event_sales_gateway;

-- An expired token still ends its session: signing out must never need signing in first.
-- A phone that was never told its session's key uses the first half of its refresh token's hash.
create function private.sign_out(hashes bytea[], given_key uuid) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  people uuid[];
begin
  with ended as (
    delete from private.sessions where id in (
      select id from private.sessions where sign_out_key = given_key union
      select session_id from private.access_tokens where token_hash = any(hashes) and kind = 'member'
      union select session_id from private.refresh_tokens where token_hash = any(hashes)
        or token_hash between uuid_send(given_key) and uuid_send(given_key) || decode(repeat('ff', 16), 'hex'))
    returning user_id
  )
  select array_agg(user_id) into people from ended;
  update app.profiles set push_token = null where user_id = any(people);
  return people is not null;
end $$;
grant execute on function private.sign_out to event_sales_gateway;

create function app.session_id() returns uuid language sql stable
return nullif(current_setting('app.session_id', true), '')::uuid;
grant execute on function app.session_id to event_sales_member;

create view app.my_devices with (security_barrier) as
select id, device_name, created_at, last_used_at, id = app.session_id() as current
from private.sessions where user_id = (select app.viewer_id());
grant select, delete on app.my_devices to event_sales_member;

create view app.my_session with (security_barrier) as
select sign_out_key, set_password from private.sessions where id = (select app.session_id());
grant select on app.my_session to event_sales_member;

create function app.issue_widget_token(hash bytea) returns void
language sql security definer set search_path = '' as $$
  insert into private.access_tokens
  values (hash, app.session_id(), 'widget', now() + interval '1 year')
  on conflict (session_id) where kind = 'widget'
  do update set token_hash = excluded.token_hash, expires_at = excluded.expires_at
$$;
grant execute on function app.issue_widget_token to event_sales_member;

-- Lets the server read a person's own data under row security when they cannot sign in. No token
-- is issued for this session, so nobody can use it.
create function private.open_export_session(address text, tested_hash text) returns uuid
language sql security definer set search_path = '' as $$
  insert into private.sessions (user_id) values (private.lock_account(address, tested_hash))
  returning id
$$;
grant execute on function private.open_export_session to event_sales_gateway;

create function private.forget_expired() returns void
language sql security definer set search_path = '' as $$
  delete from private.sessions s where not exists (
    select from private.refresh_tokens r where r.session_id = s.id and r.expires_at > now());
  delete from private.access_tokens where expires_at <= now();
  delete from private.links where expires_at <= now();
  delete from private.invitations where expires_at <= now();
  delete from private.password_failures where expires_at <= now();
$$;
grant execute on function private.forget_expired to event_sales_gateway;
