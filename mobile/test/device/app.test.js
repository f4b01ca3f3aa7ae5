import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import {
  alertsSwitch,
  displayed,
  expectTray,
  openFollowing,
  permit,
  tray,
} from '../support/alerts';
import { launch, quit, tap } from '../support/app';
import { files } from '../support/mocks/fs';
import { entries } from '../support/mocks/keychain';
import { EMPTY_WIDGET, onWidget } from '../support/mocks/salesWidget';
import { setAppState } from '../support/phone';
import { withServer } from '../support/server';

const server = withServer();
const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
// The app registers this as it loads.
const [onBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
const onForegroundEvent = (event) => notifee.onForegroundEvent.mock.lastCall[0](event);

const alertOfASale = async () => {
  const following = await openFollowing(server);
  await following.organizer.ok.patch(`/events/${following.event.id}`, { name: 'R&B <Live>' });
  await screen.findByText('R&B <Live>');
  await following.event.sell();
  await expectTray(['New sale: 1 × General — €15.00']);
  return displayed()[0];
};

test('a refused permission points to Settings, and is read again on return', async () => {
  permit(Platform.OS === 'ios' ? NOT_DETERMINED : DENIED);
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: DENIED });
  const { event } = await openFollowing(server, { notifySales: false });
  expect(screen.queryByText('Enable in Settings')).toBeNull();
  await tap('Sale alerts', 'switch');
  await screen.findByText('Enable in Settings');
  await event.sell();
  await screen.findByText('1/100 · €15.00');
  expect(tray()).toEqual([]);

  await alertsSwitch({ checked: false, disabled: false });
  await tap('Sale alerts', 'switch');
  const opener = Platform.OS === 'ios' ? Linking.openSettings : notifee.openNotificationSettings;
  await waitFor(() => expect(opener).toHaveBeenCalledTimes(1));
  await setAppState('background');
  permit(AUTHORIZED);
  await setAppState('active');
  await alertsSwitch({ checked: true });
  await tap(/Alert settings/);
  await tap('Send a test alert');
  await expectTray(['Test alert: sales will show here.']);
});

test('a tap on an alert opens its dashboard, with the app open, in the background or closed', async () => {
  const notification = await alertOfASale();
  // Android reads a notification's words as HTML.
  expect(notification.title).toBe(
    Platform.select({ ios: 'R&B <Live>', android: 'R&amp;B &lt;Live>' }),
  );
  const press = { type: EventType.PRESS, detail: { notification } };
  const dashboard = () => screen.findByRole('heading', { name: 'R&B <Live>' });

  await act(() => onForegroundEvent(press));
  expect(await dashboard()).toBeVisible();

  await tap('Profile', 'tab');
  await setAppState('background');
  await act(() => onBackgroundEvent(press));
  await setAppState('active');
  expect(await dashboard()).toBeVisible();

  await quit();
  notifee.onForegroundEvent.mockClear();
  if (Platform.OS === 'android') {
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: { id: 'default' },
    });
  }
  await launch();
  // iOS holds the tap until the app listens.
  await waitFor(() => expect(notifee.onForegroundEvent).toHaveBeenCalled());
  if (Platform.OS === 'ios') await act(() => onForegroundEvent(press));
  expect(await dashboard()).toBeVisible();
});

test("signing out clears the widget, the alerts and the picked photos, and no other library's files", async () => {
  const leftBehind = Platform.select({
    ios: ['/temporary/5F2C.jpg', '/temporary/react-native-image-crop-picker/9A1B.jpg'],
    android: [
      '/temporary/rn_image_picker_lib_temp_5f2c.webp',
      '/temporary/opaque4471.jpg',
      '/temporary/react-native-image-crop-picker/9a1b.jpg',
      '/external/Pictures/77e0.jpg',
    ],
  });
  await alertOfASale();
  await waitFor(() =>
    expect(onWidget()).toMatchObject({ snapshot: { sold: 1 }, access: { server: server.url } }),
  );
  [...leftBehind, '/temporary/http-cache/journal'].forEach((path) => files.set(path, 'bytes'));
  notifee.cancelAllNotifications.mockClear();

  await tap(/Sign out/);
  await tap('Sign out');
  await waitFor(() =>
    expect([...entries.keys(), ...files.keys()]).toEqual(['/temporary/http-cache/journal']),
  );
  expect(onWidget()).toEqual(EMPTY_WIDGET);
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
