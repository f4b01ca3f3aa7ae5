import * as is from '../../http/schemas.js';
import { LISTED_MEMBER, rankedMember, readerOf, withScope } from '../dashboard/index.js';

const { id, name, email } = rankedMember;
const turnout = { admitted: is.integer, sold: is.integer };
const arrivals = is.object({
  ...turnout,
  channels: is.listOf(is.object({ channel: is.string, ...turnout })),
  sellers: is.described(
    is.listOf(is.object({ id, name, email, ...turnout, guests: is.object(turnout) })),
    'Most arrivals first. None for a seller, or until the first person is in',
  ),
});

const total = (figure, table, condition) => `(
  select coalesce(sum(${figure}), 0) from app.${table} where event_id = $1 and ${condition})`;
const admittedOf = (condition) => total('admitted', 'arrivals', condition);
const turnoutOf = (condition) =>
  `${admittedOf(condition)} as admitted, ${total('sold', 'sales_totals', condition)} as sold`;

const readParts = readerOf('door-arrivals', {
  totals: `select ${turnoutOf('audience = $2')}`,
  channels: `
    select wanted as channel, ${turnoutOf('audience = $2 and channel = wanted')} from unnest($3) wanted`,
  sellers: `
    select * from (
      select ${LISTED_MEMBER}, ${turnoutOf('audience = m.id')},
        (select to_json(g) from (select ${turnoutOf(`audience = m.id and channel = 'guest'`)}) g) as guests
      from app.tallies t, lateral (select * from app.members where id = t.audience offset 0) m
      where t.event_id = $1 and $2 = app.whole_event() and ${admittedOf('audience = $2')} > 0
    ) team where sold > 0 order by admitted desc, sold desc, id`,
});

async function readArrivals(query, scope) {
  const { totals, ...lists } = await readParts(query, scope);
  return { ...totals[0], ...lists };
}

export default async function arrivalRoutes(app) {
  app.get('/events/:id/arrivals', {
    schema: {
      summary: "How many are in, by channel and by seller. A seller's figures are their own sales",
      params: is.idParams,
      response: { 200: arrivals },
    },
    handler: (request) => withScope(request, readArrivals),
  });
}
