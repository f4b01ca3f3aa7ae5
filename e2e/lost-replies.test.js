import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const NO_REPLY = 'Cannot reach the server. Check your connection and try again.';
const WENT_THROUGH = 'This went through after all.';

async function openDashboard() {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  async function order() {
    await phone.open(`events/${event.id}/generate`);
    await phone.fill({
      Quantity: '2',
      'Holder name': 'Inés Soto',
      'Holder email': 'ines@example.com',
    });
    await phone.tap('Generate');
  }
  const codes = async () =>
    (await organizer.ok.get(`/events/${event.id}/tickets`)).items.map(({ code }) => code);
  return { organizer, event, phone, order, codes };
}

test('the same order after a lost reply and a restart gives the same tickets', async () => {
  const { phone, order, codes } = await openDashboard();
  await phone.loseReply('**/tickets');
  await order();
  await phone.sees(NO_REPLY);
  const first = await codes();

  await order();
  await phone.sees('2 General tickets for Inés Soto');
  assert.deepEqual(await codes(), first);
  await phone.lacks(WENT_THROUGH);

  await until(async () => !(await phone.stored()).includes('Inés Soto'));
  await order();
  await phone.sees('2 General tickets for Inés Soto');
  assert.equal((await codes()).length, 4);
});

test('an order that the app was closed on is settled and told at the next start', async () => {
  const { phone, order, codes } = await openDashboard();
  await phone.page.route('**/tickets', (route) => route.fetch(), { times: 1 });
  await order();
  await until(async () => (await codes()).length === 2);

  await phone.open('events');
  await phone.sees('Generate 2 × General for Inés Soto');
  await phone.sees(WENT_THROUGH);
  await phone.screenshot('late-write');
  await phone.assertAccessible();
  const made = await codes();
  assert.equal(made.length, 2);
  assert.ok(!(await phone.stored()).includes(made[0]));
  await phone.tap('View');
  await phone.tapRow('Inés Soto');
  for (const code of made) await phone.sees(code);
  await phone.lacks(WENT_THROUGH);
});

test('an order that never arrived is sent again, and its refusal is told', async () => {
  const { organizer, event, phone, order, codes } = await openDashboard();
  await phone.page.route('**/tickets', (route) => route.abort());
  await order();
  await phone.sees('Not confirmed yet. The app keeps trying.');
  await phone.screenshot('late-write-waiting');
  await organizer.ok.patch(`/events/${event.id}`, { status: 'closed' });
  await phone.page.unroute('**/tickets');
  await phone.sees('This was refused when sent again.');
  assert.deepEqual(await codes(), []);
});
