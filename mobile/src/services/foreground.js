import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// iOS is "inactive" under a permission prompt or the control centre, while still on screen.
export const isForeground = () => AppState.currentState !== 'background';

/** Calls back with true or false when the app comes or goes. Returns how to stop. */
export const watchForeground = (listener) => {
  let last = isForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isForeground() === last) return;
    last = !last;
    listener(last);
  });
  return () => subscription.remove();
};

export const useForeground = () => useSyncExternalStore(watchForeground, isForeground);
