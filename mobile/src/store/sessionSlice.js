import { createAction, createSlice } from '@reduxjs/toolkit';

import { profileApi } from '../api/profileApi';
import { device } from '../services/device';

/** Returns every feature's slice to its initial state. */
export const cacheWiped = createAction('session/cacheWiped');

const queueSignOut = ({ owner: { serverUrl, signOutKey }, signOutsToReport }) =>
  signOutsToReport.push({ serverUrl, signOutKey });

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    server: null,
    signedIn: false,
    // Whose data the phone holds: { serverUrl, userId, email, signOutKey }. It outlives an expiry.
    owner: null,
    // Sessions that their server has yet to be told are over: { serverUrl, signOutKey }.
    signOutsToReport: [],
    // What Sign in opens with: { message?, tone?, email? }.
    notice: null,
  },
  reducers: {
    serverChosen: (state, { payload }) => {
      state.server = payload;
    },
    sessionStarted: (state, { payload: owner }) => {
      if (state.signedIn) queueSignOut(state);
      Object.assign(state, { server: owner.serverUrl, signedIn: true, owner, notice: null });
    },
    sessionEnded: (state, { payload: notice = null }) => {
      Object.assign(state, { signedIn: false, notice });
    },
    signedOut: (state) => {
      if (state.signedIn) queueSignOut(state);
      Object.assign(state, { signedIn: false, notice: null });
    },
    signOutReported: (state, { payload: key }) => {
      state.signOutsToReport = state.signOutsToReport.filter(
        ({ signOutKey }) => signOutKey !== key,
      );
    },
    noticeChanged: (state, { payload }) => {
      state.notice = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheWiped, (state) => {
        state.owner = null;
      })
      .addMatcher(profileApi.endpoints.profile.matchFulfilled, (state, { payload }) => {
        const { email, signOutKey } = payload;
        if (state.owner) Object.assign(state.owner, { email, signOutKey });
      }),
});

export const {
  noticeChanged,
  serverChosen,
  sessionEnded,
  sessionStarted,
  signedOut,
  signOutReported,
} = sessionSlice.actions;

export const selectSignedIn = (state) => state.session.signedIn;

export const selectKnownEmail = ({ session }) => session.notice?.email ?? session.owner?.email;

export const selectServerUrl = (state) =>
  (device.choosesServer && state.session.server) || device.defaultServer;

export default sessionSlice.reducer;
