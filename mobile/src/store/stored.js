import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer, purgeStoredState } from 'redux-persist';

const slices = new Set();
let isStopped = false;

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: async (key, value) => {
    if (!isStopped) await AsyncStorage.setItem(key, value);
  },
};

/** For a browser tab whose state no longer belongs to whoever is signed in. */
export const stopStoring = () => {
  isStopped = true;
};

export const eraseStored = () => slices.forEach((key) => purgeStoredState({ key, storage }));

/** Keeps a slice in the phone's storage. What any earlier release stored under `key` must open. */
export const stored = (key, reducer, options) => {
  slices.add(key);
  return persistReducer(
    { key, storage, version: 1, throttle: 1000, timeout: 0, ...options },
    reducer,
  );
};
