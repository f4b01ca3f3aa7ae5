import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';
import { addImage, poster, storePosters } from './support/images.js';

const { server, openPhone } = useApp();

const drawsImages = (phone, count) =>
  phone.page.waitForFunction(
    (wanted) =>
      [...document.images].filter((image) => image.naturalWidth && image.checkVisibility())
        .length === wanted,
    count,
  );

const DATES = { Starts: '2090-06-10T23:30', Ends: '2090-06-11T06:00' };

test('a first event is listed as one draft with 0/100, even if its upload is retried', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer);
  await phone.page.getByText('No events yet').waitFor();
  await phone.tap('New event');
  await phone.fill({ Starts: DATES.Ends, Ends: DATES.Starts });
  await phone.tap('Save');
  await phone.sees("Enter the event's name");
  await phone.sees('The end must be later than the start');
  await phone.fill({ Name: 'Verbena', ...DATES, 'Total capacity': '100' });
  await addImage(phone, Buffer.from('words'));
  await phone.sees('That file cannot be read as a picture. Choose another');
  await addImage(phone, await poster('teal'));
  await drawsImages(phone, 1);
  await phone.assertAccessible();
  await phone.screenshot('editor-new');

  const failure = { status: 500, json: { code: 'server_error', message: 'Try again' } };
  await phone.page.route('**/images', (route) => route.fulfill(failure), { times: 1 });
  await phone.tap('Save');
  await phone.page.getByText('The event is saved, but its images are not').waitFor();
  await phone.tap('Save');
  await phone.lacks('Total capacity');
  await phone.page.getByText(/^draft$/i).waitFor();
  await phone.page.getByText(/\b0\s?\/\s?100/).waitFor();
  await drawsImages(phone, 1);
  await phone.screenshot('editor-listed');
  assert.equal((await organizer.ok.get('/events')).items.length, 1);
});

test('saving again after a lost reply leaves one draft, with what was typed since', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer);
  await phone.tap('New event');
  await phone.fill({ Name: 'Verbena', ...DATES, 'Total capacity': '100' });
  await phone.loseReply('**/events');
  await phone.tap('Save');
  await phone.sees('Cannot reach the server. Check your connection and try again.');
  await phone.fill({ 'Total capacity': '120' });
  await phone.tap('Save');
  await phone.lacks('Total capacity');
  const { items } = await organizer.ok.get('/events');
  assert.deepEqual(
    items.map(({ capacity }) => capacity),
    [120],
  );
});

test('a duplicate has "(copy)", the types and images, no dates and no sales', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent({
    name: 'N'.repeat(120),
    ticketTypes: [
      { name: 'General', priceCents: 1500 },
      { name: 'VIP', priceCents: 4000 },
    ],
  });
  await event.sell();
  await storePosters(organizer, event, ['teal', 'orange']);

  const phone = await openPhone(organizer, { path: `event-editor?duplicateOf=${event.id}` });
  assert.equal(await phone.field('Name').inputValue(), `${'N'.repeat(113)} (copy)`);
  for (const label of Object.keys(DATES)) assert.equal(await phone.field(label).inputValue(), '');
  await phone.sees('€15.00 · 0 sold');
  await phone.text('VIP').scrollIntoViewIfNeeded();
  await drawsImages(phone, 2);
  await phone.assertAccessible();
  await phone.screenshot('editor-duplicate');
  assert.equal((await organizer.ok.get('/events')).items.length, 1);

  await phone.fill(DATES);
  await phone.tap('Save');
  await phone.sees('Draft created');
  const copy = (await organizer.ok.get('/events')).items.find(({ id }) => id !== event.id);
  const { items } = await organizer.ok.get(`/events/${copy.id}/ticket-types`);
  assert.deepEqual([copy.status, copy.sold, copy.imagePaths.length], ['draft', 0, 2]);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['General', 'VIP'],
  );
});

test('a Zurich event saved unchanged three times from New York keeps its instants', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  // The second 02:30 of the night when the clocks go back.
  const times = { startsAt: '2026-10-25T01:30:00.000Z', endsAt: '2026-10-25T05:00:30.000Z' };
  const event = await createEvent({ ...times, timezone: 'Europe/Zurich', status: 'draft' });
  const phone = await openPhone(organizer, { timezoneId: 'America/New_York' });
  for (let round = 0; round < 3; round += 1) {
    await phone.open(`event-editor?eventId=${event.id}`);
    assert.equal(await phone.field('Starts').inputValue(), '2026-10-25T02:30');
    await phone.tap('Save');
    await phone.sees('Event saved');
    const { startsAt, endsAt } = await organizer.ok.get(`/events/${event.id}`);
    assert.deepEqual({ startsAt, endsAt }, times);
  }
});
