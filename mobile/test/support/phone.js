import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const networkListeners = new Set();
const appStateListeners = new Set();
let isConnected = true;

export const resetPhone = () => {
  isConnected = true;
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  });
};

/** What the phone reports about its network. Requests themselves are not blocked. */
export const setConnected = (connected) =>
  act(async () => {
    isConnected = connected;
    networkListeners.forEach((listener) => listener({ isConnected }));
  });

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });
