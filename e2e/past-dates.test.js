import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function openEvent(details) {
  const { organizer, createEvent } = await createOrganization(server);
  const { id } = await createEvent(details);
  return {
    phone: await openPhone(organizer, { path: `events/${id}` }),
    status: async () => (await organizer.ok.get(`/events/${id}`)).status,
  };
}

test('moving a selling event into the past asks first, since it closes for good', async () => {
  const { phone, status } = await openEvent();
  await phone.tap('Options');
  await phone.tapRow('Edit');
  await phone.fill({ Starts: '2020-06-10T23:30', Ends: '2020-06-11T06:00' });
  await phone.tap('Save');
  await phone.tap('Keep editing');
  await phone.lacks('Close sales?');
  assert.equal(await status(), 'on_sale');

  await phone.tap('Save');
  await phone.tap('Save and close sales');
  await phone.sees('Event saved');
  assert.equal(await status(), 'closed');
});

test('so does putting a draft on sale whose end has passed', async () => {
  const dates = { startsAt: '2020-06-10T21:30Z', endsAt: '2020-06-11T04:00Z' };
  const { phone, status } = await openEvent({ status: 'draft', ...dates });
  await phone.tap('Options');
  await phone.tapRow('Put on sale');
  await phone.sees('This event has already ended');
  await phone.tap('Keep draft');
  await phone.lacks('This event has already ended');
  assert.equal(await status(), 'draft');

  await phone.tap('Put on sale');
  await phone.role('alertdialog').getByRole('button', { name: 'Put on sale' }).click();
  await phone.role('status').getByText('Sales closed', { exact: true }).waitFor();
});

test('postponing an ended event says that it stays closed, and can make a duplicate', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const { id } = await createEvent({ startsAt: '2020-06-10T21:30Z', endsAt: '2020-06-11T04:00Z' });
  const phone = await openPhone(organizer, { path: `event-editor?eventId=${id}` });
  await phone.fill({ Starts: '2090-06-12T23:30', Ends: '2090-06-11T06:00' });
  await phone.sees(/new dates do not reopen them/);
  await phone.screenshot('editor-postponed');
  await phone.tap('Duplicate instead');
  await phone.tap('Save');
  await phone.sees('The end must be later than the start');
  await phone.fill({ Starts: '2090-06-10T23:30' });
  await phone.lacks('The end must be later than the start');
  await phone.tap('Save');
  await phone.sees('Draft created');
  const { items } = await organizer.ok.get('/events');
  assert.deepEqual(
    items.map(({ status, endsAt }) => [status, endsAt.slice(0, 4)]),
    [
      ['closed', '2020'],
      ['draft', '2090'],
    ],
  );
});
