-- The rules that the app tells local time by, which the server loads at its start. The database's
-- own may differ, so nothing uses `at time zone` with a named zone. offsets[n] holds until
-- changes[n], which is wall_changes[n] on the local clock. Every sale reads a row, so none is packed.
create table private.zone_rules (
  name text primary key,
  version text not null,
  changes timestamptz[] not null,
  wall_changes timestamp[] not null,
  offsets interval[] not null
) with (toast_tuple_target = 8160);
alter table private.zone_rules enable row level security;

create function private.local_time(instant timestamptz, zone text)
returns table (hour_start timestamptz, day_start timestamptz, hour_of_day text, month date)
language sql stable rows 1 as $$
  select instant - (wall - date_trunc('hour', wall)),
    (wall::date - offsets[width_bucket(wall::date::timestamp, wall_changes) + 1]) at time zone 'UTC',
    date_part('hour', wall)::int::text, date_trunc('month', wall)::date
  from (
    select wall_changes, offsets,
      (instant at time zone 'UTC') + offsets[width_bucket(instant, changes) + 1] as wall
    from private.zone_rules where name = zone offset 0
  ) rules
$$;

create function private.buckets_of(instant timestamptz, hour_start timestamptz, day_start timestamptz)
returns table (grain app.grain, starts_at timestamptz) language sql stable as $$
  values ('minute'::app.grain, date_trunc('minute', instant)), ('hour', hour_start), ('day', day_start)
$$;

-- Minutes are the same in every zone, so the local rollups can be rebuilt from them.
create function private.place_in_zone(event uuid, zone text) returns void language plpgsql as $$
begin
  delete from app.sales_buckets where event_id = event and grain <> 'minute';
  delete from app.sales_facets where event_id = event and facet = 'hour_of_day';

  with minutes as materialized (
    select m.*, l.* from app.sales_buckets m, private.local_time(m.starts_at, zone) l
    where m.event_id = event and m.grain = 'minute'
  ), buckets as (
    insert into app.sales_buckets
    select organization_id, event_id, audience, b.grain, b.starts_at, channel,
      sum(sold), sum(revenue_cents)
    from minutes m, private.buckets_of(m.starts_at, hour_start, day_start) b
    where b.grain <> 'minute' group by 1, 2, 3, 4, 5, 6
  )
  insert into app.sales_facets
  select organization_id, event_id, audience, 'hour_of_day', hour_of_day, sum(sold), sum(revenue_cents)
  from minutes group by 1, 2, 3, 5;
end $$;

create function private.rebuild_local_rollups() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.place_in_zone(new.id, new.timezone);
  return null;
end $$;
create trigger rebuild_local_rollups after update of timezone on app.events
  for each row when (new.timezone <> old.timezone) execute function private.rebuild_local_rollups();

-- The events of a zone whose rules have changed move in the same transaction.
create function private.load_zone_rules(rules json) returns void language plpgsql as $$
declare
  given constant private.zone_rules[] :=
    array(select z from json_populate_recordset(null::private.zone_rules, rules) z);
  moved app.events[];
begin
  lock private.zone_rules in exclusive mode;
  moved := array(
    select e from app.events e where timezone in (
      select name from unnest(given) g left join private.zone_rules z using (name)
      where (g.changes, g.offsets) is distinct from (z.changes, z.offsets))
    order by id for no key update of e);
  delete from private.zone_rules where name in (select name from unnest(given));
  insert into private.zone_rules select * from unnest(given);
  perform private.place_in_zone(id, timezone), private.announce_resync(id) from unnest(moved);
end $$;
