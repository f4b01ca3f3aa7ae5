import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../server/test/support/server.js';
import { createOrganization } from '../../server/test/support/world.js';
import { samples } from './support/app.js';
import { kotlinWidget } from './support/kotlinFeed.js';

const server = await startTestServer();
after(() => server.close());

/** A seller who has sold one of an event's three tickets, and their widget. */
async function sellerWithWidget() {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  const seller = await organization.invite('seller', { events: [event] });
  await event.sell({ quantity: 2 });
  await event.generate(seller);

  await seller.ok.put('/profile', { followedEventId: event.id });
  const { token } = await seller.ok.post('/profile/widget-token');
  const snapshot = await seller.ok.get(`/events/${event.id}/summary`);
  const widget = kotlinWidget();
  widget.grant(server.url, token);
  const shown = await widget.publish(snapshot);
  return { ...organization, event, seller, snapshot, widget, shown };
}

test('the server’s summary has the samples’ fields', async () => {
  const { snapshot } = await sellerWithWidget();
  assert.deepEqual(Object.keys(snapshot).sort(), Object.keys(samples[0].snapshot).sort());
});

test('the widget fetches a seller’s own sales by itself', async () => {
  const { event, seller, widget, shown } = await sellerWithWidget();
  assert.deepEqual(shown.slice(0, 4), ['Noche Eléctrica', 'Your sales', '€15.00', '1/100 sold']);

  await event.sell({ quantity: 3, sellerCode: seller.sellerCode });
  await event.sell({ quantity: 5 });
  assert.deepEqual((await widget.refresh()).slice(2, 4), ['€60.00', '4/100 sold']);
});

test('the widget hides amounts and moves to another event with the app closed', async () => {
  const { organizer, createEvent, seller, widget } = await sellerWithWidget();
  const next = await createEvent({ name: 'Next Friday' });
  await organizer.ok.put(`/memberships/${seller.membershipId}/assignments/${next.id}`, {});
  await seller.ok.put('/profile', { followedEventId: next.id, hideAmounts: true });
  const lines = async () => (await widget.refresh()).slice(0, 4);
  assert.deepEqual(await lines(), ['Next Friday', 'Your sales', '0', 'Capacity 100']);
  await next.generate(seller);
  assert.equal((await lines())[2], '1');
});

const endings = {
  'signs out': ({ seller }) => seller.ok.post('/auth/logout'),
  'stops following on another phone': ({ seller }) =>
    seller.ok.put('/profile', { followedEventId: null }),
  'is deactivated': ({ organizer, seller }) =>
    organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false }),
  'is taken off the event': ({ organizer, seller, event }) =>
    organizer.ok.delete(`/memberships/${seller.membershipId}/assignments/${event.id}`),
};

for (const [ending, end] of Object.entries(endings)) {
  test(`the widget erases its figures and its token when the seller ${ending}`, async () => {
    const world = await sellerWithWidget();
    assert.notEqual(await world.widget.refresh(), null);
    await end(world);
    assert.equal(await world.widget.refresh(), null);
    assert.deepEqual(world.widget.leftOnPhone(), []);
  });
}
