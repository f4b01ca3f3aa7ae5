// Each merge takes figures as the API gave them and the next changes in order, and gives new
// figures. They are called through `catchUp`, which picks those changes.
import { NOTHING, effectOf, plus, totalEffect } from './figures.js';
import { HOUR, MINUTE, localDate } from './time.js';
import { addToTrend } from './trend.js';

export const LATEST_SALES = 10;

const takesQuota = ({ channel }) => channel === 'generated' || channel === 'guest';

/** Adds each change to its row. `rowFor` describes that row, for finding it and for a new one. */
function addToRows(rows, changes, keyOf, rowFor) {
  const merged = new Map(rows.map((row) => [keyOf(row), row]));
  for (const change of changes) {
    const row = { ...rowFor(change), ...NOTHING };
    merged.set(keyOf(row), plus(merged.get(keyOf(row)) ?? row, effectOf(change)));
  }
  return [...merged.values()];
}

const idOf = (row) => row.id;

const mergeTicketTypes = (ticketTypes, changes) =>
  addToRows(ticketTypes, changes, idOf, (change) => ({
    id: change.ticketTypeId,
    name: change.ticketTypeName,
    capacity: null,
    active: true,
  }));

const mergeTrend = (figures, changes) =>
  addToTrend(
    figures,
    changes.map((change) => [Date.parse(change.createdAt), effectOf(change)]),
  );

function mergeMinutes({ minutes, updatedAt }, changes) {
  const merged = addToRows(
    minutes,
    changes,
    (row) => row.at + row.channel,
    ({ createdAt, channel }) => ({
      at: new Date(Math.floor(Date.parse(createdAt) / MINUTE) * MINUTE).toISOString(),
      channel,
    }),
  );
  // A sale may be dated a minute ahead, so the newest one proves only this much time has passed.
  const passed = merged.map((row) => Date.parse(row.at) - MINUTE);
  const horizon = Math.max(Date.parse(updatedAt), ...passed) - HOUR;
  return merged.filter((row) => Date.parse(row.at) > horizon);
}

function mergeDays({ days, updatedAt, timezone }, changes) {
  const firstDay = localDate(updatedAt, timezone);
  return addToRows(
    days,
    changes,
    (row) => row.date + row.channel,
    ({ createdAt, channel }) => ({ date: localDate(createdAt, timezone), channel }),
  ).filter((row) => row.date >= firstDay);
}

const newestFirst = (a, b) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1);

/** A list of sales, newest first. A reversed sale stays in it with what remains. */
export function mergeSales(sales, changes) {
  const merged = new Map(sales.map((sale) => [sale.id, sale]));
  for (const change of changes) {
    const { saleId: id, quantity, amountCents } = change;
    const sale = merged.get(id);
    if (change.type === 'sale') {
      const { channel, ticketTypeName, sellerName, createdAt } = change;
      const described = { id, channel, ticketTypeName, sellerName, createdAt };
      merged.set(id, { ...described, quantity, amountCents, reversedQuantity: 0 });
    } else if (sale) {
      merged.set(id, {
        ...sale,
        quantity: sale.quantity - quantity,
        amountCents: sale.amountCents - amountCents,
        reversedQuantity: sale.reversedQuantity + quantity,
      });
    }
  }
  return [...merged.values()].sort(newestFirst);
}

/** A row of `GET /events`, or `GET /events/:id`. */
export function mergeEvent(event, changes) {
  const merged = plus(event, totalEffect(changes));
  // A seller cannot work out `soldOut`; the server sends `resync` when it changes.
  return event.ownSales
    ? { ...merged, quotaUsed: event.quotaUsed + totalEffect(changes.filter(takesQuota)).sold }
    : { ...merged, soldOut: merged.sold >= event.capacity };
}

/** `GET /events/:id/dashboard` */
export function mergeDashboard(dashboard, changes) {
  const channels = { ...dashboard.channels };
  for (const change of changes) {
    channels[change.channel] = plus(channels[change.channel], effectOf(change));
  }
  return {
    ...mergeEvent(dashboard, changes),
    ...mergeTrend(dashboard, changes),
    channels,
    ticketTypes: mergeTicketTypes(dashboard.ticketTypes, changes),
    minutes: mergeMinutes(dashboard, changes),
    days: mergeDays(dashboard, changes),
    latestSales: mergeSales(dashboard.latestSales, changes).slice(0, LATEST_SALES),
  };
}

/** `GET /events/:id/channels/:channel` */
export function mergeChannel(detail, allChanges) {
  const changes = allChanges.filter(({ channel }) => channel === detail.channel);
  if (changes.length === 0) return detail;
  const credited = detail.ownSales ? [] : changes.filter(({ sellerId }) => sellerId);
  return {
    ...plus(detail, totalEffect(changes)),
    ...mergeTrend(detail, changes),
    ticketTypes: mergeTicketTypes(detail.ticketTypes, changes),
    sellers: addToRows(detail.sellers, credited, idOf, (change) => ({
      id: change.sellerId,
      name: change.sellerName,
    })),
  };
}
