-- The first load of these rules rebuilds every event's hours and days.
create table private.zone_rules (
  name text primary key,
  version text not null,
  changes timestamptz[] not null,
  wall_changes timestamp[] not null,
  offsets interval[] not null
) with (toast_tuple_target = 8160);
alter table private.zone_rules enable row level security;

alter table app.tallies add news_sold bigint not null default 0, add news_cents bigint not null default 0;

alter domain app.facet drop constraint facet_check;
alter domain app.facet add constraint facet_check
  check (value in ('hour_of_day', 'device', 'province', 'source'));
alter table app.sales_facets add revenue_cents bigint not null default 0;

update app.sales_facets f set revenue_cents = sums.revenue
from (
  select event_id, audience, facet, value, sum(amount_cents) as revenue
  from app.sales,
    unnest(array[app.whole_event(), seller_membership_id]) audience,
    lateral (values ('device', device::text), ('province', buyer_province)) traits (facet, value)
  where app.from_shop(channel) group by 1, 2, 3, 4
) sums
where (f.event_id, f.audience, f.facet, f.value) = (sums.event_id, sums.audience, sums.facet, sums.value);
