import { t } from '@event-sales/core/language';
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

const CHANNEL = { id: 'sales', importance: AndroidImportance.HIGH };
const isAndroid = Platform.OS === 'android';

// Android reads a notification's words as HTML.
const literal = (words) => (isAndroid ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words);

const permissionFrom = async ({ authorizationStatus }, ifNotAllowed) => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED) return ifNotAllowed;
  return isAndroid && (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
};

let pressListener = null;
const reportPress = (notification) => {
  if (notification?.data?.eventId) pressListener?.(notification.data.eventId);
};
const onEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) reportPress(detail.notification);
};
// Android can deliver these with no screen mounted.
notifee.onBackgroundEvent(onEvent);

/** A permission is 'granted', 'denied' or 'unasked'. Android reports the last two alike. */
export const notifications = {
  permission: async () =>
    permissionFrom(await notifee.getNotificationSettings(), isAndroid ? 'unasked' : 'denied'),

  requestPermission: async () => permissionFrom(await notifee.requestPermission(), 'denied'),

  // A phone suspends the app in the background, where a browser keeps its tab running.
  showsInBackground: () => false,

  openSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),

  /** Showing an `id` again replaces that notification; with `quiet`, without a sound or banner. */
  show: async ({ id, title, body, eventId, quiet = false }) =>
    notifee.displayNotification({
      id,
      title: literal(title),
      body: literal(body),
      data: eventId ? { eventId } : {},
      android: {
        channelId: await notifee.createChannel({ ...CHANNEL, name: t('Sales'), sound: 'default' }),
        smallIcon: 'ic_notification',
        onlyAlertOnce: quiet,
        pressAction: { id: 'default' },
      },
      ios: {
        ...(!quiet && { sound: 'default' }),
        foregroundPresentationOptions: { banner: !quiet, sound: !quiet, list: true },
      },
    }),

  clear: () => notifee.cancelAllNotifications(),

  /** Calls back with the event of a tapped notification, also one that started the app. */
  onPress: (listener) => {
    pressListener = listener;
    if (isAndroid) {
      notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    }
    const stop = notifee.onForegroundEvent(onEvent);
    return () => {
      pressListener = null;
      stop();
    };
  },
};
