import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test("a draft's types are put in order and deleted, and then the draft itself", async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const ticketTypes = ['General', 'VIP', 'Typo'].map((name) => ({ name, priceCents: 100 }));
  const event = await createEvent({ status: 'draft', ticketTypes });
  const phone = await openPhone(organizer, { path: `events/${event.id}/prices` });
  await phone.tap('Options for VIP');
  await phone.screenshot('type-options');
  await phone.tapRow('Move up');
  await phone.tap('Options for Typo');
  await phone.tapRow('Delete');
  await phone.tap('Delete ticket type');
  const names = () => phone.text(/^(General|VIP|Typo)$/).allTextContents();
  await until(async () => String(await names()) === 'VIP,General');

  await phone.open(`events/${event.id}`);
  await phone.tap('Options');
  await phone.tapRow('Delete draft');
  await phone.sees('Delete this draft?');
  await phone.tap('Delete draft');
  await phone.sees('Draft deleted');
  await phone.sees(/No events yet/);
});

test("a cancellation shows on a seller's tickets and profile, and offers nothing to share", async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event], quota: 5 });
  await seller.ok.put('/profile', { followedEventId: event.id });
  const { orderId } = await event.generate(seller);
  const phone = await openPhone(seller, { path: `events/${event.id}/orders/${orderId}` });
  const share = phone.role('button', 'Share');
  await share.waitFor();
  await organizer.ok.patch(`/events/${event.id}`, { status: 'cancelled' });
  await phone.sees('This event is cancelled.');
  await phone.sees('Cancelled');
  assert.equal(await share.count(), 0);
  await phone.screenshot('cancelled-tickets');

  await phone.open('profile');
  await phone.sees('Cancelled');
  await phone.screenshot('cancelled-profile');
});
