import { serverNow } from '@event-sales/core/pace';
import { MINUTE } from '@event-sales/core/time';
import { nanoid } from '@reduxjs/toolkit';

export const HISTORY_AFTER_MS = 15 * MINUTE;

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<string>} register Starts delivery, and gives this phone's token.
 * @property {(handler: (message: {event: object, sale: object}) => void) => () => void} onMessage
 *   Gives how to stop listening.
 * @property {() => Promise<void>} unregister Ends delivery.
 */

/** The PushGateway with no vendor: `deliver` takes the socket's messages for one dashboard. */
export const createLocalPushGateway = () => {
  const handlers = new Set();
  let token = null;
  return {
    register: async () => (token ??= `local-${nanoid()}`),
    unregister: async () => {
      token = null;
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliver: (changes, event) => {
      if (!token) return;
      const oldest = serverNow(event) - HISTORY_AFTER_MS;
      changes
        .filter(({ type, eventId }) => type === 'sale' && eventId === event.id)
        .filter(({ createdAt }) => Date.parse(createdAt) >= oldest)
        .forEach((sale) => handlers.forEach((handler) => handler({ event, sale })));
    },
  };
};
