import { hideToasts, toast } from './overlays';

// Neither exists on plain HTTP, and iOS offers notifications only to an installed app.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
const isAllowed = () => isSupported && Notification.permission === 'granted';

const registerWorker = async () => {
  const registration = await navigator.serviceWorker.register('/app/alerts-worker.js', {
    scope: '/app/alerts-worker/',
  });
  while (!registration.active) {
    const starting = registration.installing ?? registration.waiting;
    await new Promise((resolve) =>
      starting.addEventListener('statechange', resolve, { once: true }),
    );
  }
  return registration;
};

let registering;
const worker = () =>
  (registering ??= registerWorker().catch((error) => {
    registering = null;
    throw error;
  }));

/** A page can always show alerts itself. Where the browser allows, the system shows them. */
export const notifications = {
  permission: async () => 'granted',

  outsidePage: isSupported
    ? {
        permission: () => Notification.permission,
        request: () => Notification.requestPermission(),
        /** Calls back when the permission changes. Returns how to stop. */
        watch: (listener) => {
          const watching = new AbortController();
          navigator.permissions
            .query({ name: 'notifications' })
            .then((status) =>
              status.addEventListener('change', listener, { signal: watching.signal }),
            );
          return () => watching.abort();
        },
      }
    : null,

  showsInBackground: isAllowed,

  show: async ({ id, title, body, eventId, quiet = false }) => {
    const inPage = () => toast(body, 'good', id);
    if (!isAllowed()) return inPage();
    const options = { body, tag: id, renotify: !quiet, silent: quiet, data: { eventId } };
    return worker()
      .then((registration) => registration.showNotification(title, options))
      .catch(inPage);
  },

  clear: async () => {
    hideToasts();
    if (!isAllowed()) return;
    (await (await worker()).getNotifications()).forEach((shown) => shown.close());
  },

  onPress: (listener) => {
    const onMessage = ({ data }) => data?.tappedEventId && listener(data.tappedEventId);
    navigator.serviceWorker?.addEventListener('message', onMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', onMessage);
  },
};
