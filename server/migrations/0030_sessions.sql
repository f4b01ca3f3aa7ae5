-- A refresh token works until a successor is first used, so a lost reply signs nobody out.
create table private.refresh_tokens (
  token_hash bytea primary key,
  session_id uuid not null references private.sessions on delete cascade,
  generation int not null,
  expires_at timestamptz not null default now() + interval '60 days'
);
create index on private.refresh_tokens (session_id);
create unique index on private.access_tokens (session_id) where kind = 'widget';

-- Keyed by a digest of the address, so that an address with no account is limited just the same.
create table private.password_failures (
  email_hash bytea primary key,
  failures int not null,
  expires_at timestamptz not null
);

alter table private.refresh_tokens enable row level security;
alter table private.password_failures enable row level security;

-- The digests of the tokens that the server is about to hand out.
create type private.new_tokens as (
  access_hash bytea, access_seconds int, refresh_hash bytea, device_name text);

create function private.email_hash(email text) returns bytea language sql immutable
return sha256(convert_to(email, 'UTF8'));

create function private.refuse_past_failure_limit(address text) returns void
language plpgsql as $$
declare
  minutes int;
begin
  select ceil(extract(epoch from expires_at - now()) / 60) into minutes
  from private.password_failures
  where email_hash = private.email_hash(address) and failures >= 10 and expires_at > now();
  if found then
    perform app.refuse(429, 'too_many_attempts', format(
      'Too many wrong passwords. Try again in %s %s, or reset your password.',
      minutes, case minutes when 1 then 'minute' else 'minutes' end));
  end if;
end $$;

create function private.password_hash_of(address text) returns text
language plpgsql security definer set search_path = '' as $$
begin
  perform private.refuse_past_failure_limit(address);
  return (select password_hash from private.accounts where email = address);
end $$;

-- Guesses take turns here, and one past the limit is refused whether it was right or wrong.
create function private.record_password_attempt(address text, correct boolean) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('password ' || address, 0));
  perform private.refuse_past_failure_limit(address);
  delete from private.password_failures
  where email_hash = private.email_hash(address) and (correct or expires_at <= now());
  if not correct then
    insert into private.password_failures as f
    values (private.email_hash(address), 1, now() + interval '15 minutes')
    on conflict (email_hash) do update set failures = f.failures + 1;
  end if;
end $$;

-- The server tests a password outside any transaction. This holds the account still, and refuses
-- if its password has changed since.
create function private.lock_account(address text, tested_hash text) returns uuid
language plpgsql as $$
declare
  person uuid;
begin
  select id into person from private.accounts
  where email = address and password_hash = tested_hash for no key update;
  if not found then
    perform app.refuse(401, 'bad_credentials', 'Email or password incorrect');
  end if;
  return person;
end $$;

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

-- An expired token still ends its session: signing out must never need signing in first.
create function private.sign_out(hashes bytea[]) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  people uuid[];
begin
  with ended as (
    delete from private.sessions where id in (
      select session_id from private.access_tokens where token_hash = any(hashes) and kind = 'member'
      union select session_id from private.refresh_tokens where token_hash = any(hashes))
    returning user_id
  )
  select array_agg(user_id) into people from ended;
  update app.profiles set push_token = null where user_id = any(people);
  return people is not null;
end $$;

create function app.session_id() returns uuid language sql stable
return nullif(current_setting('app.session_id', true), '')::uuid;

create view app.my_devices with (security_barrier) as
select id, device_name, created_at, last_used_at, id = app.session_id() as current
from private.sessions where user_id = (select app.viewer_id());

create function app.issue_widget_token(hash bytea) returns void
language sql security definer set search_path = '' as $$
  insert into private.access_tokens
  values (hash, app.session_id(), 'widget', now() + interval '1 year')
  on conflict (session_id) where kind = 'widget'
  do update set token_hash = excluded.token_hash, expires_at = excluded.expires_at
$$;

grant execute on function private.password_hash_of, private.record_password_attempt,
  private.sign_in, private.refresh_session, private.sign_out to event_sales_gateway;
grant execute on function app.session_id, app.issue_widget_token to event_sales_member;
grant select, delete on app.my_devices to event_sales_member;
