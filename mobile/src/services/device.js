import { Platform } from 'react-native';

const DEVELOPMENT_SERVER = Platform.select({
  ios: 'http://localhost:4000',
  android: 'http://10.0.2.2:4000',
});

export const device = {
  noun: 'phone',
  name: Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : Platform.constants.Model,
  defaultServer: __DEV__ ? DEVELOPMENT_SERVER : null,
  choosesServer: true,
  openPhoneApp: null,
};
