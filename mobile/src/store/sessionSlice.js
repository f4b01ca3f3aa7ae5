import { createAction, createSlice } from '@reduxjs/toolkit';

import { profileApi } from '../api/profileApi';
import { device } from '../services/device';

/** Returns every feature's slice to its initial state. */
export const cacheWiped = createAction('session/cacheWiped');

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    server: null,
    signedIn: false,
    // Whose data the phone holds: { serverUrl, userId, email }. It outlives an expiry.
    owner: null,
    signOutUnreported: false,
    // What Sign in opens with: { message, tone?, email? }.
    notice: null,
  },
  reducers: {
    serverChosen: (state, { payload }) => {
      state.server = payload;
    },
    sessionStarted: (state, { payload: owner }) => {
      Object.assign(state, { server: owner.serverUrl, signedIn: true, owner });
      Object.assign(state, { notice: null, signOutUnreported: false });
    },
    sessionEnded: (state, { payload: notice = null }) => {
      Object.assign(state, { signedIn: false, notice });
    },
    signedOut: (state) => {
      Object.assign(state, { signedIn: false, signOutUnreported: true });
    },
    signOutReported: (state) => {
      state.signOutUnreported = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheWiped, (state) => {
        state.owner = null;
      })
      .addMatcher(profileApi.endpoints.profile.matchFulfilled, (state, { payload }) => {
        if (state.owner) state.owner.email = payload.email;
      }),
});

export const { serverChosen, sessionEnded, sessionStarted, signedOut, signOutReported } =
  sessionSlice.actions;

export const selectSignedIn = (state) => state.session.signedIn;

export const selectServerUrl = (state) =>
  (device.choosesServer && state.session.server) || device.defaultServer;

export default sessionSlice.reducer;
