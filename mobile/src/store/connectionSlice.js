import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const initialState = {
  /** When the device said that it has no network, unless the server has answered since. */
  networkLostAt: null,
  reachable: true,
  /** What `releaseFit` made of the latest reply. */
  releaseFit: 'same',
  /** Since when the socket has been ready, and whether it is failing. */
  connectedAt: null,
  liveDown: false,
  /** Over how long the server wants its phones to spread what they would all do at once. */
  spreadMs: 0,
  /** Event id → when its figures were put in line to be fetched again. */
  outdatedAt: {},
  syncedAt: null,
};

const timed = (reducer) => ({
  prepare: (payload) => ({ payload, meta: { at: Date.now() } }),
  reducer,
});

const isRead = (action) => isFulfilled(action) && action.meta.arg?.type === 'query';

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: timed((state, { payload: hasNetwork, meta }) => {
      state.networkLostAt = hasNetwork ? null : meta.at;
    }),
    serverUnreachable: (state) => {
      state.reachable = false;
    },
    serverAnswered: (state, { payload: { askedAt, releaseFit } }) => {
      Object.assign(state, { reachable: true, releaseFit });
      if (askedAt > state.networkLostAt) state.networkLostAt = null;
    },
    socketReady: timed((state, { meta }) => {
      Object.assign(state, {
        reachable: true,
        connectedAt: meta.at,
        liveDown: false,
        outdatedAt: {},
      });
    }),
    socketHeard: timed((state, { meta }) => {
      Object.assign(state, { reachable: true, syncedAt: meta.at });
    }),
    socketDown: (state) => {
      // A socket that never opens proves nothing: some networks block sockets alone.
      if (state.connectedAt) state.reachable = false;
      Object.assign(state, { connectedAt: null, liveDown: true });
    },
    socketClosed: (state) => {
      Object.assign(state, { connectedAt: null, liveDown: false, spreadMs: 0 });
    },
    spreadChanged: (state, { payload }) => {
      state.spreadMs = payload;
    },
    eventOutdated: timed((state, { payload: eventId, meta }) => {
      state.outdatedAt[eventId] = meta.at;
    }),
    syncForgotten: (state) => {
      Object.assign(state, { reachable: true, liveDown: false, syncedAt: null });
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isRead, (state, { meta }) => {
      state.syncedAt = meta.fulfilledTimeStamp;
    }),
});

export const {
  eventOutdated,
  networkChanged,
  serverAnswered,
  serverUnreachable,
  socketClosed,
  socketDown,
  socketHeard,
  socketReady,
  spreadChanged,
  syncForgotten,
} = connectionSlice.actions;

/** The one meaning of "offline", for the banner and the buttons alike. Any reply ends it. */
export const selectOffline = ({ connection }) =>
  connection.networkLostAt !== null || !connection.reachable;

export default connectionSlice.reducer;
