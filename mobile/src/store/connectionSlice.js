import { createSlice } from '@reduxjs/toolkit';

import { serverAnswered, serverUnreachable, synced } from '../api/reachability';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, reachable: true, liveDown: false, syncedAt: null },
  reducers: {
    networkChanged: (state, { payload }) => {
      state.hasNetwork = payload;
    },
    liveDownChanged: (state, { payload }) => {
      state.liveDown = payload;
    },
    syncForgotten: (state) => {
      Object.assign(state, { reachable: true, liveDown: false, syncedAt: null });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverUnreachable, (state) => {
        state.reachable = false;
      })
      .addCase(serverAnswered, (state) => {
        state.reachable = true;
      })
      .addCase(synced, (state, { payload }) => {
        Object.assign(state, { reachable: true, syncedAt: payload });
      }),
});

export const { liveDownChanged, networkChanged, syncForgotten } = connectionSlice.actions;

/** Calls cannot get through, so nothing can be saved. */
export const selectOffline = ({ connection }) => !connection.hasNetwork || !connection.reachable;

/** What is on screen may be out of date: the app is offline, or only its socket is down. */
export const selectStale = (state) => selectOffline(state) || state.connection.liveDown;

export default connectionSlice.reducer;
