-- The viewer's own sales and balance on each event, former events and memberships included, which
-- row security otherwise hides from them.
create view app.my_work with (security_barrier) as
select m.id as membership_id, e.id as event_id, e.name, e.starts_at, e.timezone,
  coalesce(b.commission_cents, 0) as commission_cents, coalesce(b.balance_cents, 0) as balance_cents,
  coalesce(b.percent, 0) as percent, coalesce(b.per_ticket_cents, 0) as per_ticket_cents, (
    select coalesce(json_agg(
      json_build_object('channel', channel, 'sold', sold, 'revenueCents', revenue_cents)), '[]')
    from app.sales_totals where event_id = e.id and audience = m.id
  ) as sales, (
    select coalesce(json_agg(json_build_object(
      'amountCents', amount_cents, 'note', note, 'recordedAt', recorded_at) order by position), '[]')
    from app.payments where event_id = e.id and membership_id = m.id
  ) as payments
from app.memberships m
cross join lateral (
  select event_id from app.tallies where audience = m.id
  union select event_id from app.balances b where membership_id = m.id
    and exists (select from app.payments where event_id = b.event_id and membership_id = m.id)
) worked
join app.events e on e.id = worked.event_id
left join app.balances b on b.event_id = e.id and b.membership_id = m.id
where m.user_id = (select app.viewer_id());
grant select on app.my_work to event_sales_member;
