import { limits } from '#core/limits';
import { wholeList } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { earlierEvent } from '../comparison/index.js';
import { figures, priceChange } from '../dashboard/index.js';
import { eventFields } from '../events/index.js';
import { listEvents } from './list.js';
import { TOTALLED, readTotals } from './totals.js';

const listedEvent = is.object({
  ...eventFields,
  updatedAt: is.described(is.instant, "The server's time of reading"),
  earlier: earlierEvent,
  nextPriceChange: is.nullable(priceChange),
});

const totals = is.object({
  currency: is.string,
  currencyDigits: is.integer,
  ...Object.fromEntries(TOTALLED.map((range) => [range, is.object(figures)])),
});

export default async function overviewRoutes(app) {
  app.get('/events', {
    schema: {
      summary: 'The events I can see, by start: soonest first, or latest first for past ones',
      querystring: is.object(
        {},
        {
          when: is.oneOf(['upcoming', 'past']),
          search: is.described(
            is.text(limits.eventNameLength, 0),
            'Words of the name or venue, in any order, letter case and accents',
          ),
          cursor: is.cursor,
        },
      ),
      response: { 200: is.page(listedEvent) },
    },
    handler: (request) => request.asMember(({ query }) => listEvents(query, request.query)),
  });

  app.get('/totals', {
    schema: {
      summary: 'Recent sales over all the events I can see, one line for each currency',
      response: { 200: is.page(totals) },
    },
    handler: async (request) => wholeList(await request.asMember(({ query }) => readTotals(query))),
  });
}
