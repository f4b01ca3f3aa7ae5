import { DAY, HOUR } from '#core/time';
import { stepStart } from '#core/trend';
import { isoText, readerOf } from './parts.js';
import { channelBucketsWhere } from './queries.js';

const MOST_PRICE_CHANGES = 100;

const readParts = readerOf('figures-timeline', {
  days: channelBucketsWhere(`grain = 'day'`),
  // Counted back from the last sale, so that an event that is over still has its final hours.
  hours: channelBucketsWhere(`grain = 'hour' and starts_at >= (
    select starts_at - interval '170 hours' from app.sales_buckets
    where event_id = $1 and audience = $2 and grain = 'day' order by starts_at desc limit 1)`),
  minutes: channelBucketsWhere(`grain = 'minute' and starts_at >= $4 and starts_at < $5`),
  priceChanges: `
    select ${isoText('at')} as at, ticket_type_id as "ticketTypeId", new_price_cents as "priceCents",
      (select name from app.ticket_types where id = ticket_type_id) as "ticketTypeName"
    from (
      select ticket_type_id, new_price_cents, effective_at as at from app.scheduled_price_changes
      where ticket_type_id = any(array(select id from app.ticket_types where event_id = $1))
        and status <> 'cancelled'
      union all
      select ticket_type_id, new_price_cents, edited_at from app.price_edits where event_id = $1
      order by at desc limit ${MOST_PRICE_CHANGES}
    ) change order by change.at`,
});

export async function readTimeline(query, scope) {
  const from = new Date(stepStart(scope.updatedAt - DAY, 'hour', scope.timezone));
  const until = new Date(+from + 2 * HOUR);
  const { minutes, ...parts } = await readParts(query, scope, { values: [from, until] });
  return { ...scope, ...parts, dayAgo: { from, until, minutes } };
}
