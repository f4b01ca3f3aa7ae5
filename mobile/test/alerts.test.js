import notifee from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { PASSWORD, createOrganization } from '../../server/test/support/world';
import { alertsSwitch, displayed, expectTray, openFollowing } from './support/alerts';
import { launch, signIn, tap } from './support/app';
import { setAppState } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

test('a sale of the followed event alerts once, and a sale of another sends nothing', async () => {
  const { event, createEvent, organizer } = await openFollowing(server);
  const other = await createEvent({ name: 'Jazz en el Patio' });
  await other.sell({ quantity: 3 });
  await event.sell({ quantity: 2 });
  await screen.findByText('2/100 · €30.00');
  await expectTray(['New sale: 2 × General — €30.00']);
  expect(displayed()).toMatchObject([{ title: 'Noche Solar', android: { channelId: 'sales' } }]);
  await waitFor(async () =>
    expect(JSON.stringify(await organizer.ok.get('/profile/export'))).toContain(
      '"pushToken":"local-',
    ),
  );
});

test('nothing alerts with the toggle off, nor a refund or an old sale with it on', async () => {
  const { event, refund } = await openFollowing(server, { notifySales: false });
  const first = await event.sell({ quantity: 4 });
  await screen.findByText('4/100 · €60.00');
  await tap('Sale alerts', 'switch');
  await alertsSwitch({ checked: true });
  await refund(first);
  await event.sell({ quantity: 3, createdAt: new Date(Date.now() - 16 * 60_000).toISOString() });
  await event.sell();
  await expectTray(['New sale: 1 × General — €15.00']);
});

test('returning to the app tells what was sold meanwhile, less what had alerted', async () => {
  const { event } = await openFollowing(server);
  await event.sell({ quantity: 2 });
  await expectTray(['New sale: 2 × General — €30.00']);
  await setAppState('background');
  await event.sell({ quantity: 10 });
  await event.sell({ quantity: 4 });
  await setAppState('active');
  await expectTray(['New sale: 2 × General — €30.00', 'While you were away: 14 tickets, €210.00']);
});

test('what was sold meanwhile leaves out refunds, history and declined payments', async () => {
  const { event, refund, shop } = await openFollowing(server);
  const earlier = await event.sell({ quantity: 2, amountCents: 8000 });
  await expectTray(['New sale: 2 × General — €80.00']);
  await setAppState('background');
  await event.sell({ quantity: 3 });
  await refund(earlier);
  await event.sell({ quantity: 20, createdAt: '2026-01-10T12:00Z' });
  await shop.post('/shop/withdrawals', { saleReference: (await event.sell()).reference });
  await setAppState('active');
  await expectTray(['New sale: 2 × General — €80.00', 'While you were away: 3 tickets, €45.00']);
});

test('a sale that alerted and is withdrawn meanwhile does not come off what was sold since', async () => {
  const { event, shop } = await openFollowing(server);
  const { reference } = await event.sell({ quantity: 2 });
  await expectTray(['New sale: 2 × General — €30.00']);
  await setAppState('background');
  await shop.post('/shop/withdrawals', { saleReference: reference });
  await event.sell({ quantity: 3 });
  await setAppState('active');
  await expectTray(['New sale: 2 × General — €30.00', 'While you were away: 3 tickets, €45.00']);
});

test('a milestone alerts once, and on return only the highest share that was reached', async () => {
  const { event, refund } = await openFollowing(server, { alertStyle: 'milestones' });
  await event.sell({ quantity: 40 });
  const crossing = await event.sell({ quantity: 10 });
  await expectTray(['50% sold']);
  await refund(crossing);
  await event.sell({ quantity: 11 });
  await screen.findByText('51/100 · €765.00');
  await setAppState('background');
  await event.sell({ quantity: 40 });
  await setAppState('active');
  await expectTray(['50% sold', '90% sold']);
});

test("a seller's only milestone is the sell-out, and hiding amounts empties the tray", async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event] });
  await seller.ok.put('/profile', { followedEventId: event.id, notifySales: true });
  await launch();
  await signIn(server.url, { email: seller.email, password: PASSWORD });
  await tap('Profile', 'tab');
  await screen.findByText('Your sales: 0/100 · €0.00');
  await event.sell({ quantity: 50 });
  await organizer.ok.patch(`/events/${event.id}`, { capacity: 51 });
  await event.sell();
  await expectTray(['Sold out']);

  notifee.cancelAllNotifications.mockClear();
  await seller.ok.put('/profile', { hideAmounts: true });
  await waitFor(() => expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1));
});
