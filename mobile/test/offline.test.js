import { screen, waitFor } from '@testing-library/react-native';

import { createOrganization, PASSWORD } from '../../server/test/support/world';
import { launch, quit, signIn, tap } from './support/app';
import { PhoneWebSocket } from './support/mocks/webSocket';
import { setConnected } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

const BANNER = /^Offline — showing data from /;
const newEvent = () => screen.getByRole('button', { name: 'New event' });

const openEvents = async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await createEvent();
  await launch();
  await signIn(server.url, { email: organizer.email, password: PASSWORD });
  await screen.findByText('Noche Eléctrica');
};

const expectOffline = (offline) =>
  waitFor(() => {
    expect(screen.queryAllByText(BANNER).length).toBe(Number(offline));
    if (offline) expect(newEvent()).toBeDisabled();
    else expect(newEvent()).toBeEnabled();
  });

const { now } = Date;
const skipSeconds = (seconds) => {
  Date.now = () => now() + seconds * 1000;
};

afterEach(() => {
  Date.now = now;
  global.WebSocket = PhoneWebSocket;
});

test('the banner and the buttons agree while the phone has Wi-Fi and no server', async () => {
  await openEvents();
  await setConnected(false, { reported: false });
  await expectOffline(true);
  await setConnected(true, { reported: false });
  await expectOffline(false);
});

test('a reply ends Offline, even if the phone never says that its network is back', async () => {
  await openEvents();
  await setConnected(false);
  await expectOffline(true);
  await setConnected(true, { reported: false });
  skipSeconds(10);
  await expectOffline(false);
});

test('a network that blocks only sockets leaves the app usable, and says it is not live', async () => {
  global.WebSocket = class extends PhoneWebSocket {
    constructor(url) {
      super(url);
      this.terminate();
    }
  };
  await openEvents();
  await screen.findByText(/^Offline — showing data from /);
  await screen.findByText('Live updates are reconnecting. You can still save changes.');
  expect(newEvent()).toBeEnabled();
});

test('a cold start with no network shows the last figures, and catches up once there is one', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await event.sell({ quantity: 2 });
  await launch();
  await signIn(server.url, { email: organizer.email, password: PASSWORD });
  await tap(/^Noche Eléctrica/);
  await screen.findByRole('button', { name: 'Generate' });
  await quit();

  await event.sell({ quantity: 3 });
  await setConnected(false);
  await launch();
  await tap(/^Noche Eléctrica/);
  expect(await screen.findByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText(BANNER)).toBeVisible();
  expect(screen.getAllByText('€30.00')[0]).toBeVisible();

  await setConnected(true);
  await screen.findAllByText('€75.00');
  await screen.findByRole('button', { name: 'Generate', disabled: false });
});
