import { catchUpReplies } from './catchUpReplies';
import { CHANNEL, DASHBOARD } from './liveApi';
import live from './liveSlice';
import LiveSocket from './LiveSocket';

export default {
  reducers: { live },
  middleware: [DASHBOARD, CHANNEL].map(catchUpReplies),
  keptEndpoints: ['liveDashboard', 'liveChannel'],
  whileSignedIn: [LiveSocket],
};
