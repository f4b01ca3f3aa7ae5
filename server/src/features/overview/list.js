import { pageOf, readCursor } from '../../http/paging.js';
import { withEarlier } from '../comparison/index.js';
import { isoText } from '../dashboard/index.js';
import { eventColumns } from '../events/index.js';

const PAGE_SIZE = 50;

const NEXT_PRICE_CHANGE = `
  select to_json(change) from (
    select ${isoText('c.effective_at')} as at, t.id as "ticketTypeId", t.name as "ticketTypeName",
      c.new_price_cents as "priceCents"
    from app.ticket_types t join app.scheduled_price_changes c on c.ticket_type_id = t.id
    where t.event_id = e.id and e.status in ('draft', 'on_sale') and t.active
      and c.status = 'pending' and c.effective_at > now()
    order by c.effective_at, t.sort limit 1
  ) change`;

const HAS_EVERY_WORD = `(
  select bool_and(strpos(app.plain_name(name || ' ' || venue), word) > 0)
  from regexp_split_to_table(app.plain_name($4), '\\s+') word)`;

export async function listEvents(query, { when = null, search = '', cursor }) {
  const [direction, beyond] = when === 'past' ? ['desc', '<'] : ['asc', '>'];
  const order = `order by starts_at ${direction}, id ${direction}`;
  // The page is picked first, so that only its events are joined to their figures.
  const { rows } = await query(
    `select ${eventColumns}, audience, now() as "updatedAt",
       (${NEXT_PRICE_CHANGE}) as "nextPriceChange"
     from app.my_events e where id = any(array(
       select id from app.events
       where organization_id = any(array(select app.organization_ids('seller')))
         and ($1::text is null or ($1 = 'upcoming') = (ends_at > now()))
         and ($2::timestamptz is null or (starts_at, id) ${beyond} ($2, $3::uuid))
         and ($4 = '' or ${HAS_EVERY_WORD})
       ${order} limit ${PAGE_SIZE + 1}))
     ${order}`,
    [when, ...readCursor(cursor, 2), search],
  );
  const { items, next } = pageOf(rows, PAGE_SIZE, ({ startsAt, id }) => [startsAt, id]);
  return { items: await withEarlier(query, items), next };
}
