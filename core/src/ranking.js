import { NOTHING, effectOf, plus } from './figures.js';
import { MINUTE } from './time.js';

/** The channels that are credited to a person. */
export const TEAM_CHANNELS = ['link', 'generated', 'guest'];

const newcomer = ({ sellerId, sellerName }) => ({
  id: sellerId,
  name: sellerName,
  active: true,
  lastSoldAt: null,
  ...NOTHING,
  channels: Object.fromEntries(TEAM_CHANNELS.map((channel) => [channel, NOTHING])),
});

function credit(seller, change, since) {
  const time = Date.parse(change.createdAt);
  const minute = new Date(time - (time % MINUTE)).toISOString();
  const isLatest = change.type === 'sale' && minute > (seller.lastSoldAt ?? '');
  const effect = !since || time >= Date.parse(since) ? effectOf(change) : NOTHING;
  const { channel } = change;
  return {
    ...plus(seller, effect),
    lastSoldAt: isLatest ? minute : seller.lastSoldAt,
    channels: { ...seller.channels, [channel]: plus(seller.channels[channel], effect) },
  };
}

/** `GET /events/:id/ranking` */
export function mergeRanking(ranking, changes) {
  const credited = changes.filter(({ sellerId }) => sellerId);
  if (credited.length === 0) return ranking;
  const sellers = new Map(ranking.sellers.map((seller) => [seller.id, seller]));
  for (const change of credited) {
    const seller = sellers.get(change.sellerId) ?? newcomer(change);
    sellers.set(seller.id, credit(seller, change, ranking.since));
  }
  return { ...ranking, sellers: [...sellers.values()] };
}
