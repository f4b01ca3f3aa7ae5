-- Every screen reads these rollups. A row's audience is the whole event or, for one member's own
-- sales, that membership.
create function app.whole_event() returns uuid language sql immutable
return '00000000-0000-0000-0000-000000000000'::uuid;
grant execute on function app.whole_event to event_sales_member;

create domain app.grain as text collate "C"
  check (value in ('minute', 'hour', 'day'));
create domain app.facet as text collate "C"
  check (value in ('hour_of_day', 'device', 'province'));
create type app.statement_status as enum ('open', 'invoiced', 'paid');

-- seq counts the sales and reversals that the audience may see. generated is the quota used.
create table app.tallies (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  seq bigint not null,
  sold bigint not null,
  revenue_cents bigint not null,
  generated bigint not null,
  primary key (event_id, audience),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
) with (fillfactor = 70);
create index on app.tallies (audience);

create table app.sales_totals (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  ticket_type_id uuid not null,
  channel app.channel not null,
  sold bigint not null,
  revenue_cents bigint not null,
  primary key (event_id, audience, ticket_type_id, channel),
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id)
) with (fillfactor = 70);

-- Hours and days are local to the event.
create table app.sales_buckets (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  grain app.grain not null,
  starts_at timestamptz not null,
  channel app.channel not null,
  sold bigint not null,
  revenue_cents bigint not null,
  primary key (event_id, audience, grain, starts_at, channel),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
) with (fillfactor = 90);

-- Devices and provinces count shop sales only. Each spelling of a province has its own row.
create table app.sales_facets (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  facet app.facet not null,
  value text collate "C" not null,
  sold bigint not null,
  primary key (event_id, audience, facet, value),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
) with (fillfactor = 70);

-- Money by statement month. team_cents is what generated tickets brought in, less voids.
create table app.ledger (
  organization_id uuid not null,
  event_id uuid not null,
  ticket_type_id uuid not null,
  month date not null,
  shop_gross_cents bigint not null,
  fee_cents bigint not null,
  refund_cents bigint not null,
  team_cents bigint not null,
  primary key (event_id, ticket_type_id, month),
  foreign key (event_id, ticket_type_id, organization_id)
    references app.ticket_types (event_id, id, organization_id)
) with (fillfactor = 70);
create index on app.ledger (organization_id, month);

create table app.statement_months (
  id uuid primary key default gen_random_uuid(),
  organization_id uuid not null references app.organizations,
  month date not null,
  status app.statement_status not null default 'open',
  unique (organization_id, month)
);

alter table app.tallies enable row level security;
alter table app.sales_totals enable row level security;
alter table app.sales_buckets enable row level security;
alter table app.sales_facets enable row level security;
alter table app.ledger enable row level security;
alter table app.statement_months enable row level security;

create view app.statements with (security_invoker) as
select s.id, s.organization_id, s.month, s.status, sums.*,
  sums.gross_cents - sums.fee_cents - sums.refund_cents as net_cents
from app.statement_months s, lateral (
  select sum(l.shop_gross_cents)::bigint as gross_cents, sum(l.fee_cents)::bigint as fee_cents,
    sum(l.refund_cents)::bigint as refund_cents, sum(l.team_cents)::bigint as team_cents
  from app.ledger l where l.organization_id = s.organization_id and l.month = s.month
) sums;

-- Bookings hold this advisory lock shared, and marking a statement holds it alone.
create function private.books_lock(organization uuid) returns bigint language sql immutable
return uuid_hash_extended(organization, 0);

create function private.local_month(instant timestamptz, zone text) returns date
language sql immutable
return date_trunc('month', instant at time zone zone)::date;

-- An invoiced month never changes, so what is dated in it goes to the next open one.
create function private.booking_month(organization uuid, dated timestamptz) returns date
language plpgsql as $$
declare
  booked date;
begin
  perform pg_advisory_xact_lock_shared(private.books_lock(organization));
  select private.local_month(dated, timezone) into booked
  from app.organizations where id = organization;
  while exists (
    select from app.statement_months
    where organization_id = organization and month = booked and status <> 'open'
  ) loop
    booked := booked + interval '1 month';
  end loop;
  return booked;
end $$;

create function private.buckets_of(instant timestamptz, zone text)
returns table (grain app.grain, starts_at timestamptz) language sql stable as $$
  values ('minute'::app.grain, date_trunc('minute', instant, zone)),
    ('hour', date_trunc('hour', instant, zone)),
    ('day', date_trunc('day', instant, zone))
$$;

create function private.hour_of_day(instant timestamptz, zone text) returns text
language sql immutable
return date_part('hour', instant at time zone zone)::int::text;

-- Minutes are the same in every zone, so the local rollups can be rebuilt from them.
create function private.rebuild_local_rollups() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from app.sales_buckets where event_id = new.id and grain <> 'minute';
  delete from app.sales_facets where event_id = new.id and facet = 'hour_of_day';

  insert into app.sales_buckets
  select new.organization_id, new.id, m.audience, b.grain, b.starts_at, m.channel,
    sum(m.sold), sum(m.revenue_cents)
  from app.sales_buckets m, private.buckets_of(m.starts_at, new.timezone) b
  where m.event_id = new.id and m.grain = 'minute' and b.grain <> 'minute'
  group by m.audience, b.grain, b.starts_at, m.channel;

  insert into app.sales_facets
  select new.organization_id, new.id, audience, 'hour_of_day',
    private.hour_of_day(starts_at, new.timezone), sum(sold)
  from app.sales_buckets where event_id = new.id and grain = 'minute'
  group by 3, 5;
  return null;
end $$;
create trigger rebuild_local_rollups after update of timezone on app.events
  for each row when (new.timezone <> old.timezone) execute function private.rebuild_local_rollups();
