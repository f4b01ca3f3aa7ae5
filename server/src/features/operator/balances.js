const latestTerms = (whose) => `
  select percent, per_ticket_cents from app.commission_terms
  where event_id = $1 and membership_id ${whose} order by position desc limit 1`;

/** An entry of `rollups`: each person's balance, from their sales, terms and payments alone. */
export const balances = {
  name: 'balances',
  keys: ['membership_id'],
  figures: [
    ...['sold', 'revenue_cents', 'cash_cents'],
    ...['commission_cents', 'paid_cents', 'balance_cents'],
  ],
  expected: `
    select member, sold, revenue, cash, commission, paid, cash - commission - paid
    from (
      select member, sum(sold) as sold, sum(revenue) as revenue, sum(paid) as paid,
        coalesce(sum(revenue) filter (where channel = 'generated'), 0) as cash,
        bool_or(channel = 'link') or (select sold_as_seller from app.balances
          where event_id = $1 and membership_id = member) as as_seller
      from (
        select seller_membership_id, channel::text, quantity, amount_cents, 0 from app.sales
        where event_id = $1 and channel in ('link', 'generated')
        union all select membership_id, '', 0, 0, amount_cents from app.payments where event_id = $1
      ) entries (member, channel, sold, revenue, paid)
      group by member
    ) totals
    left join lateral (${latestTerms('= member')}) own on true
    left join (${latestTerms('is null')}) shared on as_seller
    cross join lateral (
      select floor(revenue * coalesce(own.percent, shared.percent, 0) * 0.01 + 0.5)
        + sold * coalesce(own.per_ticket_cents, shared.per_ticket_cents, 0) as commission
    ) earned`,
};
