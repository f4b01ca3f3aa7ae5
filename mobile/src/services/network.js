import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo tests the connection by calling a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with whether the device has a network. Returns how to stop. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
