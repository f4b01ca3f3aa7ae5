// Each merge takes figures as the API gave them and the next changes in order, and gives new
// figures. They are called through `catchUp`, which picks those changes.
import { effectOf, plus, totalEffect } from './figures.js';
import { milestonesIn } from './milestones.js';
import { minutesAfter } from './pace.js';
import { addToRows, bucketKey, byMinute } from './rows.js';
import { HOUR, MINUTE, localDate } from './time.js';
import { addToTrend } from './trend.js';

export const LATEST_SALES = 10;

const takesQuota = ({ channel }) => channel === 'generated' || channel === 'guest';

const isNews = (change) => change.news;
const idOf = (row) => row.id;

const mergeTicketTypes = (ticketTypes, changes) =>
  addToRows(
    ticketTypes,
    changes.map((change) => ({
      id: change.ticketTypeId,
      name: change.ticketTypeName,
      capacity: null,
      active: true,
      ...effectOf(change),
    })),
    idOf,
  );

const mergeTrend = (figures, added) =>
  addToTrend(
    figures,
    added.map((row) => [row.at, row]),
  );

function mergeMinutes({ minutes, updatedAt }, added) {
  const additions = added.map((row) => ({ ...row, at: new Date(row.at).toISOString() }));
  const merged = addToRows(minutes, additions, bucketKey);
  const newest = merged.reduce((at, row) => (row.at > at ? row.at : at), updatedAt);
  // A sale may be dated a minute ahead, so the newest one proves only this much time has passed.
  const passed = Math.max(Date.parse(updatedAt), Date.parse(newest) - MINUTE);
  return minutesAfter(merged, passed - HOUR);
}

function mergeDays({ days, updatedAt, timezone }, added) {
  const firstDay = localDate(updatedAt, timezone);
  return addToRows(
    days,
    added.map(({ at, ...row }) => ({ date: localDate(at, timezone), ...row })),
    (row) => row.date + row.channel,
  ).filter((row) => row.date >= firstDay);
}

// The server writes every instant in UTC to the millisecond, so they sort as text.
const newestFirst = (a, b) =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? 1 : -1;

/** A list of sales, newest first. A reversed sale stays in it with what remains, unless withdrawn. */
function mergeSales(sales, changes) {
  const merged = new Map(sales.map((sale) => [sale.id, sale]));
  for (const change of changes) {
    const { saleId: id, quantity, amountCents } = change;
    const sale = merged.get(id);
    if (change.type === 'sale') {
      const { channel, ticketTypeName, sellerName, createdAt } = change;
      merged.set(id, {
        id,
        channel,
        ticketTypeName,
        sellerName,
        createdAt,
        quantity,
        amountCents,
        reversedQuantity: 0,
      });
    } else if (change.withdrawn) {
      merged.delete(id);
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
  const added = byMinute(changes);
  const channels = { ...dashboard.channels };
  for (const row of added) channels[row.channel] = plus(channels[row.channel], row);
  return {
    ...mergeEvent(dashboard, changes),
    ...mergeTrend(dashboard, added),
    channels,
    ticketTypes: mergeTicketTypes(dashboard.ticketTypes, changes),
    minutes: mergeMinutes(dashboard, added),
    days: mergeDays(dashboard, added),
    latestSales: mergeSales(dashboard.latestSales, changes).slice(0, LATEST_SALES),
    ...(dashboard.milestones && {
      milestones: [...dashboard.milestones, ...milestonesIn(changes)],
    }),
    ...(dashboard.news && { news: plus(dashboard.news, totalEffect(changes.filter(isNews))) }),
  };
}

/** `GET /events/:id/channels/:channel` */
export function mergeChannel(detail, allChanges) {
  const changes = allChanges.filter(({ channel }) => channel === detail.channel);
  if (changes.length === 0) return detail;
  const credited = detail.ownSales ? [] : changes.filter(({ sellerId }) => sellerId);
  return {
    ...plus(detail, totalEffect(changes)),
    ...mergeTrend(detail, byMinute(changes)),
    ticketTypes: mergeTicketTypes(detail.ticketTypes, changes),
    sellers: addToRows(
      detail.sellers,
      credited.map((change) => ({
        id: change.sellerId,
        name: change.sellerName,
        active: true,
        ...effectOf(change),
      })),
      idOf,
    ),
  };
}
