create table private.accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null default now()
);
alter table private.accounts enable row level security;

-- Whoever knew the old password keeps nothing: no session and no link that they asked for.
create function private.set_password(person uuid, new_hash text, kept_session uuid) returns void
language sql as $$
  update private.accounts set password_hash = new_hash where id = person;
  delete from private.links where user_id = person;
  delete from private.sessions where user_id = person and id is distinct from kept_session;
  update private.sessions set set_password = true where id = kept_session;
$$;

create function private.change_password(
  address text, tested_hash text, new_hash text, kept_session uuid)
returns void language sql security definer set search_path = ''
return private.set_password(private.lock_account(address, tested_hash), new_hash, kept_session);
grant execute on function private.change_password to event_sales_gateway;

create function private.set_email(person uuid, address text) returns void language plpgsql as $$
begin
  update private.accounts set email = address where id = person;
  delete from private.links where user_id = person;
exception when unique_violation then
  perform app.refuse(409, 'email_taken', 'Another account uses this email', 'email');
end $$;

create function private.change_email(address text, tested_hash text, new_address text)
returns void language sql security definer set search_path = ''
return private.set_email(private.lock_account(address, tested_hash), new_address);
grant execute on function private.change_email to event_sales_gateway;

create function private.delete_account(address text, tested_hash text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  person uuid := private.lock_account(address, tested_hash);
begin
  perform private.depart(id) from app.memberships where user_id = person order by organization_id;
  delete from private.invitations where email = address and sender_id is not null;
  delete from private.accounts where id = person;
end $$;
grant execute on function private.delete_account to event_sales_gateway;

-- Only the account's own devices know its id, and no trace of a deleted account is needed.
create function private.account_exists(person uuid) returns boolean
language sql stable security definer set search_path = ''
return exists (select from private.accounts where id = person);
grant execute on function private.account_exists to event_sales_gateway;

create view app.my_account with (security_barrier) as
select a.id, a.email, a.created_at, (
    select l.email from private.open_links l where l.user_id = a.id and l.kind = 'confirm_email'
  ) as pending_email
from private.accounts a where a.id = (select app.viewer_id());
grant select on app.my_account to event_sales_member;
