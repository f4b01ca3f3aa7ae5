import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { createOrganization, PASSWORD } from '../../server/test/support/world';
import { sessionSecret } from '../src/services/sessionSecret';
import { launch, quit, signIn, storedText, tap, type } from './support/app';
import { files } from './support/mocks/fs';
import { entries } from './support/mocks/keychain';
import { setAppState, setConnected } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

const { fetch } = global;
afterEach(() => {
  global.fetch = fetch;
});

const openProfile = async () => {
  const { organizer } = await server.createOrganization();
  await launch();
  await signIn(server.url, organizer);
  await tap('Profile', 'tab');
  await screen.findByText('2 signed in');
  return organizer;
};

test('the refresh token is in the keychain only, and a restart resumes with it', async () => {
  const organizer = await openProfile();
  await setAppState('background');
  await waitFor(async () => expect(await storedText()).toContain('Marta Ruiz'));
  const { password: refreshToken, accessible } = entries.get('app.eventsales.session');
  expect(accessible).toMatch(/ThisDeviceOnly/);
  expect(await storedText()).not.toContain(refreshToken);
  expect(await storedText()).not.toContain(organizer.password);

  screen.unmount();
  await server.call(organizer.token, 'PUT', '/profile', { displayName: 'Marta Peña' });
  await setAppState('active');
  await launch();
  await tap('Profile', 'tab');
  expect(await screen.findByText('Marta Peña')).toBeVisible();
  expect(entries.get('app.eventsales.session').password).not.toBe(refreshToken);
});

test('an export opens the share sheet, and signing out leaves nothing on the phone', async () => {
  const organizer = await openProfile();
  await tap(/Your data/);
  await tap('Export my data');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const exported = files.get(Share.open.mock.calls[0][0].url.replace('file://', ''));
  expect(JSON.parse(exported).account.email).toBe(organizer.email);

  await tap('Back');
  await setConnected(false);
  await tap(/Sign out/);
  await tap('Sign out');
  await screen.findByLabelText('Password');
  await waitFor(async () => expect(await storedText()).not.toContain(organizer.email));
  await waitFor(() => expect([...entries.keys(), ...files.keys()]).toEqual([]));
});

test('a sign-out with no network ends the session once it is back, after a restart too', async () => {
  const organizer = await openProfile();
  const devices = async () =>
    (await server.client(organizer.token).ok.get('/profile/devices')).items;
  const network = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await setConnected(false);
  await tap(/Sign out/);
  await tap('Sign out');
  await screen.findByLabelText('Password');
  await waitFor(() => expect([...entries.keys()]).toEqual([]));

  await waitFor(async () => expect(await storedText()).not.toContain(organizer.email));

  screen.unmount();
  await launch();
  network.mockRestore();
  expect(await devices()).toHaveLength(2);
  await setConnected(true);
  await waitFor(async () => expect(await devices()).toHaveLength(1));
});

test('so does one on a phone that has not reached the server since an upgrade from 0.2.0', async () => {
  const { organizer } = await server.createOrganization();
  const { email, password } = organizer;
  const { refreshToken } = await server.anonymous.ok.post('/auth/login', { email, password });
  const storage = require('./released/storage-0.2.0.json').organizer;
  const session = storage['persist:session'].replaceAll(/https?:[^\\"]+/g, server.url);
  await AsyncStorage.setMany({ ...storage, 'persist:session': session });
  await sessionSecret.save(refreshToken);
  const network = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await setConnected(false);
  await launch();
  await tap('Profile', 'tab');
  await tap(/Sign out/);
  await tap('Sign out');
  await waitFor(() => expect([...entries.keys()]).toEqual([]));

  network.mockRestore();
  const devices = async () =>
    (await server.client(organizer.token).ok.get('/profile/devices')).items;
  expect(await devices()).toHaveLength(2);
  await setConnected(true);
  await waitFor(async () => expect(await devices()).toHaveLength(1));
});

test('coming back to the foreground shows what changed meanwhile', async () => {
  const organizer = await openProfile();
  await setAppState('background');
  await server.call(organizer.token, 'PUT', '/profile', { displayName: 'Marta Peña' });
  await setAppState('active');
  expect(await screen.findByText('Marta Peña')).toBeVisible();
});

test('losing all access ends the session and clears the phone', async () => {
  const { organizer, seller } = await server.createOrganization();
  await launch();
  await signIn(server.url, seller);
  await setAppState('background');
  await server.call(organizer.token, 'PATCH', `/memberships/${seller.membershipId}`, {
    active: false,
  });
  await setAppState('active');
  expect(await screen.findByText('This account has no professional access')).toBeVisible();
  await waitFor(async () => expect(await storedText()).not.toContain(seller.email));
});

test('a link for another server asks before the phone contacts it', async () => {
  const { id, organizer } = await server.createOrganization();
  const invitation = { email: 'ana@example.com', role: 'seller' };
  const sent = await server.call(
    organizer.token,
    'POST',
    `/organizations/${id}/invitations`,
    invitation,
  );
  const { invitationToken } = await sent.json();
  Linking.getInitialURL.mockResolvedValueOnce(
    `eventsales://invitation?token=${invitationToken}&server=${encodeURIComponent(server.url)}`,
  );
  const fetched = jest.spyOn(globalThis, 'fetch');
  await launch();
  await screen.findByText(`Connect to ${server.url}?`);
  await act(async () => {});
  expect(fetched).not.toHaveBeenCalled();

  await tap('Connect');
  await type('Your name', 'Ana Soler');
  await type('Choose a password', organizer.password);
  await tap('Join');
  await tap('Profile', 'tab');
  expect(await screen.findByText('Ana Soler')).toBeVisible();
  expect(fetched).toHaveBeenCalled();
});

test('a link opens its screen when the app is running, and when it starts the app', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await launch();
  await signIn(server.url, { email: organizer.email, password: PASSWORD });
  await tap('Profile', 'tab');
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: `eventsales://events/${event.id}/prices` }));
  expect(await screen.findByRole('heading', { name: 'Prices' })).toBeVisible();

  await quit();
  Linking.getInitialURL.mockResolvedValueOnce(`eventsales://events/${event.id}`);
  await launch();
  expect(await screen.findByRole('heading', { name: 'Noche Eléctrica' })).toBeVisible();
  await tap('Back');
  expect(await screen.findByRole('button', { name: 'New event' })).toBeVisible();
});

test('a release sends no password over plain HTTP, and remembers the server it signed in to', async () => {
  const { organizer } = await server.createOrganization();
  await launch();
  await type('Server address', 'http://sales.example.com');
  await type('Email', organizer.email);
  await type('Password', organizer.password);
  const fetched = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await tap('Sign in');
  release.restore();
  expect(await screen.findByText(/^The address must use https/)).toBeVisible();
  expect(fetched).not.toHaveBeenCalled();
  fetched.mockRestore();

  await signIn(` ${new URL(server.url).host}/app/Events `, organizer);
  await tap('Profile', 'tab');
  await tap(/Sign out/);
  await tap('Sign out');
  await screen.findByLabelText('Password');
  await quit();
  await launch();
  await waitFor(() =>
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url),
  );
});
