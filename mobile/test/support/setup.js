import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { files } from './mocks/fs';
import { entries } from './mocks/keychain';
import { RNCNetInfo, throughNetwork } from './mocks/network';
import { SalesWidget } from './mocks/salesWidget';
import { PhoneWebSocket } from './mocks/webSocket';
import { resetPhone } from './phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('@react-native-documents/picker', () => require('./mocks/documentPicker'));
jest.mock('react-native-keychain', () => require('./mocks/keychain'));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo', () => require('./mocks/codeScanner'));
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  }),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./mocks/Modal'));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => {
    require('./mocks/Modal').assertCanPresent();
    return { success: true };
  }),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(
    async () =>
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  ),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  openPicker: jest.fn(),
  clean: jest.fn(async () => {}),
}));

NativeModules.SalesWidget = SalesWidget;
NativeModules.RNCNetInfo = RNCNetInfo;
global.fetch = throughNetwork(global.fetch);
global.WebSocket = PhoneWebSocket;

// The query cache keeps a one-minute timer for each reply, which would outlive the test's file.
const timers = [];
const { setTimeout: startTimer } = global;
global.setTimeout = (...details) => timers[timers.push(startTimer(...details)) - 1];
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  entries.clear();
  files.clear();
  resetPhone();
  await AsyncStorage.clear();
});
