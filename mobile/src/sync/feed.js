import { remember } from '@event-sales/core/sequence';
import { socketRules } from '@event-sales/core/socket';

const AFTER_ONE_MS = 100;
const AFTER_SEVERAL_MS = 200;
const WHILE_SCROLLING_MS = 2000;
// Scroll events that come closer together than this are one movement.
const STILL_AFTER_MS = 400;

const isChange = ({ type }) => type === 'sale' || type === 'reversal';

const byEvent = (messages) => {
  const groups = new Map();
  for (const message of messages) {
    if (!groups.has(message.eventId)) groups.set(message.eventId, []);
    groups.get(message.eventId).push(message);
  }
  return groups;
};

/**
 * Shares one connection among everything that follows events. Messages are handed out at once
 * after a quiet spell, and otherwise together, up to five times a second.
 */
export const createFeed = () => {
  const followers = new Set();
  const arrivalListeners = new Set();
  /** Each event asked for on this connection → the `seq` of its last change. */
  const lastSeqs = new Map();
  const refused = new Set();
  const interruptedAt = new Map();
  /** Event id → the timer of a `resync` that waits for this phone's turn. */
  const turns = new Map();
  /** Event id → over how long its followers should spread their fetches. */
  const spreads = new Map();
  // One backlog for all events, so that its size does not grow with their number.
  let backlog = [];
  let backlogs = new Map();
  let send = null;
  let onBacklog;
  let waiting = [];
  let pause = null;
  let holds = 0;
  let scrolledAt = -Infinity;
  let deliveredAt = -Infinity;

  const setBacklog = (changes) => {
    backlog = changes;
    backlogs = byEvent(changes);
  };

  const interrupt = (eventId) => {
    interruptedAt.set(eventId, Date.now());
    if (backlogs.has(eventId)) setBacklog(backlog.filter((change) => change.eventId !== eventId));
  };

  // Past the server's limit, the rows of a long list give way to an open dashboard.
  const wantedEvents = () => {
    const smallestFirst = [...followers].sort((a, b) => a.eventIds.size - b.eventIds.size);
    const all = new Set(smallestFirst.flatMap(({ eventIds }) => [...eventIds]));
    return new Set([...all].slice(0, socketRules.follows));
  };

  const syncFollows = () => {
    if (!send) return;
    const wanted = wantedEvents();
    for (const eventId of lastSeqs.keys()) {
      if (wanted.has(eventId)) continue;
      lastSeqs.delete(eventId);
      refused.delete(eventId);
      interrupt(eventId);
      send({ type: 'unfollow', eventId });
    }
    for (const eventId of wanted) {
      if (lastSeqs.has(eventId)) continue;
      lastSeqs.set(eventId, 0);
      send({ type: 'follow', eventId });
    }
  };

  const forgetFollows = () => {
    setBacklog([]);
    [...lastSeqs.keys()].forEach(interrupt);
    lastSeqs.clear();
    turns.forEach((timer) => clearTimeout(timer));
    turns.clear();
    spreads.clear();
    refused.clear();
  };

  const addToBacklog = (batch) => {
    let changes = [];
    const flush = () => {
      if (changes.length === 0) return;
      setBacklog(remember(backlog, changes));
      changes = [];
      onBacklog?.();
    };
    for (const message of batch) {
      if (isChange(message)) {
        changes.push(message);
      } else {
        flush();
        interrupt(message.eventId);
      }
    }
    flush();
  };

  const endPause = () => {
    pause = null;
    deliver();
  };

  const waitsForRest = (now) =>
    waiting.length > 1 &&
    now - scrolledAt < STILL_AFTER_MS &&
    now - deliveredAt < WHILE_SCROLLING_MS;

  function deliver() {
    if (pause || holds > 0 || waiting.length === 0) return;
    pause = setTimeout(endPause, waiting.length === 1 ? AFTER_ONE_MS : AFTER_SEVERAL_MS);
    if (waitsForRest(performance.now())) return;
    deliveredAt = performance.now();
    const batch = waiting;
    waiting = [];
    addToBacklog(batch);
    // A batch longer than the backlog can push all of a quiet event's changes out of it.
    const isStale = (message) => !isChange(message) || !backlogs.has(message.eventId);
    for (const { eventIds, listener } of [...followers]) {
      const messages = batch.filter(({ eventId }) => eventIds.has(eventId));
      if (messages.length === 0) continue;
      const staleIds = [...new Set(messages.filter(isStale).map(({ eventId }) => eventId))];
      listener({ changes: messages.filter(isChange), staleIds });
    }
  }

  /** Leaves out a repeat, and a message whose event is no longer followed. */
  const take = (message) => {
    const { type, eventId, seq } = message;
    if (!lastSeqs.has(eventId) || (isChange(message) && seq <= lastSeqs.get(eventId))) return;
    lastSeqs.set(eventId, isChange(message) ? seq : 0);
    if (type === 'error') refused.add(eventId);
    waiting.push(message);
    deliver();
  };

  return {
    /** An event's latest changes, as far as they have been handed out. */
    backlogOf: (eventId) => backlogs.get(eventId) ?? [],

    /** Whether an event's backlog was emptied after `time`. */
    interruptedSince: (eventId, time) => interruptedAt.get(eventId) > time,

    /** Calls `listener({ changes, staleIds })`; stale events must be fetched. Returns how to stop. */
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

    /** Calls `listener(eventId)` when a followed event's arrivals change. Returns how to stop. */
    onArrivals: (listener) => {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },

    /** Takes a message. A `resync` for a large audience takes effect at a random moment of its spread. */
    receive: (message) => {
      const { type, eventId, spreadMs } = message;
      // An arrival changes no sales figure, so it outdates nothing else.
      if (type === 'arrivals') return arrivalListeners.forEach((listener) => listener(eventId));
      if (!isChange(message)) spreads.set(eventId, spreadMs ?? 0);
      if (type !== 'resync' || !spreadMs) return take(message);
      const takeTurn = () => {
        turns.delete(eventId);
        take(message);
      };
      if (!turns.has(eventId)) turns.set(eventId, setTimeout(takeTurn, Math.random() * spreadMs));
    },

    /** A random wait that keeps apart the many followers of any of these events. With few, it is 0. */
    drawTurn: (eventIds) =>
      Math.random() * Math.max(0, ...eventIds.map((id) => spreads.get(id) ?? 0)),

    awaitsTurn: (eventId) => turns.has(eventId),

    /** Keeps the next batch back while a screen draws the last. Returns how to let go. */
    hold: () => {
      holds += 1;
      return () => {
        holds -= 1;
        // In a task of its own, not on top of the drawing.
        if (waiting.length > 0) pause ??= setTimeout(endPause);
      };
    },

    noteScroll: () => {
      scrolledAt = performance.now();
    },

    /** After a change of rights, an event that was refused may be open again. */
    retryRefused: () => {
      refused.forEach((eventId) => lastSeqs.delete(eventId));
      refused.clear();
      syncFollows();
    },

    /** Starts afresh on a new connection. `onGrowth` is called when the backlog grows, before any follower. */
    attach: (sendMessage, onGrowth) => {
      onBacklog = onGrowth;
      send = sendMessage;
      forgetFollows();
      syncFollows();
    },

    detach: () => {
      send = null;
      forgetFollows();
      waiting = [];
      clearTimeout(pause);
      pause = null;
    },
  };
};

export const feed = createFeed();

/** Props for whatever scrolls. Moving figures cannot be read, so a rush then waits up to 2 s. */
export const scrollPacing = { onScroll: feed.noteScroll, scrollEventThrottle: 200 };
