-- The same view. Under row security a condition that compares an enum cannot use an index, so every
-- seller's tally was read to find the reader's. `offset 0` works the audience out beforehand. It also
-- keeps each lookup on its whole key: a plain join may read the audience's rows of every event.
create or replace view app.my_events with (security_invoker) as
select e.id, e.organization_id, o.name as organization_name, o.currency, o.currency_digits,
  e.name, e.venue, e.description, e.starts_at, e.ends_at, e.timezone, e.capacity,
  app.status_now(e.status, e.ends_at) as status,
  e.sold_out, e.shop_url, e.image_paths, e.duplicated_from,
  m.id as membership_id, m.role, m.role = 'seller' as own_sales, reader.audience,
  coalesce(t.seq, 0) as seq, coalesce(t.sold, 0) as sold,
  coalesce(t.revenue_cents, 0) as revenue_cents,
  case when m.role = 'seller' then coalesce(a.quota, m.generation_quota) end as quota,
  case when m.role = 'seller' then coalesce(t.generated, 0) end as quota_used,
  case when m.role = 'seller' then m.seller_code end as seller_code
from app.events e
join app.organizations o on o.id = e.organization_id
join app.memberships m
  on m.organization_id = e.organization_id and m.user_id = (select app.viewer_id())
cross join lateral (
  select case when m.role = 'seller' then m.id else app.whole_event() end as audience offset 0
) reader
left join lateral (
  select * from app.event_assignments where event_id = e.id and membership_id = m.id offset 0
) a on true
left join lateral (
  select * from app.tallies where event_id = e.id and audience = reader.audience offset 0
) t on true;
