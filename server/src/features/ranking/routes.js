import { sum } from '#core/figures';
import { TEAM_CHANNELS } from '#core/ranking';
import { rankSellers } from '#core/split';
import { RANGES } from '#core/timeline';
import * as is from '../../http/schemas.js';
import {
  RANKED_MEMBER,
  bucketsOfRange,
  figures,
  isoText,
  rangeEdges,
  rankedMember,
  readerOf,
} from '../dashboard/index.js';
import { findManagedEvent } from '../events/index.js';

// One pass over each person's rows, where grouping them by channel would sort them first.
const CHANNEL_SUMS = TEAM_CHANNELS.flatMap((channel) =>
  ['sold', 'revenue_cents'].map(
    (column) => `coalesce(sum(${column}) filter (where channel = '${channel}'), 0)`,
  ),
);

/** Everyone in organization $4 who has sold for the event, and its active sellers. */
const teamWith = (rollup) => `
  select ${RANKED_MEMBER},
    (select array[${CHANNEL_SUMS}] from (${rollup}) figures) as sums,
    (select ${isoText('starts_at')} from app.sales_buckets
      where event_id = $1 and audience = m.id and grain = 'minute'
      order by starts_at desc limit 1) as "lastSoldAt"
  from app.members m
  where m.organization_id = $4 and (
    m.id in (select audience from app.tallies where event_id = $1)
    or (m.active and m.role = 'seller'
      and m.id in (select membership_id from app.event_assignments where event_id = $1)))`;

const readAllTime = readerOf('ranking', {
  team: teamWith('select * from app.sales_totals where event_id = $1 and audience = m.id'),
});
const readRange = readerOf('ranking-range', {
  team: teamWith(bucketsOfRange('$1', 'm.id', ['$5', '$6', '$7'])),
});

function withFigures(member) {
  const channels = {};
  TEAM_CHANNELS.forEach((channel, place) => {
    channels[channel] = { sold: member.sums[2 * place], revenueCents: member.sums[2 * place + 1] };
  });
  return Object.assign(member, sum(Object.values(channels)), { channels });
}

async function readRanking(query, id, range = 'all') {
  const event = await findManagedEvent(query, id);
  const edges = range === 'all' ? [] : rangeEdges(range, event.updatedAt, event.timezone);
  const read = range === 'all' ? readAllTime : readRange;
  const { team } = await read(query, event, { values: [event.organizationId, ...edges] });
  return { ...event, since: edges[0] ?? null, sellers: rankSellers(team.map(withFigures), 'sold') };
}

const seller = is.object({
  ...rankedMember,
  lastSoldAt: is.described(
    is.nullable(is.instant),
    'The minute of their latest sale, in any range',
  ),
  ...figures,
  channels: is.object(Object.fromEntries(TEAM_CHANNELS.map((key) => [key, is.object(figures)]))),
});

export default async function rankingRoutes(app) {
  app.get('/events/:id/ranking', {
    schema: {
      summary: "The event's team across Link, Generated and Guests, most tickets first",
      params: is.idParams,
      querystring: is.object({}, { range: { type: 'string', enum: RANGES } }),
      response: {
        200: is.object({
          id: is.uuid,
          seq: is.integer,
          updatedAt: is.instant,
          since: is.described(is.nullable(is.instant), 'Where the range starts'),
          sellers: is.listOf(seller),
        }),
      },
    },
    handler: (request) =>
      request.asMember(({ query }) => readRanking(query, request.params.id, request.query.range), {
        snapshot: true,
      }),
  });
}
