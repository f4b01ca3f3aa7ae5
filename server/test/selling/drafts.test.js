import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#core/time';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow, PASSWORD, uniqueEmail } from '../support/world.js';

const server = useTestServer();

test('a draft is deleted with all that was set up for it, and its copy stays', async () => {
  const { id: organizationId, organizer, createEvent, invite } = await createOrganization(server);
  const [draft, other] = [await createEvent({ status: 'draft' }), await createEvent()];
  const promoter = await invite('promoter', { events: [draft, other] });
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
  const images = [{ data: (await pixel.png().toBuffer()).toString('base64') }];
  await organizer.ok.put(`/events/${draft.id}/images`, { images });
  await organizer.ok.put('/profile', { followedEventId: draft.id });
  await organizer.ok.post(`/ticket-types/${draft.types.General.id}/price-changes`, {
    newPriceCents: 1,
    effectiveAt: fromNow(DAY),
  });
  const invitation = await promoter.ok.post(`/organizations/${organizationId}/invitations`, {
    email: uniqueEmail(),
    role: 'seller',
    assignments: [{ eventId: draft.id }, { eventId: other.id }],
  });
  const copy = await organizer.ok.post('/events', {
    ...{ organizationId, duplicatedFrom: draft.id, name: 'Again', capacity: 5 },
    ...{ startsAt: fromNow(DAY), endsAt: fromNow(2 * DAY) },
  });

  await promoter.ok.delete(`/events/${draft.id}`);
  assertRefused(await organizer.get(`/events/${draft.id}`), 404);
  assert.equal((await organizer.ok.get('/profile')).followedEventId, null);
  await organizer.ok.get((await organizer.ok.get(`/events/${copy.id}`)).imagePaths[0]);
  await server.anonymous.ok.post('/auth/accept-invitation', {
    token: invitation.invitationToken,
    password: PASSWORD,
  });
});

test('an event that has been on sale, or a draft that holds a sale, is not deleted', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const [onSale, draft] = [await createEvent(), await createEvent({ status: 'draft' })];
  await draft.sell({ alreadyPaid: true });
  assertRefused(await organizer.delete(`/events/${onSale.id}`), 409, 'Only a draft can be deleted');
  assertRefused(await organizer.delete(`/events/${draft.id}`), 409, /has sales or payments/);
  assert.equal((await organizer.ok.get(`/events/${draft.id}`)).sold, 1);
});
