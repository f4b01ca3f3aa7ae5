import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer } from 'redux-persist';

/** Keeps a slice in the phone's storage. What any earlier release stored under `key` must open. */
export const stored = (key, reducer, options) =>
  persistReducer(
    { key, storage: AsyncStorage, version: 1, throttle: 1000, timeout: 0, ...options },
    reducer,
  );
