-- What was booked after the month that it is dated in, because that month was invoiced.
update app.sales s set carried_from = m.month
from app.organizations o join app.statement_months m on m.organization_id = o.id and m.status <> 'open'
where o.id = s.organization_id and m.month = private.local_month(s.created_at, o.timezone)
  and m.month < s.booked_month;

update app.sale_reversals r set carried_from = m.month
from app.sales s, app.organizations o
  join app.statement_months m on m.organization_id = o.id and m.status <> 'open'
where s.id = r.sale_id and o.id = r.organization_id and m.month < r.booked_month
  and m.month = private.local_month(
    case r.kind when 'refund' then r.reversed_at else s.created_at end, o.timezone);

alter table app.ledger add dated_month date;
update app.ledger set dated_month = month;
alter table app.ledger drop constraint ledger_pkey,
  add primary key (event_id, ticket_type_id, month, dated_month);

-- Each carried amount moves from its month's own row to one for the month that it is dated in.
with carried (organization_id, event_id, ticket_type_id, month, dated, gross, fee, refund, team) as (
  select organization_id, event_id, ticket_type_id, booked_month, carried_from,
    original_amount_cents * app.from_shop(channel)::int, fee_cents, 0,
    original_amount_cents * (not app.from_shop(channel))::int
  from app.sales where carried_from is not null
  union all
  select s.organization_id, event_id, ticket_type_id, r.booked_month, r.carried_from, 0, 0,
    r.amount_cents * (kind = 'refund')::int, -r.amount_cents * (kind = 'void')::int
  from app.sale_reversals r join app.sales s on s.id = r.sale_id where r.carried_from is not null
)
insert into app.ledger as l
select organization_id, event_id, ticket_type_id, month,
  sum(sign * gross), sum(sign * fee), sum(sign * refund), sum(sign * team), dated_month
from carried, lateral (values (1, dated), (-1, month)) moves (sign, dated_month)
group by 1, 2, 3, 4, dated_month
on conflict (event_id, ticket_type_id, month, dated_month) do update
set shop_gross_cents = l.shop_gross_cents + excluded.shop_gross_cents,
  fee_cents = l.fee_cents + excluded.fee_cents, refund_cents = l.refund_cents + excluded.refund_cents,
  team_cents = l.team_cents + excluded.team_cents;
