-- Keyed by a digest of the address, so that an address with no account is limited just the same.
create table private.password_failures (
  email_hash bytea primary key,
  failures int not null,
  expires_at timestamptz not null
);
alter table private.password_failures enable row level security;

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
grant execute on function private.password_hash_of to event_sales_gateway;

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
grant execute on function private.record_password_attempt to event_sales_gateway;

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
