import { remember } from '@event-sales/core/sequence';

const BATCH_MS = 100;

const isChange = ({ type }) => type === 'sale' || type === 'reversal';

/**
 * Shares one connection among everything that follows events. Messages are handed out at once
 * after a quiet spell, and otherwise together, ten times a second.
 */
export const createFeed = () => {
  const followers = new Set();
  /** Each event asked for on this connection → its latest changes. */
  const backlogs = new Map();
  const refused = new Set();
  let send = null;
  let waiting = [];
  let pause = null;

  const syncFollows = () => {
    if (!send) return;
    const wanted = new Set([...followers].flatMap(({ eventIds }) => [...eventIds]));
    for (const eventId of backlogs.keys()) {
      if (wanted.has(eventId)) continue;
      backlogs.delete(eventId);
      refused.delete(eventId);
      send({ type: 'unfollow', eventId });
    }
    for (const eventId of wanted) {
      if (backlogs.has(eventId)) continue;
      backlogs.set(eventId, []);
      send({ type: 'follow', eventId });
    }
  };

  /** Adds a message to its event's backlog. False for a repeat, or an event no longer followed. */
  const record = (message) => {
    const backlog = backlogs.get(message.eventId);
    if (!backlog || (isChange(message) && message.seq <= backlog.at(-1)?.seq)) return false;
    if (message.type === 'error') refused.add(message.eventId);
    backlogs.set(message.eventId, isChange(message) ? remember(backlog, [message]) : []);
    return true;
  };

  const deliver = () => {
    const batch = waiting;
    waiting = [];
    pause = batch.length > 0 ? setTimeout(deliver, BATCH_MS) : null;
    for (const { eventIds, listener } of [...followers]) {
      const messages = batch.filter(({ eventId }) => eventIds.has(eventId));
      const changes = messages.filter(isChange);
      if (messages.length > 0) listener({ changes, stale: changes.length < messages.length });
    }
  };

  return {
    backlogOf: (eventId) => backlogs.get(eventId) ?? [],

    /** Calls `listener({ changes, stale })`; stale figures must be fetched. Returns how to stop. */
    follow: (eventIds, listener) => {
      const follower = { eventIds: new Set(eventIds), listener };
      followers.add(follower);
      syncFollows();
      return () => {
        followers.delete(follower);
        // Deferred, so that a list that changed keeps following the rows it still has.
        Promise.resolve().then(syncFollows);
      };
    },

    receive: (message) => {
      if (!record(message)) return;
      waiting.push(message);
      if (!pause) deliver();
    },

    /** After a change of rights, an event that was refused may be open again. */
    retryRefused: () => {
      refused.forEach((eventId) => backlogs.delete(eventId));
      refused.clear();
      syncFollows();
    },

    /** Starts afresh on a new connection. */
    attach: (sendMessage) => {
      send = sendMessage;
      backlogs.clear();
      refused.clear();
      syncFollows();
    },

    detach: () => {
      send = null;
      backlogs.clear();
      waiting = [];
      clearTimeout(pause);
      pause = null;
    },
  };
};

export const feed = createFeed();
