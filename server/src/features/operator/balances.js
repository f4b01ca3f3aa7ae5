const latestTerms = (whose) => `
  select percent, per_ticket_cents from app.commission_terms
  where event_id = $1 and membership_id ${whose} order by position desc limit 1`;

const earned = (terms, revenue, sold) =>
  `floor(${revenue} * ${terms}.percent * 0.01 + 0.5) + ${sold} * ${terms}.per_ticket_cents`;

/** An entry of `rollups`: each person's balance, from their sales, terms and payments alone. */
export const balances = {
  name: 'balances',
  keys: ['membership_id'],
  figures: [
    ...['sold', 'revenue_cents', 'manager_sold', 'manager_cents', 'cash_cents'],
    ...['commission_cents', 'paid_cents', 'balance_cents'],
  ],
  expected: `
    select member, sold, revenue, manager_sold, manager_cents, cash, commission, paid,
      cash - commission - paid
    from (
      select member, sum(sold) as sold, sum(revenue) as revenue, sum(paid) as paid,
        coalesce(sum(revenue) filter (where channel = 'generated'), 0) as cash,
        coalesce(sum(sold) filter (where by_manager), 0) as manager_sold,
        coalesce(sum(revenue) filter (where by_manager), 0) as manager_cents
      from (
        select seller_membership_id, channel::text, by_manager, quantity, amount_cents, 0 from app.sales
        where event_id = $1 and channel in ('link', 'generated')
        union all select membership_id, '', false, 0, 0, amount_cents from app.payments where event_id = $1
      ) entries (member, channel, by_manager, sold, revenue, paid)
      group by member
    ) totals
    left join lateral (${latestTerms('= member')}) own on true
    left join (${latestTerms('is null')}) shared on true
    cross join lateral (
      select coalesce(${earned('own', 'revenue', 'sold')},
        ${earned('shared', '(revenue - manager_cents)', '(sold - manager_sold)')}, 0) as commission
    ) earned`,
};
