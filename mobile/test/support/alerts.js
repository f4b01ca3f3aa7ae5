import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { PASSWORD, createOrganization } from '../../../server/test/support/world';
import { launch, signIn, tap } from './app';

export const permit = (authorizationStatus) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
beforeEach(() => permit(AuthorizationStatus.AUTHORIZED));

export const displayed = () => notifee.displayNotification.mock.calls.map(([alert]) => alert);
/** What the phone's tray holds: a notification replaces the one with its id. */
export const tray = () => [...new Map(displayed().map(({ id, body }) => [id, body])).values()];
export const expectTray = (bodies) => waitFor(() => expect(tray()).toEqual(bodies));
export const alertsSwitch = (state) =>
  screen.findByRole('switch', { name: 'Sale alerts', ...state });

/** Opens the Profile of an organizer who follows an event. */
export const openFollowing = async (server, settings) => {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const event = await organization.createEvent();
  await organizer.ok.put('/profile', { followedEventId: event.id, notifySales: true, ...settings });
  await launch();
  await signIn(server.url, { email: organizer.email, password: PASSWORD });
  await tap('Profile', 'tab');
  await screen.findByText('0/100 · €0.00');
  // Only an open socket can show a rename, so every later sale comes as a message.
  await organizer.ok.patch(`/events/${event.id}`, { name: 'Noche Solar' });
  await screen.findByText('Noche Solar');
  return { ...organization, event };
};
