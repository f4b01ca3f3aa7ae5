import { useSyncExternalStore } from 'react';

/** State outside any component, for what the store cannot hold: elements and callbacks. */
export const sharedValue = (value) => {
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const useValue = (select = (whole) => whole) =>
    useSyncExternalStore(subscribe, () => select(value));
  return {
    use: useValue,
    get: () => value,
    set: (next) => {
      value = next;
      listeners.forEach((listener) => listener());
    },
  };
};
