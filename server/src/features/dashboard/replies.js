import { byChannel, sum } from '#core/figures';
import { LATEST_SALES } from '#core/merge';
import { rankSellers } from '#core/split';
import { localDate } from '#core/time';
import { pageOf, readCursor } from '../../http/paging.js';
import { readerOf } from './parts.js';
import {
  CHANNEL_TOTALS,
  DAYS,
  MILESTONES,
  NEWS,
  newestSales,
  PLACE,
  recent,
  SELLERS,
  TARGETS,
  TICKET_TYPES,
} from './queries.js';
import { readTrend } from './trend.js';

const SALES_A_PAGE = 50;

const readDashboardParts = readerOf('figures-dashboard', {
  days: DAYS,
  lastDays: recent('day', 48),
  minutes: recent('minute', 1),
  totals: CHANNEL_TOTALS,
  ticketTypes: TICKET_TYPES,
  latestSales: newestSales(LATEST_SALES),
  milestones: MILESTONES,
  targets: TARGETS,
  news: NEWS,
  place: PLACE,
});
const readChannelParts = readerOf('figures-channel', { days: DAYS, ticketTypes: TICKET_TYPES });
const readSellers = readerOf('figures-sellers', { sellers: SELLERS });
const readSales = readerOf('figures-sales', { sales: newestSales(SALES_A_PAGE + 1, ['$4', '$5']) });

export async function readDashboard(query, scope) {
  const { days, lastDays, totals, targets, news, place, ...lists } = await readDashboardParts(
    query,
    scope,
  );
  const dateOf = (instant) => localDate(instant, scope.timezone);
  const today = dateOf(scope.updatedAt);
  return {
    ...scope,
    ...lists,
    ...(await readTrend(query, scope, { days })),
    channels: byChannel(totals),
    target: targets[0] ?? null,
    news: sum(news),
    door: place[0]?.door ?? !scope.ownSales,
    guestQuota: place[0]?.guestQuota ?? null,
    days: lastDays
      .map((day) => ({ ...day, date: dateOf(Date.parse(day.at)) }))
      .filter(({ date }) => date >= today),
  };
}

export async function readChannel(query, scope, channel) {
  const channels = [channel];
  const { days, ticketTypes } = await readChannelParts(query, scope, { channels });
  const { sellers } =
    scope.ownSales || channel === 'online'
      ? { sellers: [] }
      : await readSellers(query, scope, { channels, values: [scope.organizationId] });
  return {
    ...scope,
    ...sum(ticketTypes),
    ...(await readTrend(query, scope, { days, channels })),
    channel,
    ticketTypes,
    sellers: rankSellers(sellers, 'sold'),
  };
}

export async function listSales(query, scope, { channel, cursor }) {
  const wanted = { channels: channel && [channel], values: readCursor(cursor, 2) };
  const { sales } = await readSales(query, scope, wanted);
  return pageOf(sales, SALES_A_PAGE, ({ createdAt, id }) => [createdAt, id]);
}
