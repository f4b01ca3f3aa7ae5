import { PERIODS } from '#core/periods';
import {
  described,
  idParams,
  instant,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  string,
} from '../../http/schemas.js';
import { withScope } from '../dashboard/parts.js';
import { channels, figures, heading } from '../dashboard/schemas.js';
import { DEVICES, readStatistics } from './queries.js';

const change = object({
  current: integer,
  previous: integer,
  changePercent: described(nullable({ type: 'number' }), 'Null when previous is 0'),
});
const range = object({ from: instant, to: instant });

const statistics = object({
  ...heading,
  ...figures,
  period: oneOf(PERIODS),
  bars: listOf(object({ start: described(string, 'A local date: 2026-10-24'), ...figures })),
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
          },
        ),
        response: { 200: statistics },
      },
    },
    (request) => withScope(request, (query, scope) => readStatistics(query, scope, request.query)),
  );
}
