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

-- Every other record that names the person, with nothing about anyone else.
create view app.my_records with (security_barrier) as
select m.id as membership_id, r.kind, r.at, (select name from app.events where id = r.event_id) as event_name,
  r.details
from app.memberships m cross join lateral (
  select 'comparison_chosen', null::timestamptz, event_id,
    jsonb_build_object('comparedWith', (select name from app.events where id = compared_with))
  from app.comparison_choices where membership_id = m.id
  union all select 'seller_on_event', since, event_id, jsonb_build_object('until', until)
  from private.selling_spells where membership_id = m.id
  union all select 'terms_received', set_at, event_id,
    jsonb_build_object('percent', percent, 'perTicketCents', per_ticket_cents)
  from app.commission_terms where membership_id = m.id
  union all select 'terms_set', set_at, event_id, '{}'
  from app.commission_terms where set_by_membership_id = m.id
  union all select 'payment_recorded', recorded_at, event_id, '{}'
  from app.payments where recorded_by_membership_id = m.id
  union all select 'import_made', created_at, event_id, jsonb_build_object('fileName', name)
  from app.imports where membership_id = m.id
  union all select 'import_undone', undone_at, event_id, '{}'
  from app.imports where undone_by_membership_id = m.id
  union all select 'admission_undone', undone_at, (select event_id from app.tickets where id = ticket_id), '{}'
  from private.check_ins where undone_by_membership_id = m.id
  union all select 'invitation_sent', created_at, null, jsonb_build_object('role', role)
  from private.invitations where sender_id = m.id
) r (kind, at, event_id, details)
where m.user_id = (select app.viewer_id());
grant select on app.my_records to event_sales_member;
