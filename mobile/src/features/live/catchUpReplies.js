import { catchUp } from '@event-sales/core/sequence';

import { feed } from './feed';

/**
 * Middleware that brings a reply up to date as it enters the cache, so that figures never step
 * back in a rush. Any earlier would not do: a list's pages are read one by one and stored together.
 */
export const catchUpReplies =
  ({ endpoint, merge, mapFigures }) =>
  ({ getState }) =>
  (next) =>
  (action) => {
    if (!endpoint.matchFulfilled(action)) return next(action);
    const { data, startedTimeStamp } = endpoint.select(action.meta.arg.originalArgs)(getState());
    const cached = new Map();
    if (data) mapFigures(data, (figures) => cached.set(figures.id, figures));

    const payload = mapFigures(action.payload, (reply) => {
      const { figures } = catchUp(reply, feed.backlogOf(reply.id), merge);
      const shown = cached.get(reply.id);
      const overtaken = shown?.ownSales === reply.ownSales && shown.seq > figures.seq;
      // The changes it lacks are gone, and another fetch follows. Otherwise a lower `seq` is true,
      // as after a restore from a backup.
      return overtaken && feed.interruptedSince(reply.id, startedTimeStamp) ? shown : figures;
    });
    return next({ ...action, payload });
  };
