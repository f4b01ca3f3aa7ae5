import { AccessibilityInfo } from 'react-native';

import { sharedValue } from '../utils/sharedValue';

/** The open question. It stays, with its `answer`, until its window has gone. */
export const dialog = sharedValue(null);

export const answerDialog = (answer) => dialog.get() && dialog.set({ answer, ...dialog.get() });

export const settleDialog = () => {
  const { resolve, answer = false } = dialog.get() ?? {};
  dialog.set(null);
  resolve?.(answer);
};

/** Asks a question in a dialog, and resolves to whether it was confirmed. */
export const confirm = (question) =>
  new Promise((resolve) => {
    settleDialog();
    dialog.set({ question, resolve });
  });

export const toasts = sharedValue([]);

const without = (id) => toasts.get().filter((shown) => shown.id !== id);

/** A toast takes the place of an earlier one with its `id`, and shows beside any other. */
export const toast = (message, tone = 'good', id = 'outcome') => {
  AccessibilityInfo.announceForAccessibility(message);
  toasts.set([...without(id), { id, message, tone }]);
};

export const hideToast = (id) => toasts.set(without(id));

export const hideToasts = () => toasts.set([]);
