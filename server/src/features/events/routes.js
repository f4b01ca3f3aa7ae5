import { limits } from '#core/limits';
import { createOnce, repeatHeaders } from '../../http/create-once.js';
import { changesTo, editOf } from '../../http/edits.js';
import { oneRow } from '../../http/errors.js';
import * as is from '../../http/schemas.js';
import { copyImages } from './images.js';
import { eventFields, findEvent, lockManagedEvent, updateRow } from './event.js';
import { moveScheduledPrices } from './zone-change.js';

const DUE_CHANGES_EVERY_MS = 1000;

const essentials = {
  name: is.text(limits.eventNameLength),
  startsAt: is.instant,
  endsAt: is.instant,
  capacity: is.between(1, limits.capacity),
};
const details = {
  venue: is.text(limits.venueLength, 0),
  description: is.text(limits.descriptionLength, 0),
  timezone: is.timezone,
  shopUrl: is.nullable({ ...is.string, format: 'uri', maxLength: limits.urlLength }),
};
const wholeEvent = is.object({ ...eventFields, description: is.string });

async function createEvent(query, id, { body: event }) {
  const { organizationId, duplicatedFrom } = event;
  const organization = oneRow(
    await query('select timezone from app.organizations where id = $1', [organizationId]),
    'Organization',
  );
  if (duplicatedFrom) {
    const original = 'select from app.events where id = $1 and organization_id = $2';
    oneRow(await query(original, [duplicatedFrom, organizationId]), 'Event to duplicate');
  }
  await query(
    `insert into app.events (id, organization_id, name, venue, description, starts_at, ends_at,
       timezone, capacity, shop_url, duplicated_from)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [
      ...[id, organizationId, event.name, event.venue ?? '', event.description ?? ''],
      ...[event.startsAt, event.endsAt, event.timezone ?? organization.timezone],
      ...[event.capacity, event.shopUrl, duplicatedFrom],
    ],
  );
  if (!duplicatedFrom) return;
  await query('select app.copy_ticket_types($1, $2)', [duplicatedFrom, id]);
  await copyImages(query, duplicatedFrom, { id, organizationId });
  if (event.copyTeam ?? true) await query('select app.copy_team($1, $2)', [duplicatedFrom, id]);
}

export default async function eventRoutes(app) {
  app.repeat(DUE_CHANGES_EVERY_MS, () => app.database.query('select private.apply_due_changes()'));

  app.get('/events/:id', {
    schema: { summary: 'One event', params: is.idParams, response: { 200: wholeEvent } },
    handler: (request) => request.asMember(({ query }) => findEvent(query, request.params.id)),
  });

  app.post('/events', {
    schema: {
      summary: 'Create a draft event',
      headers: repeatHeaders,
      body: is.object(
        { organizationId: is.uuid, ...essentials },
        {
          ...details,
          duplicatedFrom: is.described(is.uuid, 'Copies its ticket types and images'),
          copyTeam: is.described(
            is.boolean,
            "Unless false, a duplicate gets the original's active team, quotas and terms",
          ),
        },
      ),
      response: is.createdOrRepeated(is.created),
    },
    handler: createOnce(createEvent),
  });

  app.patch('/events/:id', {
    schema: {
      summary: 'Edit an event, put it on sale, close it or cancel it',
      params: is.idParams,
      body: editOf({
        ...essentials,
        ...details,
        status: is.oneOf(['draft', 'on_sale', 'closed', 'cancelled']),
      }),
      response: { 200: wholeEvent },
    },
    handler: (request) =>
      request.asMember(async ({ query }) => {
        const event = await lockManagedEvent(query, request.params.id);
        const changes = changesTo(event, request.body);
        await moveScheduledPrices(query, event, changes);
        await updateRow(query, 'app.events', event.id, changes);
        return findEvent(query, event.id);
      }),
  });
}
