create table app.organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(name) between 1 and 80),
  currency char(3) not null default 'EUR' check (currency ~ '^[A-Z]{3}$'),
  currency_digits smallint not null default 2 check (currency_digits between 0 and 4),
  timezone text not null,
  created_at timestamptz not null default now(),
  closed_at timestamptz
);
create trigger check_timezone before insert or update of timezone on app.organizations
  for each row execute function app.check_timezone();

alter table app.organizations enable row level security;
create policy member_select on app.organizations for select to event_sales_member
  using (id = any(array(select app.organization_ids('seller'))));
create policy member_update on app.organizations for update to event_sales_member
  using (id = any(array(select app.organization_ids('organizer'))));
grant select on app.organizations to event_sales_member;
grant update (name, timezone) on app.organizations to event_sales_member;

-- What a name is sorted and searched by: no case and no accents.
create function app.plain_name(name text) returns text language sql immutable
return lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'));
grant execute on function app.plain_name to event_sales_member;

create function private.create_organization(
  details json, organizer_email text, invitation_hash bytea)
returns uuid language plpgsql security definer set search_path = '' as $$
declare
  created uuid;
begin
  insert into app.organizations (name, currency, currency_digits, timezone)
  select * from json_to_record(details)
    d (name text, currency text, "currencyDigits" smallint, timezone text)
  returning id into created;
  insert into private.invitations (token_hash, organization_id, email, role)
  values (invitation_hash, created, organizer_email, 'organizer');
  return created;
end $$;
grant execute on function private.create_organization to event_sales_gateway;
