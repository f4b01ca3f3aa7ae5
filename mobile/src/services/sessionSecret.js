import * as Keychain from 'react-native-keychain';

const ENTRY = { service: 'app.eventsales.session' };

/** Where the refresh token lives. `read` gives the body that proves the session, or null. */
export const sessionSecret = {
  headers: {},
  read: async () => {
    const entry = await Keychain.getGenericPassword(ENTRY);
    return entry ? { refreshToken: entry.password } : null;
  },
  save: (refreshToken) =>
    Keychain.setGenericPassword('session', refreshToken, {
      ...ENTRY,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => Keychain.resetGenericPassword(ENTRY),
};
