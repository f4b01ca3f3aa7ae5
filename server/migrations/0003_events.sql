create type app.event_status as enum ('draft', 'on_sale', 'closed', 'cancelled');
create type app.price_change_status as enum ('pending', 'applied', 'cancelled');

create table app.events (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null references app.organizations,
  name text not null check (length(name) between 1 and 120),
  venue text not null default '',
  description text not null default '',
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  timezone text not null,
  capacity int not null check (capacity > 0),
  status app.event_status not null default 'draft',
  -- The one fact about other people's sales that a seller may read.
  sold_out boolean not null default false,
  shop_url text,
  image_paths text[] not null default '{}' check (cardinality(image_paths) <= 5),
  duplicated_from uuid,
  created_at timestamptz not null default now(),
  check (ends_at > starts_at),
  unique (organization_id, id),
  foreign key (organization_id, duplicated_from) references app.events (organization_id, id)
);
create index on app.events (ends_at) where status = 'on_sale';

alter table app.profiles add foreign key (followed_event_id) references app.events;

create table app.event_assignments (
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null,
  quota int check (quota >= 0),
  primary key (event_id, membership_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id),
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id)
);
create index on app.event_assignments (membership_id);

create table app.ticket_types (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null,
  event_id uuid not null,
  name text not null check (length(name) between 1 and 80),
  price_cents int not null check (price_cents between 0 and 100000000),
  capacity int check (capacity >= 0),
  active boolean not null default true,
  sort int not null default 0,
  unique (event_id, id, organization_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
);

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

alter table app.events enable row level security;
alter table app.event_assignments enable row level security;
alter table app.ticket_types enable row level security;
alter table app.scheduled_price_changes enable row level security;

-- Closing and scheduled prices hold from their instant, whether or not the timed job has run.
create function app.status_now(status app.event_status, ends_at timestamptz)
returns app.event_status language sql stable
return case when status = 'on_sale' and ends_at <= now()
  then 'closed'::app.event_status else status end;

-- A function, so that a seller gets today's price without reading the schedule.
create function app.due_price(type_id uuid) returns int
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select new_price_cents from app.scheduled_price_changes
    where ticket_type_id = type_id and status = 'pending' and effective_at <= now()
    order by effective_at desc limit 1);
end $$;

create view app.priced_ticket_types with (security_invoker) as
select id, organization_id, event_id, name, coalesce(app.due_price(id), price_cents) as price_cents,
  capacity, active, sort
from app.ticket_types;

grant execute on function app.status_now, app.due_price to event_sales_member;
