import { CHANNELS } from '#core/channels';
import { byChannel, sum } from '#core/figures';
import { totalsOf } from '#core/settlement';
import { localDate } from '#core/time';
import { oneRow } from '../../http/errors.js';
import { pageOf, readCursor } from '../../http/paging.js';
import { described, integer, object } from '../../http/schemas.js';

const MONTHS_A_PAGE = 3;
const LIVE_EVENTS = 20;

const sales = { sold: integer, revenueCents: integer };

export const workFigures = {
  ...sales,
  channels: object(Object.fromEntries(CHANNELS.map((channel) => [channel, object(sales)]))),
  commissionCents: integer,
  toHandInCents: integer,
  owedCents: integer,
  balanceCents: described(integer, 'What you must hand in, less what you are owed'),
};

/** The figures of some rows of `app.my_work`, added up. */
export function totalOf(events) {
  const rows = events.flatMap((event) => event.sales);
  const { commissionCents, balanceCents, toCollectCents, toPayCents } = totalsOf(events);
  return {
    ...sum(rows),
    channels: byChannel(rows),
    commissionCents,
    toHandInCents: toCollectCents,
    owedCents: toPayCents,
    balanceCents,
  };
}

// An event that the person was taken off keeps its figures and loses its name.
async function readEvents(query, membershipId) {
  const { rows } = await query(
    `select e.id as "eventId", e.name, app.status_now(e.status, e.ends_at) as status,
       w.starts_at as "startsAt", w.timezone, w.sales, w.commission_cents as "commissionCents",
       w.balance_cents as "balanceCents"
     from app.my_work w left join app.events e on e.id = w.event_id
     where w.membership_id = $1 order by w.starts_at desc, w.event_id`,
    [membershipId],
  );
  return rows;
}

// A manager's own sales change only where they have some. A seller's link can sell on any event.
async function readLiveEventIds(query, { role, organizationId }, events) {
  const moving = events.filter(({ status, balanceCents }) => status === 'on_sale' || balanceCents);
  const { rows } = await query(
    `select id from app.events
     where organization_id = $1 and (id = any($2) or $3 and ends_at > now())
     order by abs(extract(epoch from starts_at - now())) limit ${LIVE_EVENTS}`,
    [organizationId, moving.map(({ eventId }) => eventId), role === 'seller'],
  );
  return rows.map(({ id }) => id);
}

// Commission is worked out on a whole event, so an event counts in the month in which it starts.
function byMonth(events) {
  const months = new Map();
  for (const event of events) {
    const month = localDate(event.startsAt, event.timezone).slice(0, 7);
    if (!months.has(month)) months.set(month, []);
    months.get(month).push(event);
  }
  return [...months].sort(([a], [b]) => b.localeCompare(a));
}

export async function readWork({ query }, membershipId, cursor) {
  const membership = oneRow(
    await query(
      `select role, organization_id as "organizationId" from app.memberships
       where id = $1 and id = any(array(select app.own_membership_ids()))`,
      [membershipId],
    ),
    'Membership',
  );
  const [before] = readCursor(cursor, 1);
  const events = await readEvents(query, membershipId);
  const earlier = byMonth(events).filter(([month]) => !before || month < before);
  const { items, next } = pageOf(earlier, MONTHS_A_PAGE, ([month]) => [month]);
  return {
    totals: totalOf(events),
    liveEventIds: await readLiveEventIds(query, membership, events),
    items: items.map(([month, ofMonth]) => ({
      month,
      ...totalOf(ofMonth),
      events: ofMonth.map((event) => ({ ...event, ...totalOf([event]) })),
    })),
    next,
  };
}
