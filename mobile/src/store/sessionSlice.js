import { createAction, createSlice } from '@reduxjs/toolkit';

import { device } from '../services/device';

/** Returns every feature's slice to its initial state. */
export const cacheWiped = createAction('session/cacheWiped');

const sessionSlice = createSlice({
  name: 'session',
  // `owner` is whose data the phone holds: { serverUrl, userId, email }. It outlives an expiry.
  initialState: { server: null, signedIn: false, owner: null, notice: null },
  reducers: {
    serverChosen: (state, { payload }) => {
      state.server = payload;
    },
    sessionStarted: (state, { payload: owner }) => {
      Object.assign(state, { server: owner.serverUrl, signedIn: true, owner, notice: null });
    },
    sessionEnded: (state, { payload: notice = null }) => {
      Object.assign(state, { signedIn: false, notice });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheWiped, (state) => {
        state.owner = null;
      })
      .addMatcher(
        ({ type, meta }) =>
          type === 'api/executeQuery/fulfilled' && meta.arg.endpointName === 'profile',
        (state, { payload }) => {
          if (state.owner) state.owner.email = payload.email;
        },
      ),
});

export const { serverChosen, sessionEnded, sessionStarted } = sessionSlice.actions;

export const selectSignedIn = (state) => state.session.signedIn;

export const selectServerUrl = (state) =>
  (device.choosesServer && state.session.server) || device.defaultServer;

export default sessionSlice.reducer;
