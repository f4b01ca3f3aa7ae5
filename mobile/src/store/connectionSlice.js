import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, reachable: true, liveDown: false, syncedAt: null },
  reducers: {
    networkChanged: (state, { payload }) => {
      state.hasNetwork = payload;
    },
    serverUnreachable: (state) => {
      state.reachable = false;
    },
    serverAnswered: (state) => {
      state.reachable = true;
    },
    liveDownChanged: (state, { payload }) => {
      state.liveDown = payload;
    },
    synced: {
      prepare: () => ({ payload: Date.now() }),
      reducer: (state, { payload }) => {
        state.reachable = true;
        state.syncedAt = payload;
      },
    },
    syncForgotten: (state) => {
      Object.assign(state, { reachable: true, liveDown: false, syncedAt: null });
    },
  },
});

export const {
  liveDownChanged,
  networkChanged,
  serverAnswered,
  serverUnreachable,
  syncForgotten,
  synced,
} = connectionSlice.actions;

/** Calls cannot get through, so nothing can be saved. */
export const selectOffline = ({ connection }) => !connection.hasNetwork || !connection.reachable;

/** What is on screen may be out of date: the app is offline, or only its socket is down. */
export const selectStale = (state) => selectOffline(state) || state.connection.liveDown;

export const useOffline = () => useSelector(selectOffline);

export default connectionSlice.reducer;
