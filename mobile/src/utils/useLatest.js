import { useCallback, useInsertionEffect, useRef } from 'react';

/**
 * A function that keeps its identity and calls the newest `callback`. React 19.2's own
 * `useEffectEvent` stays at the first render's inside a `memo` component.
 */
export const useLatest = (callback) => {
  const latest = useRef(callback);
  useInsertionEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
};
