-- Every screen reads these rollups. A row's audience is the whole event or, for one member's own
-- sales, that membership.
create function app.whole_event() returns uuid language sql immutable
return '00000000-0000-0000-0000-000000000000'::uuid;
grant execute on function app.whole_event to event_sales_member;

create domain app.grain as text collate "C"
  check (value in ('minute', 'hour', 'day'));

create domain app.facet as text collate "C"
  check (value in ('hour_of_day', 'device', 'province', 'source'));

-- seq counts the sales and reversals that the audience may see. generated is the quota used.
-- The news sums the sales that were worth an alert, so that a phone can tell what it missed.
create table app.tallies (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  seq bigint not null,
  sold bigint not null,
  revenue_cents bigint not null,
  generated bigint not null,
  news_sold bigint not null default 0,
  news_cents bigint not null default 0,
  primary key (event_id, audience),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
) with (fillfactor = 70);
-- The whole key, so that a plan made on stale statistics still reads one row.
create index on app.tallies (audience, event_id);

alter table app.tallies enable row level security;
create policy member_select on app.tallies for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or (audience = any(array(select app.own_membership_ids()))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.tallies to event_sales_member;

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

alter table app.sales_totals enable row level security;
create policy member_select on app.sales_totals for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or (audience = any(array(select app.own_membership_ids()))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.sales_totals to event_sales_member;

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

alter table app.sales_buckets enable row level security;
create policy member_select on app.sales_buckets for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or (audience = any(array(select app.own_membership_ids()))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.sales_buckets to event_sales_member;

-- Devices and provinces count shop sales only, and sources Online ones. Each spelling of a name has
-- its own row, up to a limit for each event. Names past that share the row with the empty value.
create table app.sales_facets (
  organization_id uuid not null,
  event_id uuid not null,
  audience uuid not null,
  facet app.facet not null,
  value text collate "C" not null,
  sold bigint not null,
  revenue_cents bigint not null default 0,
  primary key (event_id, audience, facet, value),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
) with (fillfactor = 70);

alter table app.sales_facets enable row level security;
create policy member_select on app.sales_facets for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or (audience = any(array(select app.own_membership_ids()))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.sales_facets to event_sales_member;
