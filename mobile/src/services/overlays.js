import { useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let state = { hosts: [], dialog: null, toast: null };
const listeners = new Set();

const update = (change) => {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
};

const subscribe = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Asks a question in a dialog, and resolves to whether it was confirmed. */
export const confirm = (question) =>
  new Promise((resolve) => {
    state.dialog?.answer(false);
    const answer = (confirmed) => {
      update({ dialog: null });
      resolve(confirmed);
    };
    update({ dialog: { ...question, answer } });
  });

export const toast = (message, tone = 'good') => {
  AccessibilityInfo.announceForAccessibility(message);
  update({ toast: { message, tone } });
};

export const hideToast = () => update({ toast: null });

/** A sheet is a window of its own that covers the app, so only the newest host draws overlays. */
export const useOverlays = () => {
  const host = useId();
  useEffect(() => {
    update({ hosts: [...state.hosts, host] });
    return () => update({ hosts: state.hosts.filter((other) => other !== host) });
  }, [host]);
  const current = useSyncExternalStore(subscribe, () => state);
  return current.hosts.at(-1) === host ? current : {};
};
