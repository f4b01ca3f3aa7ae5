import { catchUpLiveReplies } from './liveQuery';
import live from './liveSlice';
import LiveSocket from './LiveSocket';

export { SetShownQueries, useFreshness, usePolling } from './freshness';
export { useLiveChanges, useLiveStatus, useOffline } from './hooks';
export { useLiveDashboard } from './liveDashboard';
export { liveList, liveQuery } from './liveQuery';
export { usePaced } from './usePaced';
export { watchConnection } from './watchConnection';
export { withLiveDashboard } from './withLiveDashboard';

export default {
  reducers: { live },
  middleware: [catchUpLiveReplies],
  keptEndpoints: ['liveDashboard', 'liveChannel'],
  whileSignedIn: [LiveSocket],
};
