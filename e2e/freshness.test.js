import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/time';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

/** A phone that has seen the dashboard at €30 and is back on the list. */
async function afterOneVisit(prepare) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  await event.sell({ quantity: 2 });
  const phone = await openPhone(organization.organizer);
  await prepare?.(phone);
  await phone.tapRow('Noche Eléctrica');
  await phone.sees('Live');
  await phone.tap('Back');
  return { ...organization, event, phone };
}
const seesRevenue = (phone, amount) => phone.role('group', `Revenue: ${amount}`).waitFor();

test('a dashboard that cannot be fetched is not called live, and mends itself', async () => {
  const { event, phone } = await afterOneVisit();
  await phone.page.route('**/dashboard', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Try again soon' } }),
  );
  await until(async () => (await phone.stored()).includes('liveDashboard'));
  await phone.page.goto('about:blank');
  await event.sell({ quantity: 50 });
  await phone.open('events');
  await phone.sees('€780.00');

  await phone.tapRow('Noche Eléctrica');
  await phone.sees(/^Could not update — showing data from /);
  await seesRevenue(phone, '€780.00');
  assert.equal(await phone.text('Live').count(), 0);
  await phone.screenshot('dashboard-failed');

  await phone.page.unroute('**/dashboard');
  await phone.role('button', 'Online: 52 tickets, €780.00, 100%').waitFor();
  await phone.sees('Live');
  await phone.lacks(/^Could not update/);
});

test('offline, each screen gives the time of its own figures', async () => {
  const noon = new Date().setUTCHours(12, 0, 30, 0);
  const { event, phone } = await afterOneVisit(async ({ page, open }) => {
    await page.clock.setFixedTime(noon);
    await open('events');
  });
  const clockAt = (instant) =>
    phone.page.evaluate((at) => new Date(at).toTimeString().slice(0, 5), instant);
  await phone.tab('Billing');
  await phone.role('button', /net payout €30\.00$/).waitFor();
  await phone.tab('Events');

  await phone.page.clock.setFixedTime(noon + 3 * HOUR);
  await event.sell({ quantity: 50 });
  await phone.role('group', /^Last 7 days, all events: .*€780\.00/).waitFor();
  await phone.setOffline(true);
  await phone.sees(`Offline — showing data from ${await clockAt(noon + 3 * HOUR)}`);

  await phone.tapRow('Noche Eléctrica');
  await seesRevenue(phone, '€780.00');
  await phone.sees(`Offline — showing data from ${await clockAt(noon + 3 * HOUR)}`);

  await phone.tab('Billing');
  await phone.role('button', /net payout €30\.00$/).waitFor();
  await phone.sees(`Offline — showing data from ${await clockAt(noon)}`);
});

test('billing is read again on return, and an open report follows sales', async () => {
  const { event, phone } = await afterOneVisit();
  await phone.tab('Billing');
  await phone.role('button', /net payout €30\.00$/).waitFor();
  await phone.tab('Events');
  await event.sell({ quantity: 10 });
  const refetched = phone.page.waitForRequest('**/statements*', { timeout: 5000 });
  await phone.tab('Billing');
  await refetched;
  await phone.role('button', /net payout €180\.00$/).waitFor();

  await phone.open(`events/${event.id}/report`);
  await phone.role('group', 'Net: €180.00').first().waitFor();
  await event.sell({ quantity: 10 });
  await phone.role('group', 'Net: €330.00').first().waitFor();
});
