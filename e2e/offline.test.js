import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#core/time';
import { scratchDeployment } from '../server/test/support/deployment.js';
import { until } from '../server/test/support/until.js';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const BANNER = /^Offline — showing data from \d\d:\d\d$/;

test('offline, a dashboard and its channel hold the sales that their row showed', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await event.sell({ quantity: 2 });
  const phone = await openPhone(organizer);
  await phone.tapRow('Noche Eléctrica');
  await phone.tap(/^Online: 2 tickets/);
  await phone.sees('Live');
  await phone.tap('Back');
  await phone.tap('Back');
  await event.sell({ quantity: 20 });
  await phone.sees('22/100');

  await phone.setOffline(true);
  await phone.tapRow('Noche Eléctrica');
  await phone.role('group', '22 of 100 sold').waitFor();
  await phone.tap(/^Online: 22 tickets/);
  await phone.sees('22 tickets');
  await phone.role('group', 'Revenue: €330.00').waitFor();
});

test('offline, the next events open whole, and any other with its name and totals', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const events = [];
  for (const week of [1, 2, 3, 4]) {
    const dates = { startsAt: fromNow(7 * week * DAY), endsAt: fromNow((7 * week + 1) * DAY) };
    events.push(await createEvent({ name: `Week ${week}`, ...dates }));
    await events.at(-1).sell({ quantity: week });
  }
  const phone = await openPhone(organizer);
  await until(async () => (await phone.stored()).split('liveDashboard(').length > 3);

  await phone.setOffline(true);
  await phone.tapRow('Week 3');
  await phone.role('button', 'Online: 3 tickets, €45.00, 100%').waitFor();
  await phone.tap('Back');
  await phone.tapRow('Week 4');
  await phone.role('heading', 'Week 4').waitFor();
  await phone.role('group', '4 of 100 sold').waitFor();
  await phone.role('group', 'Revenue: €60.00').waitFor();
  await phone.sees(BANNER);
  await phone.sees('The details are not on this phone yet');
  await phone.screenshot('dashboard-never-opened');
});

test('after 70 minutes offline, the last hour is unknown and not empty', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await event.sell({ quantity: 2 });
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  await phone.sees('Live');
  await phone.role('radio', 'Last hour').first().click();
  await phone.role('button', /^Online: 2 tickets/).waitFor();

  await phone.setOffline(true);
  await phone.sees(BANNER);
  await phone.page.clock.setFixedTime(Date.now() + 70 * MINUTE);
  await phone.sees(/^Not known/);
  assert.equal(await phone.text(/^No sales in the last hour/).count(), 0);
  await phone.screenshot('dashboard-unknown-hour');
});

test('with the server stopped, nothing that needs it is enabled under the banner', async (t) => {
  const own = await (await scratchDeployment(t, { migrated: true })).start();
  const { organizer, createEvent } = await createOrganization(own);
  const event = await createEvent();
  const phone = await openPhone(organizer, { url: own.url, path: `events/${event.id}` });
  await phone.sees('Live');
  await phone.tap('Options');
  await own.stop('SIGKILL');
  await phone.sees(BANNER);
  for (const option of [/^Generate/, /^Edit/, /^Cancel/]) {
    assert.ok(await phone.role('button', option).last().isDisabled(), `${option}`);
  }
});

test('tokens are renewed on the open socket, so no sale falls between two', async (t) => {
  const own = await (
    await scratchDeployment(t, { migrated: true })
  ).start({ ACCESS_TOKEN_SECONDS: '6' });
  const { organizer } = await createOrganization(own);
  const phone = await openPhone(null, { url: own.url });
  const acceptedTokens = [];
  phone.page.on('websocket', (socket) => {
    const place = acceptedTokens.push(0) - 1;
    socket.on('framereceived', ({ payload }) => {
      if (JSON.parse(payload).type === 'ready') acceptedTokens[place] += 1;
    });
  });
  await phone.signIn(organizer);
  await until(() => acceptedTokens[0] >= 3 || acceptedTokens.length > 1);
  assert.equal(acceptedTokens.length, 1);
});
