-- Former memberships too, which row security otherwise hides from the person.
create view app.my_membership_history with (security_barrier) as
select m.id, o.name as organization_name, o.currency, m.role, m.active, m.generation_quota,
  m.seller_code, m.created_at, m.left_at, (
    select coalesce(json_agg(json_build_object('eventName', e.name, 'sold', t.sold,
      'revenueCents', t.revenue_cents, 'generated', t.generated) order by e.starts_at), '[]')
    from app.tallies t join app.events e on e.id = t.event_id where t.audience = m.id
  ) as sales, (
    select coalesce(json_agg(json_build_object('eventName', e.name, 'quota', a.quota,
      'guestQuota', a.guest_quota, 'door', a.door) order by e.starts_at), '[]')
    from app.event_assignments a join app.events e on e.id = a.event_id where a.membership_id = m.id
  ) as assignments, (
    select coalesce(json_agg(json_build_object('eventName', e.name, 'admittedAt', c.admitted_at,
      'undoneAt', c.undone_at) order by c.admitted_at), '[]')
    from private.check_ins c join app.tickets t on t.id = c.ticket_id
    join app.events e on e.id = t.event_id where c.membership_id = m.id
  ) as admissions
from app.memberships m join app.organizations o on o.id = m.organization_id
where m.user_id = (select app.viewer_id());
grant select on app.my_membership_history to event_sales_member;

-- The tickets that the person generated or voided, with nothing that admits or names a holder.
create view app.my_ticket_history with (security_barrier) as
with mine as (
  select id from app.memberships where user_id = (select app.viewer_id())
)
select t.id, t.sale_id, t.position, t.status, e.name as event_name, y.name as ticket_type_name,
  s.channel, s.original_amount_cents / s.original_quantity as price_cents, s.created_at,
  void.reversed_at as voided_at, s.seller_membership_id as generated_by,
  (select id from mine where id = void.voided_by_membership_id) as voided_by
from (
  select id from app.sales
  where seller_membership_id = any(array(select id from mine)) and not app.from_shop(channel)
  union
  select sale_id from app.sale_reversals
  where voided_by_membership_id = any(array(select id from mine))
) touched
join app.sales s using (id)
join app.events e on e.id = s.event_id
join app.ticket_types y on y.id = s.ticket_type_id
join app.tickets t on t.sale_id = s.id
left join app.sale_reversals void on void.sale_id = s.id and t.code = any(void.codes)
where array[s.seller_membership_id, void.voided_by_membership_id] && array(select id from mine);
grant select on app.my_ticket_history to event_sales_member;

create index on app.sale_reversals (voided_by_membership_id)
  where voided_by_membership_id is not null;
