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
