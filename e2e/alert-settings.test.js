import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { until } from '../server/test/support/until.js';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp({ light: false });

async function following() {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  await organization.organizer.ok.put('/profile', { followedEventId: event.id, notifySales: true });
  return { ...organization, event };
}

const setHidden = ({ page }, hidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { configurable: true, value });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

test('alert settings are saved as they are tapped, and following moves on by itself', async () => {
  const { organizer, event, createEvent } = await following();
  await createEvent({
    name: 'Next Friday',
    startsAt: fromNow(17 * DAY),
    endsAt: fromNow(18 * DAY),
  });
  const phone = await openPhone(organizer, { path: 'profile/alerts' });
  await phone.sees('New sale: 2 × General — €30.00');
  await phone.tap('Hide amounts', 'switch');
  await phone.tap(/Summary/, 'radio');
  await phone.tap('30 min', 'radio');
  await phone.tap('Quiet hours', 'switch');
  await phone.tap('Quiet from: 02:00');
  await phone.tap('01:30', 'radio');
  await phone.sees('Since your last alert: 12 tickets');
  await until(async () => (await organizer.ok.get('/profile')).quietHours?.from === '01:30');
  await phone.lacks('00:30');
  await phone.assertAccessible();
  await phone.screenshot('alerts');
  await phone.open('profile');
  await phone.sees('Every 30 min · Quiet 01:30–10:00 · No amounts');

  await phone.tapRow('0/100');
  await phone.sees('Capacity 100');
  await phone.tap('Follow my next event', 'switch');
  await organizer.ok.patch(`/events/${event.id}`, { status: 'cancelled' });
  await phone.sees('Next Friday');
  await phone.screenshot('follow-next');
});

test('a browser that allows notifications alerts from a hidden tab, and a tap opens the dashboard', async () => {
  const { organizer, event } = await following();
  const phone = await openPhone(organizer, {
    path: 'profile',
    permissions: ['notifications'],
    serviceWorkers: 'allow',
  });
  await phone.sees('0/100 · €0.00');
  // The tray is read only once a notification is in it, so that the two cannot race.
  await phone.page.evaluate(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    window.shown = 0;
    ServiceWorkerRegistration.prototype.showNotification = function (...details) {
      return showNotification.apply(this, details).then(() => (window.shown += 1));
    };
  });
  const hasShown = (count) => until(() => phone.page.evaluate((n) => window.shown >= n, count));
  await setHidden(phone, true);
  // Only an open socket can show a rename.
  await organizer.ok.patch(`/events/${event.id}`, { name: 'Noche Solar' });
  await phone.sees('Noche Solar');

  await event.sell({ quantity: 2 });
  const worker = await until(() =>
    phone.page
      .context()
      .serviceWorkers()
      .find((one) => one.url().endsWith('/alerts-worker.js')),
  );
  const tray = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title, body }) => [title, body]),
    );
  await hasShown(1);
  await until(async () => (await tray()).length > 0);
  assert.deepEqual(await tray(), [['Noche Solar', 'New sale: 2 × General — €30.00']]);

  await setHidden(phone, false);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
  });
  await phone.page.waitForURL(`**/events/${event.id}`);

  await event.sell();
  await hasShown(2);
  await until(async () => (await tray()).length === 1);
  await phone.tab('Profile');
  await phone.tapRow('Sign out');
  await phone.tap('Sign out');
  await until(async () => (await tray()).length === 0);
});
