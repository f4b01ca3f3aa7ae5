import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { network, reportNetwork } from './mocks/network';

const appStateListeners = new Set();

export const setDisplay = (width, height) => {
  const display = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: display, screen: display });
};

export const resetPhone = () => {
  setDisplay(390, 844);
  network.isUp = true;
  reportNetwork();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
};

/** Turns the phone's network on or off. With `reported: false`, the phone misses the change. */
export const setConnected = (connected, { reported = true } = {}) =>
  act(async () => {
    network.isUp = connected;
    if (reported) reportNetwork();
    if (!connected) network.sockets.forEach((socket) => socket.terminate());
  });

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });
