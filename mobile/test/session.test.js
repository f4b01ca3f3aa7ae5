import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { launch, signIn, storedText, tap, type } from './support/app';
import { files } from './support/mocks/fs';
import { entries } from './support/mocks/keychain';
import { setAppState, setConnected } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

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

test("signing out removes what the photo picker and cropper left, and no other library's files", async () => {
  const leftBehind = Platform.select({
    ios: ['/temporary/5F2C.jpg', '/temporary/react-native-image-crop-picker/9A1B.jpg'],
    android: [
      '/temporary/rn_image_picker_lib_temp_5f2c.webp',
      '/temporary/react-native-image-crop-picker/9a1b.jpg',
      '/external/Pictures/77e0.jpg',
    ],
  });
  await openProfile();
  [...leftBehind, '/temporary/http-cache/journal'].forEach((path) => files.set(path, 'bytes'));
  await tap(/Sign out/);
  await tap('Sign out');
  await waitFor(() => expect([...files.keys()]).toEqual(['/temporary/http-cache/journal']));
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
