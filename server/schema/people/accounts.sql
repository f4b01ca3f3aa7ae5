create table private.accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null default now()
);
alter table private.accounts enable row level security;

create table app.profiles (
  user_id uuid primary key references private.accounts on delete cascade,
  display_name text not null check (length(display_name) between 1 and 80),
  followed_event_id uuid references app.events,
  notify_sales boolean not null default false,
  push_token text,
  -- Rises whenever the person may have lost sight of something. A phone that was closed, offline or
  -- signed out at the time learns from it that its stored replies must be checked again.
  rights_version int not null default 0
);

alter table app.profiles enable row level security;
create policy member_select on app.profiles for select to event_sales_member
  using (user_id = (select app.viewer_id()));
create policy member_update on app.profiles for update to event_sales_member
  using (user_id = (select app.viewer_id()));
grant select on app.profiles to event_sales_member;
grant update (display_name, followed_event_id, notify_sales, push_token) on app.profiles
  to event_sales_member;

create function private.check_followed_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.sees_event(new.user_id, new.followed_event_id) then
    perform app.refuse(404, 'not_found', 'Event not found');
  end if;
  return new;
end $$;
create trigger check_followed_event before update of followed_event_id on app.profiles
  for each row when (new.followed_event_id is not null)
  execute function private.check_followed_event();

-- Whoever knew the old password keeps nothing: no session and no link that they asked for.
create function private.set_password(person uuid, new_hash text, kept_session uuid) returns void
language sql as $$
  update private.accounts set password_hash = new_hash where id = person;
  delete from private.links where user_id = person;
  delete from private.sessions where user_id = person and id is distinct from kept_session;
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

create view app.my_account with (security_barrier) as
select a.id, a.email, a.created_at, (
    select l.email from private.links l
    where l.user_id = a.id and l.email is not null and l.expires_at > now()
  ) as pending_email
from private.accounts a where a.id = (select app.viewer_id());
grant select on app.my_account to event_sales_member;

-- Former memberships too, which row security otherwise hides from the person.
create view app.my_membership_history with (security_barrier) as
select m.id, o.name as organization_name, o.currency, m.role, m.active, m.generation_quota,
  m.seller_code, m.created_at, m.left_at, (
    select coalesce(json_agg(json_build_object('eventName', e.name, 'sold', t.sold,
      'revenueCents', t.revenue_cents, 'generated', t.generated) order by e.starts_at), '[]')
    from app.tallies t join app.events e on e.id = t.event_id where t.audience = m.id
  ) as sales
from app.memberships m join app.organizations o on o.id = m.organization_id
where m.user_id = (select app.viewer_id());
grant select on app.my_membership_history to event_sales_member;
