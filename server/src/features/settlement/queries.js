import { NO_TERMS, unsettledFirst } from '#core/settlement';
import { oneRow } from '../../http/errors.js';
import { pageOf, readCursor, wholeList } from '../../http/paging.js';

const EVENTS_A_PAGE = 50;

const EVENT_TERMS = `select percent, per_ticket_cents as "perTicketCents" from app.event_terms($1)`;

// A seller who has sold nothing has no balance yet, and is listed with the terms that await them.
const BALANCES = `
  select m.id as "membershipId", m.display_name as "displayName", m.email,
    m.photo_path as "photoPath",
    m.created_at as "joinedAt", m.role, m.active,
    case when has_own_terms then 'own' when not sold_as_seller then 'none' else 'event' end as terms,
    coalesce(percent, $2) as percent, coalesce(per_ticket_cents, $3) as "perTicketCents",
    coalesce(sold, 0) as sold, coalesce(revenue_cents, 0) as "revenueCents",
    coalesce(manager_sold, 0) as "managerSold", coalesce(manager_cents, 0) as "managerCents",
    coalesce(cash_cents, 0) as "cashCents", coalesce(commission_cents, 0) as "commissionCents",
    coalesce(paid_cents, 0) as "paidCents", coalesce(balance_cents, 0) as "balanceCents",
    was_settled is true as "wasSettled"
  from app.members m
  left join lateral (
    select * from app.balances where event_id = $1 and membership_id = m.id offset 0
  ) b on true
  where m.id = any(array(
      select membership_id from app.balances where event_id = $1
      union select membership_id from app.event_assignments where event_id = $1))
    and (b.event_id is not null or m.active and m.role = 'seller')
  order by app.plain_name(m.display_name), m.id`;

export async function readSettlement(query, event) {
  const [terms = NO_TERMS] = (await query(EVENT_TERMS, [event.id])).rows;
  const { rows } = await query({
    name: 'settlement',
    text: BALANCES,
    values: [event.id, terms.percent, terms.perTicketCents],
  });
  return { ...event, terms, ...wholeList(unsettledFirst(rows)) };
}

/** One member's payments and the changes to their terms, latest first. */
export async function readHistory(query, event, membershipId) {
  const member = `select display_name as "displayName" from app.members
    where id = $1 and organization_id = $2`;
  const person = oneRow(await query(member, [membershipId, event.organizationId]), 'Team member');
  const { rows: payments } = await query(
    `select id, amount_cents as "amountCents", balance_after_cents as "balanceAfterCents", note,
       corrects_payment_id as "correctsPaymentId", recorded_at as "recordedAt",
       app.recorder_name(recorded_by_membership_id) as "recordedBy"
     from app.payments where event_id = $1 and membership_id = $2 order by position desc`,
    [event.id, membershipId],
  );
  const { rows: termChanges } = await query(
    `select membership_id is not null as own, percent, per_ticket_cents as "perTicketCents",
       set_at as "recordedAt", app.recorder_name(set_by_membership_id) as "recordedBy"
     from app.commission_terms
     where event_id = $1 and (membership_id = $2 or membership_id is null) order by position desc`,
    [event.id, membershipId],
  );
  return { ...person, payments, termChanges };
}

const OPEN_BY_EVENT = `
  select e.id, e.name, o.name as "organizationName", app.status_now(e.status, e.ends_at) as status,
    e.starts_at::timestamptz(3) as "startsAt", e.ends_at as "endsAt", e.timezone, o.currency,
    o.currency_digits as "currencyDigits", "toCollectCents", "toPayCents", open
  from (
    select event_id, sum(greatest(balance_cents, 0)) as "toCollectCents",
      sum(greatest(-balance_cents, 0)) as "toPayCents", count(*) as open
    from app.balances
    where is_open and organization_id = any(array(select app.organization_ids('promoter')))
    group by event_id
  ) sums
  cross join lateral (select * from app.events where id = event_id offset 0) e
  join app.organizations o on o.id = e.organization_id`;

/** The managed events that have open balances, latest first, and their totals by currency. */
export async function listOpenBalances({ query }, { cursor }) {
  const { rows } = await query(
    `with events as materialized (${OPEN_BY_EVENT})
     select page.*, totals
     from (
       select coalesce(json_agg(t order by currency), '[]') as totals from (
         select currency, "currencyDigits", sum("toCollectCents") as "toCollectCents",
           sum("toPayCents") as "toPayCents", sum(open) as open
         from events group by 1, 2) t
     ) whole left join (
       select * from events where $1::timestamptz is null or ("startsAt", id) < ($1, $2::uuid)
       order by "startsAt" desc, id desc limit ${EVENTS_A_PAGE + 1}
     ) page on true
     order by "startsAt" desc, id desc`,
    readCursor(cursor, 2),
  );
  const events = rows.filter(({ id }) => id);
  return {
    totals: rows[0].totals,
    ...pageOf(events, EVENTS_A_PAGE, ({ startsAt, id }) => [startsAt, id]),
  };
}
