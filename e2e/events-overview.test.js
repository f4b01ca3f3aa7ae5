import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('the totals and a coming price are live, and the search works offline too', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const night = await createEvent();
  const jazz = await createEvent({ name: 'Jazz', venue: 'El Patio' });
  const lastWeek = { startsAt: fromNow(-8 * DAY), endsAt: fromNow(-7 * DAY) };
  await createEvent({ name: 'Verbena', ...lastWeek });
  await jazz.sell({ quantity: 4, createdAt: fromNow(-3 * DAY) });
  const phone = await openPhone(organizer);
  await phone.role('group', 'Last 7 days, all events: 4 tickets, €60.00').waitFor();
  await night.sell({ quantity: 2 });
  await phone.role('group', 'Today, all events: 2 tickets, €30.00').waitFor();
  const change = { newPriceCents: 2000, effectiveAt: fromNow(DAY) };
  await organizer.ok.post(`/ticket-types/${night.types.General.id}/price-changes`, change);
  await phone.sees(/^General €20.00 from /);

  await phone.tap('Search');
  await phone.fill({ 'Search events': 'ELECTRICA' });
  await phone.lacks('Jazz');
  await phone.sees('Noche Eléctrica');
  await phone.fill({ 'Search events': 'verbena' });
  await phone.tap('Search past events');
  await phone.sees('Verbena');

  await phone.tap('Upcoming', 'radio');
  await phone.setOffline(true);
  await phone.fill({ 'Search events': 'patio' });
  await phone.sees('Jazz');
  assert.equal(await phone.text('Noche Eléctrica').count(), 0);
});

test('an event that was closed early leaves Upcoming at its end, whatever the phone’s clock says', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const { id } = await createEvent({ startsAt: fromNow(-HOUR) });
  const phone = await openPhone(null);
  await phone.page.clock.install({ time: fromNow(60 * DAY) });
  await phone.signIn(organizer);
  await phone.sees('On sale');
  await organizer.ok.patch(`/events/${id}`, { status: 'closed', endsAt: fromNow(4000) });
  await phone.sees('No upcoming events');
});

test('a new draft is first in the list, however far off its date', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await Promise.all(Array.from({ length: 10 }, () => createEvent()));
  const phone = await openPhone(organizer);
  await phone.tap('Past', 'radio');
  await phone.tap('New event');
  await phone.fill({ Name: 'Carnaval', Starts: '2040-02-11T23:00', Ends: '2040-02-12T06:00' });
  await phone.field(/capacity/i).fill('900');
  await phone.tap('Save');
  const { y } = await phone.role('button', /^Carnaval, Draft/).boundingBox();
  assert.ok(y > 0 && y < 300, `It is at ${y}`);
});

test('after leaving an organization, its dashboard leads back to Events', async () => {
  const { createEvent, invite, id } = await createOrganization(server);
  const event = await createEvent();
  const promoter = await invite('promoter', { events: [event] });
  await createOrganization(server, { email: promoter.email });
  const phone = await openPhone(promoter, { path: `events/${event.id}` });
  await phone.sees('Live');
  await promoter.ok.post(`/organizations/${id}/leave`);
  await phone.sees('This event is no longer available');
  assert.equal(await phone.text('Try again').count(), 0);
  await phone.tap('Back to Events');
  await phone.sees('No events yet');
});
