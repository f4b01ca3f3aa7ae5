-- Lets the server read a person's own data under row security when they cannot sign in. No token
-- is issued for this session, so nobody can use it.
create function private.open_export_session(address text, tested_hash text) returns uuid
language sql security definer set search_path = '' as $$
  insert into private.sessions (user_id) values (private.lock_account(address, tested_hash))
  returning id
$$;
grant execute on function private.open_export_session to event_sales_gateway;
