-- What a sale's detail adds to the sale, for those who see that sale. It gives the state of a ticket
-- that a shop sold, but neither its code nor its holder.
create view app.sale_receipts with (security_barrier) as
select s.id, s.reference, (
  select coalesce(json_agg(json_build_object('status', t.status,
    'code', case when not app.from_shop(s.channel) then t.code end,
    'holderName', case when not app.from_shop(s.channel) then t.holder_name end)
    order by t.position), '[]')
  from app.tickets t where t.sale_id = s.id) as tickets
from app.sales s
where s.organization_id = any(array(select app.organization_ids('organizer')))
  or s.event_id in (select app.assigned_event_ids('promoter'))
  or (s.seller_membership_id = any(array(select app.own_membership_ids()))
    and s.event_id in (select app.assigned_event_ids('seller')));
grant select on app.sale_receipts to event_sales_member;
