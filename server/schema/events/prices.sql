create table app.ticket_types (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  event_id uuid not null,
  name text not null check (length(name) between 1 and 80),
  price_cents int not null check (price_cents between 0 and 100000000),
  capacity int check (capacity >= 0),
  active boolean not null default true,
  sort int not null default 0,
  for_sellers boolean not null default true,
  -- Deleted, but kept for the withdrawn sales that name it.
  discarded boolean not null default false,
  unique (event_id, id, organization_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
);

alter table app.ticket_types enable row level security;
create policy member_select on app.ticket_types for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('seller')));
create policy member_all on app.ticket_types for all to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter')));
create policy member_sees_no_discarded on app.ticket_types as restrictive to event_sales_member
  using (not discarded);
grant select on app.ticket_types to event_sales_member;
grant insert (id, organization_id, event_id, name, price_cents, capacity, active, sort, for_sellers),
  update (name, price_cents, capacity, active, sort, for_sellers)
on app.ticket_types to event_sales_member;

create function private.ticket_type_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_op = 'UPDATE' and new.capacity is distinct from old.capacity then
    perform from app.events where id = new.event_id for no key update;
    perform private.check_capacity(new.capacity, sum(sold)) from app.sales_totals
    where event_id = new.event_id and audience = app.whole_event() and ticket_type_id = new.id;
  end if;
  perform private.announce_resync(new.event_id);
  return null;
end $$;
create trigger ticket_type_changed after insert or update on app.ticket_types
  for each row execute function private.ticket_type_changed();

create type app.price_change_status as enum ('pending', 'applied', 'cancelled');

create table app.scheduled_price_changes (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  event_id uuid not null,
  ticket_type_id uuid not null,
  new_price_cents int not null check (new_price_cents between 0 and 100000000),
  effective_at timestamptz not null,
  status app.price_change_status not null default 'pending',
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id)
);
create index on app.scheduled_price_changes (ticket_type_id);
create unique index on app.scheduled_price_changes (ticket_type_id, effective_at)
  where status = 'pending';

alter table app.scheduled_price_changes enable row level security;
create policy member_all on app.scheduled_price_changes for all to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter')));
grant select on app.scheduled_price_changes to event_sales_member;
grant insert (organization_id, event_id, ticket_type_id, new_price_cents, effective_at),
  update (status, effective_at)
on app.scheduled_price_changes to event_sales_member;

-- A function, so that a seller gets today's price without reading the schedule.
create function app.due_price(type_id uuid) returns int
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select new_price_cents from app.scheduled_price_changes
    where ticket_type_id = type_id and status = 'pending' and effective_at <= now()
    order by effective_at desc limit 1);
end $$;
grant execute on function app.due_price to event_sales_member;

create view app.priced_ticket_types with (security_invoker) as
select id, organization_id, event_id, name, coalesce(app.due_price(id), price_cents) as price_cents,
  capacity, active, sort, for_sellers
from app.ticket_types where not discarded;
grant select on app.priced_ticket_types to event_sales_member;

-- Whoever sets the price, a person or the timed job, supersedes the changes that are due.
create function private.settle_due_prices() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update app.scheduled_price_changes set status = 'applied'
  where ticket_type_id = new.id and status = 'pending' and effective_at <= now();
  return null;
end $$;
create trigger settle_due_prices after update of price_cents on app.ticket_types
  for each row execute function private.settle_due_prices();

create function app.check_price_change() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    if new.effective_at <= now() then
      perform app.refuse(400, 'invalid_input', 'Choose a time in the future', 'effectiveAt');
    end if;
  elsif old.status <> 'pending'
    or new.status <> (case when old.effective_at <= now() then 'applied' else 'cancelled' end)::app.price_change_status
  then
    perform app.refuse(409, 'wrong_status', 'Only a change that is still to come can be cancelled');
  elsif new.status = 'applied' and pg_trigger_depth() = 1 then
    perform app.refuse(403, 'forbidden', 'A change is applied when its time comes');
  end if;
  return new;
end $$;
create trigger check_price_change before insert or update of status on app.scheduled_price_changes
  for each row execute function app.check_price_change();

-- Stores what the clock has already decided. Rows in use are left for the next run.
create function private.apply_due_changes() returns void
language plpgsql security definer set search_path = '' as $$
declare
  due uuid[] := array(
    select id from app.ticket_types where id in (
      select ticket_type_id from app.scheduled_price_changes
      where status = 'pending' and effective_at <= now())
    for no key update skip locked);
begin
  update app.ticket_types set price_cents = app.due_price(id)
  where id = any(due) and app.due_price(id) is not null;
  update app.events set status = 'closed' where id in (
    select id from app.events where status = 'on_sale' and ends_at <= now()
    for no key update skip locked);
end $$;
grant execute on function private.apply_due_changes to event_sales_gateway;
