import live from './liveSlice';
import LiveSocket from './LiveSocket';

export default {
  reducers: { live },
  keptEndpoints: ['liveDashboard', 'liveChannel'],
  whileSignedIn: [LiveSocket],
};
