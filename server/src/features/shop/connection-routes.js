import * as is from '../../http/schemas.js';
import { localeOf } from '../../language/locales.js';
import { translateRefusal } from '../../language/translate.js';
import { findEvent } from '../events/index.js';

const connection = is.object({
  id: is.uuid,
  organizationId: is.uuid,
  name: is.string,
  status: is.string,
  endsAt: is.instant,
  timezone: is.string,
  updatedAt: is.instant,
  hasKey: is.boolean,
  ticketTypes: is.listOf(is.object({ id: is.uuid, name: is.string, priceCents: is.integer })),
  lastSaleAt: is.described(is.nullable(is.instant), 'When it arrived, whatever it is dated'),
  lastRefusal: is.described(
    is.nullable(
      is.object({
        at: is.instant,
        reference: is.nullable(is.string),
        code: is.string,
        message: is.string,
      }),
    ),
    'Of a sale for this event, or for none that is known',
  ),
});

async function readConnection(query, id, locale) {
  const event = await findEvent(query, id);
  const { rows } = await query(
    `select
       exists (select from app.shop_keys where organization_id = $2 and revoked_at is null) as "hasKey",
       array(
         select json_build_object('id', id, 'name', name, 'priceCents', price_cents)
         from app.priced_ticket_types where event_id = $1 and active order by sort, id) as "ticketTypes",
       (select sold_at from app.shop_activity where organization_id = $2 and event_id = $1) as "lastSaleAt",
       (select refusal || jsonb_build_object('at', refused_at) from app.shop_activity
        where organization_id = $2 and (event_id = $1 or event_id is null)
          and refused_at >= (select created_at from app.events where id = $1)
        order by refused_at desc limit 1) as "lastRefusal"
     from app.require_role($2, 'organizer')`,
    [event.id, event.organizationId],
  );
  const [{ lastRefusal, ...shop }] = rows;
  return { ...event, ...shop, lastRefusal: lastRefusal && translateRefusal(locale, lastRefusal) };
}

export default async function connectionRoutes(app) {
  app.get('/events/:id/shop-connection', {
    schema: {
      summary: "What a shop needs to report this event's sales, and how that is going",
      params: is.idParams,
      response: { 200: connection },
    },
    handler: (request) =>
      request.asMember(({ query }) => readConnection(query, request.params.id, localeOf(request))),
  });
}
