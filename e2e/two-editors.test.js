import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';
import { addImage, poster, storePosters } from './support/images.js';

const { server, openPhone } = useApp();

async function open(pathOf) {
  const { id, organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer, { path: pathOf(event) });
  return { id, organizer, event, phone, stored: () => organizer.ok.get(`/events/${event.id}`) };
}
const editor = ({ id }) => `event-editor?eventId=${id}`;

test("a save keeps a colleague's image, and shows a field that both changed", async () => {
  const { organizer, event, phone, stored } = await open(editor);
  await phone.fill({ Venue: 'Sala Norte', 'Total capacity': '200' });
  const paths = await storePosters(organizer, event, ['teal']);
  await organizer.ok.patch(`/events/${event.id}`, { name: 'Verbena', capacity: 150 });
  await phone.tap('Save');
  await phone.sees('Someone else has changed this to “150”');
  await phone.screenshot('editor-clash');
  await phone.tap('Use their changes');
  await phone.tap('Save');
  await phone.sees('Event saved');
  const { name, venue, capacity, imagePaths } = await stored();
  assert.deepEqual([name, venue, capacity, imagePaths], ['Verbena', 'Sala Norte', 150, paths]);
});

test('images that both added are shown together, and a lost reply doubles none', async () => {
  const { organizer, event, phone, stored } = await open(editor);
  await addImage(phone, await poster('orange'));
  await phone.role('button', 'Remove image 1').waitFor();
  const [theirs] = await storePosters(organizer, event, ['teal']);
  await phone.tap('Save');
  await phone.sees(/Someone else changed them too/);
  await phone.tap('Move image 2 earlier');
  await phone.screenshot('editor-images');
  await phone.loseReply('**/images', 'PUT');
  await phone.tap('Save');
  await phone.sees(/its images are not. Cannot reach/);
  await phone.tap('Save');
  await phone.sees('Event saved');
  const { imagePaths } = await stored();
  assert.deepEqual([imagePaths.length, imagePaths[0]], [2, theirs]);
});

test('retyping a price that has changed elsewhere shows the clash, then stores it', async () => {
  const { organizer, event, phone } = await open(({ id }) => `events/${id}/prices`);
  await phone.tap('Edit General');
  await phone.fill({ 'Price (EUR)': '' });
  await organizer.ok.patch(`/ticket-types/${event.types.General.id}`, { priceCents: 2000 });
  await phone.fill({ 'Price (EUR)': '15.00' });
  await phone.tap('Save');
  await phone.sees('Someone else has changed this to “€20.00”');
  await phone.screenshot('price-clash');
  await phone.assertAccessible();
  await phone.tap('Save');
  await phone.sees('Ticket type saved');
  const { items } = await organizer.ok.get(`/events/${event.id}/ticket-types`);
  assert.equal(items[0].priceCents, 1500);
});

test("saving the organization's name keeps a colleague's time zone", async () => {
  const { id, organizer, phone } = await open(() => 'profile');
  await phone.tapRow('Norte Live');
  await phone.tapRow('Edit');
  await phone.fill({ Name: 'Sur Live' });
  await organizer.ok.patch(`/organizations/${id}`, { timezone: 'Europe/Lisbon' });
  await phone.tap('Save');
  await phone.sees('Organization saved');
  const [{ organizationName, timezone }] = (await organizer.ok.get('/profile')).memberships;
  assert.deepEqual([organizationName, timezone], ['Sur Live', 'Europe/Lisbon']);
});

test("saving one half of the commission keeps a colleague's other half, and shows a clash", async () => {
  const { organizer, event, phone } = await open(({ id }) => `events/${id}/settlement`);
  await phone.tapRow('Commission');
  await phone.fill({ 'Share of revenue (%)': '10' });
  await organizer.ok.put(`/events/${event.id}/commission`, { percent: 12.5, perTicketCents: 150 });
  await phone.tap('Save');
  await phone.sees('Someone else has changed this to “12.5”');
  await phone.tap('Save');
  await phone.sees('Terms saved');
  const { terms } = await organizer.ok.get(`/events/${event.id}/settlement`);
  assert.deepEqual(terms, { percent: 10, perTicketCents: 150 });
});
