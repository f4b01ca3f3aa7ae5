import { sharedValue } from '../utils/sharedValue';

const installed = sharedValue(matchMedia('(display-mode: standalone)').matches);
addEventListener('appinstalled', () => installed.set(true));

// Chrome and its kin let a page ask, once for each offer. Safari has only its own menu.
const offer = sharedValue(null);
addEventListener('beforeinstallprompt', (event) =>
  offer.set(() => {
    offer.set(null);
    return event.prompt();
  }),
);

export const homeScreen = {
  useCanInstall: () => !installed.use(),
  /** A function that opens the browser's own question, or null. */
  useInstall: offer.use,
  isAndroid: navigator.userAgent.includes('Android'),
  startsOffline: isSecureContext,
};
