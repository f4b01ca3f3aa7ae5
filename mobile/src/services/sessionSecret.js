import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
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
  /** The server takes the first half of the token's hash as a sign-out key too. */
  signOutKey: async () => {
    const { refreshToken } = await sessionSecret.read();
    const hash = bytesToHex(sha256(utf8ToBytes(refreshToken)));
    return hash.replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  },
  clear: () => Keychain.resetGenericPassword(ENTRY),
};
