import { catchUp } from '@event-sales/core/sequence';

import { feed } from './feed';

/** A reply asked for at `askedAt`, brought up to date so that it steps no `cached` figure back. */
export const caughtUp = ({ merge, mapFigures }, reply, cached, askedAt) => {
  const shownById = new Map();
  if (cached) mapFigures(cached, (figures) => shownById.set(figures.id, figures));

  return mapFigures(reply, (read) => {
    const { figures } = catchUp(read, feed.backlogOf(read.id), merge);
    const shown = shownById.get(read.id);
    const overtaken = shown?.ownSales === read.ownSales && shown.seq > figures.seq;
    // The changes it lacks are gone, and another fetch follows. Otherwise a lower `seq` is true,
    // as after a restore from a backup.
    return overtaken && feed.interruptedSince(read.id, askedAt) ? shown : figures;
  });
};

/**
 * Middleware that catches each reply up as it enters the cache. Any earlier would not do: a list's
 * pages are read one by one and stored together.
 */
export const catchUpReplies = (source) => (store) => (next) => (action) => {
  const { matchFulfilled, select } = source.endpoint;
  if (!matchFulfilled(action)) return next(action);
  const { data, startedTimeStamp } = select(action.meta.arg.originalArgs)(store.getState());
  return next({ ...action, payload: caughtUp(source, action.payload, data, startedTimeStamp) });
};
