create type app.ticket_status as enum ('valid', 'used', 'void');

create table app.tickets (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  sale_id uuid not null,
  position smallint not null,
  code text collate "C" not null unique default private.random_code() check (length(code) = 10),
  holder_name text,
  holder_email text,
  status app.ticket_status not null default 'valid',
  foreign key (sale_id, organization_id) references app.sales (id, organization_id)
);
create index on app.tickets (sale_id);

alter table app.tickets enable row level security;
-- A code admits its holder, so the codes that a shop sold are nobody's to read.
create policy member_select on app.tickets for select to event_sales_member
  using ((select not app.from_shop(s.channel) from app.sales s where s.id = sale_id));
grant select on app.tickets to event_sales_member;

create function private.use_ticket(key_id uuid, ticket_code text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  organization constant uuid := private.shop_organization(key_id);
  was app.ticket_status;
begin
  select status into was from app.tickets
  where code = ticket_code and organization_id = organization for no key update;
  if not found then
    perform app.refuse(404, 'not_found', 'Ticket not found');
  elsif was <> 'valid' then
    perform app.refuse(409, 'ticket_' || was, format('This ticket is already %s', was));
  end if;
  update app.tickets set status = 'used' where code = ticket_code;
end $$;
grant execute on function private.use_ticket to event_sales_gateway;
