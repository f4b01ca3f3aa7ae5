import { t } from '@event-sales/core/language';
import { HOUR } from '@event-sales/core/time';

import { api } from '../api/api';
import { isFinal, NO_ACCESS } from '../api/errors';
import { storeProfile } from '../api/profileApi';
import { device } from '../services/device';
import { removePickedPhotos } from '../services/pickedPhotos';
import { removeSharedFiles } from '../services/share';
import { syncForgotten } from './connectionSlice';
import {
  cacheWiped,
  selectServerUrl,
  selectSignedIn,
  sessionEnded,
  sessionStarted,
  signedOut,
  signOutReported,
} from './sessionSlice';

/** Gives `{ current(), renew(expired), subscribe(listener) }`, for sockets and images. */
export const getTokens = () => (_dispatch, _getState, extra) => extra.client.tokens;

const wipe = () => async (dispatch, _getState, extra) => {
  dispatch(api.util.resetApiState());
  dispatch(cacheWiped());
  dispatch(syncForgotten());
  // One part that cannot be cleared must not leave the others behind.
  const cleanUps = [removeSharedFiles, removePickedPhotos, extra.flush, ...extra.cleanUps];
  await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
};

/** Calls a route that needs no session, outside the cache: its reply may hold tokens. */
export const postAnonymously = (url, data, config) => (_dispatch, _getState, extra) =>
  extra.client.request({ method: 'POST', url, data, anonymous: true, ...config });

const triedAt = new WeakMap();

/** Tells each server of its sign-outs. Only it can end a session, so this is retried. */
export const reportSignOuts = () => (dispatch, getState) => {
  const { signedIn, signOutsToReport } = getState().session;
  // Once someone has signed in again, a browser's cookie is theirs and must not be sent along.
  const headers = signedIn ? { 'X-Session-Cookie': false } : {};
  const report = async ({ serverUrl: baseURL, signOutKey }) => {
    const sending = dispatch(postAnonymously('/auth/logout', { signOutKey }, { baseURL, headers }));
    // A refusal means that the session was over already.
    if (await sending.then(() => true, isFinal)) dispatch(signOutReported(signOutKey));
  };
  // A server that the phone no longer uses may be gone for good.
  const due = signOutsToReport.filter(
    (one) =>
      one.serverUrl === selectServerUrl(getState()) || Date.now() - (triedAt.get(one) ?? 0) > HOUR,
  );
  due.forEach((one) => triedAt.set(one, Date.now()));
  return Promise.all(due.map(report));
};

/**
 * Signs in through any route that gives tokens, and resolves to the profile. Another person's data
 * goes before anything shows.
 */
export const startSession = (url, body, serverUrl) => async (dispatch, getState, extra) => {
  const at = { baseURL: serverUrl, anonymous: true };
  const tokens = await dispatch(postAnonymously(url, { ...body, deviceName: device.name }, at));
  const profile = await extra.client.request({
    ...at,
    url: '/profile',
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  const { id: userId, email, signOutKey } = profile;
  const { owner } = getState().session;
  if (owner?.userId !== userId || owner.serverUrl !== serverUrl) {
    if (selectSignedIn(getState())) dispatch(signedOut());
    await dispatch(wipe());
  }
  await extra.client.tokens.start(tokens);
  dispatch(storeProfile(profile));
  dispatch(sessionStarted({ serverUrl, userId, email, signOutKey }));
  dispatch(reportSignOuts());
  await extra.flush();
  return profile;
};

export const signOut = () => async (dispatch, _getState, extra) => {
  dispatch(signedOut());
  // Not awaited: signing out works offline.
  dispatch(reportSignOuts());
  await Promise.all([extra.client.tokens.end(), dispatch(wipe())]);
};

/** The server refused the session. An expiry keeps the cache for the same person's return. */
export const endSession = (error) => async (dispatch, getState, extra) => {
  if (!selectSignedIn(getState())) return;
  const lostAccess = error.code === NO_ACCESS;
  const message = lostAccess ? error.message : t('Your session has ended. Sign in again.');
  dispatch(sessionEnded({ message }));
  await Promise.all([extra.client.tokens.end(), lostAccess ? dispatch(wipe()) : extra.flush()]);
};
