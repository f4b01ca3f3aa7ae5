import {
  DocumentDirectoryPath,
  mkdir,
  pathForGroup,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { NativeModules, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

const { SalesWidget } = NativeModules;

// An App Group is also a keychain group, and the only one that the widget can read.
const keychainEntry = async () => ({
  service: 'sales-widget',
  accessGroup: await SalesWidget.appGroup(),
});

const shared = Platform.select({
  ios: {
    root: async () => pathForGroup(await SalesWidget.appGroup()),
    hasAccess: async () => Keychain.hasGenericPassword(await keychainEntry()),
    saveAccess: async (server, token) =>
      Keychain.setGenericPassword(server, token, {
        ...(await keychainEntry()),
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
  },
  android: {
    root: async () => DocumentDirectoryPath,
    hasAccess: () => SalesWidget.hasAccess(),
    saveAccess: (server, token) => SalesWidget.saveAccess(server, token),
  },
});

const folder = async () => `${await shared.root()}/widget`;

/** The phone's home-screen widget. */
export const widget = {
  isOffered: true,

  /** False once the widget has cleared itself because its token was refused. */
  hasAccess: shared.hasAccess,

  saveAccess: shared.saveAccess,

  readSnapshot: async () =>
    readFile(`${await folder()}/snapshot.json`).then(JSON.parse, () => null),

  /**
   * Shows the snapshot, and has the widget ask the server. On iOS react-native-fs cannot move a
   * file over another, so the native half swaps the finished draft in.
   */
  publish: async (snapshot) => {
    const path = await folder();
    await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(`${path}/draft.json`, JSON.stringify(snapshot));
    await SalesWidget.publish();
  },

  /** Removes the token and every figure. */
  clear: () => SalesWidget.clear(),
};
