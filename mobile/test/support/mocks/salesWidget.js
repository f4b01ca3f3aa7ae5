import { Platform } from 'react-native';

import { files } from './fs';
import { entries } from './keychain';

const APP_GROUP = 'group.app.eventsales';
const FOLDER = Platform.OS === 'ios' ? `/groups/${APP_GROUP}/widget` : '/documents/widget';
const SERVICE = 'sales-widget';

/** The native half of the widget's bridge. Android's keystore is kept with the keychain's entries. */
export const SalesWidget = {
  ...Platform.select({
    ios: { appGroup: async () => APP_GROUP },
    android: {
      hasAccess: async () => entries.has(SERVICE),
      saveAccess: async (username, password) => {
        entries.set(SERVICE, { username, password });
      },
    },
  }),
  publish: jest.fn(async () => {
    files.set(`${FOLDER}/snapshot.json`, files.get(`${FOLDER}/draft.json`));
    files.delete(`${FOLDER}/draft.json`);
  }),
  clear: jest.fn(async () => {
    entries.delete(SERVICE);
    files.delete(`${FOLDER}/snapshot.json`);
  }),
};

/** What the native widget would find. */
export const onWidget = () => {
  const entry = entries.get(SERVICE);
  const canRead = entry && (Platform.OS === 'android' || entry.accessGroup === APP_GROUP);
  return {
    snapshot: JSON.parse(files.get(`${FOLDER}/snapshot.json`) ?? null),
    access: canRead ? { server: entry.username, token: entry.password } : null,
  };
};

export const EMPTY_WIDGET = { snapshot: null, access: null };
