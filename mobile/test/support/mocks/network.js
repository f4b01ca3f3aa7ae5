// NetInfo's own JavaScript runs in the tests. This is its native side, and the network it reports on.
import { DeviceEventEmitter } from 'react-native';

export const network = { isUp: true, sockets: new Set() };

const nativeState = () =>
  network.isUp
    ? { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } }
    : { type: 'none', isConnected: false, details: null };

export const RNCNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => nativeState(),
};

export const reportNetwork = () =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState());

/** Only the app's client passes a `Request`, so a test can still call the server itself. */
export const throughNetwork = (fetch) => (input, options) =>
  network.isUp || !(input instanceof Request)
    ? fetch(input, options)
    : Promise.reject(new TypeError('Network request failed'));
