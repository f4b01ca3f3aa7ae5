import { catchUp } from '@event-sales/core/sequence';

import { repliesMerged } from './cache';
import { feed } from './feed';
import { figuresIn, selectLiveEntries, sourceNamed } from './sources';

const merged = ({ shape, merge }, reply) =>
  shape(reply, (figures) => catchUp(figures, feed.backlogOf(figures.id), merge).figures);

/** Merges the latest sales into every cached reply, shown or not, so that they agree offline too. */
export const mergeBacklog = () => (dispatch, getState) => {
  const replies = {};
  for (const { source, cacheKey, data } of selectLiveEntries(getState())) {
    const next = merged(source, data);
    if (next !== data) replies[cacheKey] = next;
  }
  if (Object.keys(replies).length > 0) dispatch(repliesMerged(replies));
};

/** Whether merging stopped short of the latest change, because one before it is missing. */
export const hasGap = ({ id, seq }) => seq < feed.backlogOf(id).at(-1)?.seq;

/** A reply asked for at `askedAt`, brought up to date so that it steps no `cached` figure back. */
export const caughtUp = (source, reply, cached, askedAt) => {
  const shownById = new Map(figuresIn(source, cached).map((shown) => [shown.id, shown]));
  return source.shape(merged(source, reply), (read) => {
    const shown = shownById.get(read.id);
    const overtaken = shown?.seq > read.seq && shown.ownSales === read.ownSales;
    // The changes it lacks are gone, and another fetch follows. Otherwise a lower `seq` is true,
    // as after a restore from a backup.
    return overtaken && feed.interruptedSince(read.id, askedAt) ? shown : read;
  });
};

/**
 * Middleware that catches each reply up as it enters the cache. Any earlier would not do: a list's
 * pages are read one by one and stored together.
 */
export const catchUpReplies = (store) => (next) => (action) => {
  const source = sourceNamed(action.meta?.arg?.endpointName);
  if (!source?.endpoint.matchFulfilled(action)) return next(action);
  const selectEntry = source.endpoint.select(action.meta.arg.originalArgs);
  const { data, startedTimeStamp } = selectEntry(store.getState());
  return next({ ...action, payload: caughtUp(source, action.payload, data, startedTimeStamp) });
};
