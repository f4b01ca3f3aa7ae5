import { PERIODS } from '#core/periods';
import { wholeList } from '../../http/paging.js';
import {
  between,
  boolean,
  described,
  idParams,
  instant,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  page,
  string,
} from '../../http/schemas.js';
import { channels, figures, heading, withScope } from '../dashboard/index.js';
import { DEVICES, readSources } from './facets.js';
import { readStatistics } from './queries.js';

const MOST_BARS = 1000;

const change = object({
  current: integer,
  previous: integer,
  changePercent: described(nullable({ type: 'number' }), 'Null when previous is 0'),
});
const range = object({ from: instant, to: instant });

const statistics = object({
  ...heading,
  ...figures,
  status: string,
  endsAt: instant,
  hasSold: described(boolean, 'There was a sale, even if nothing of it remains'),
  period: oneOf(PERIODS),
  bars: listOf(object({ start: described(string, 'A local date: 2026-10-24'), ...figures })),
  earlier: described(nullable(instant), 'The `until` of the bars before these'),
  later: described(nullable(instant), 'The `until` of the bars after these'),
  hours: described(listOf(integer), 'Tickets sold in each local hour, 0 to 23'),
  peakHour: nullable(integer),
  devices: object(Object.fromEntries(DEVICES.map((device) => [device, integer]))),
  provinces: described(listOf(object({ name: string, sold: integer })), 'The top ten'),
  channels,
  comparison: object({
    sold: change,
    revenueCents: change,
    ranges: object({ current: range, previous: range }),
  }),
});

export default async function statisticsRoutes(app) {
  app.get(
    '/events/:id/statistics',
    {
      schema: {
        summary: 'Sales by period, hour, device, province and channel',
        params: idParams,
        querystring: object(
          {},
          {
            period: { ...oneOf(PERIODS), default: 'day' },
            at: described(instant, 'The "now" of the comparison'),
            bars: described(between(1, MOST_BARS), 'At most this many bars. Unset: all of them'),
            until: described(instant, 'A time in the last bar. Unset: the latest bars with a sale'),
          },
        ),
        response: { 200: statistics },
      },
    },
    (request) => withScope(request, (query, scope) => readStatistics(query, scope, request.query)),
  );

  app.get('/events/:id/sources', {
    schema: {
      summary: 'Online sales by source, best first. A last row with no name holds the rest',
      params: idParams,
      response: { 200: page(object({ name: nullable(string), ...figures })) },
    },
    handler: (request) => withScope(request, readSources).then(wholeList),
  });
}
