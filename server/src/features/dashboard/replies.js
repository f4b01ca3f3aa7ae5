import { CHANNELS } from '#core/channels';
import { sum } from '#core/figures';
import { LATEST_SALES } from '#core/merge';
import { rankSellers } from '#core/split';
import { readChannels, readRecent, readSellers, readTicketTypes, readTrend } from './queries.js';
import { readSales } from './sales.js';

export const readDashboard = async (query, scope) => ({
  ...scope,
  ...(await readTrend(query, scope, CHANNELS)),
  ...(await readRecent(query, scope)),
  channels: await readChannels(query, scope),
  ticketTypes: await readTicketTypes(query, scope, CHANNELS),
  latestSales: await readSales(query, scope, { channels: CHANNELS, limit: LATEST_SALES }),
});

export async function readChannel(query, scope, name) {
  const ticketTypes = await readTicketTypes(query, scope, [name]);
  const hasSellers = !scope.ownSales && name !== 'online';
  return {
    ...scope,
    ...sum(ticketTypes),
    ...(await readTrend(query, scope, [name])),
    channel: name,
    ticketTypes,
    sellers: hasSellers ? rankSellers(await readSellers(query, scope, name), 'sold') : [],
  };
}
