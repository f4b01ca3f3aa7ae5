-- What each Idempotency-Key created. A generated sale holds its key itself.
create table private.request_keys (
  user_id uuid not null references private.accounts on delete cascade,
  key text collate "C" not null,
  fingerprint uuid not null,
  created_id uuid not null,
  primary key (user_id, key)
);
alter table private.request_keys enable row level security;

-- Gives new_id if the caller should create the thing, or else the id that the key already made.
-- A simultaneous repeat waits at the insert, and a refusal later on undoes the claim.
create function app.claim_request_key(request_key text, request jsonb, new_id uuid) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  person constant uuid := app.viewer_id();
  digest constant uuid := md5(request::text)::uuid;
  claim private.request_keys;
begin
  if request_key is null or person is null then
    return new_id;
  end if;
  insert into private.request_keys values (person, request_key, digest, new_id)
  on conflict do nothing;
  select * into claim from private.request_keys where user_id = person and key = request_key;
  if claim.fingerprint <> digest then
    perform app.refuse(409, 'reference_conflict', 'This key was used for a different request');
  end if;
  return claim.created_id;
end $$;
grant execute on function app.claim_request_key to event_sales_member;
