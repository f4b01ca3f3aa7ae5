import { createCacheReducer } from './cache';
import LiveSocket from './LiveSocket';
import { catchUpReplies } from './merging';
import { confirmAfterLostRights } from './withdrawals';
import WriteRepeater from './writes/WriteRepeater';
import { createWritesReducer } from './writes/writesSlice';

/** Puts what keeps the features' replies current in front of them, in the shape of a feature. */
export const withSync = (features) => {
  const keptEndpoints = ['profile', 'liveDashboard'].concat(
    features.flatMap((feature) => feature.keptEndpoints ?? []),
  );
  const sync = {
    createReducers: () => ({
      api: createCacheReducer(keptEndpoints),
      writes: createWritesReducer(),
    }),
    middleware: [confirmAfterLostRights, catchUpReplies],
    whileSignedIn: [LiveSocket, WriteRepeater],
  };
  return [sync, ...features];
};
