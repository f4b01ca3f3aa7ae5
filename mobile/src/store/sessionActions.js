import { api } from '../api/api';
import { isFinal, NO_ACCESS } from '../api/errors';
import { storeProfile } from '../api/profileApi';
import { device } from '../services/device';
import { sessionSecret } from '../services/sessionSecret';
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
  const cleanUps = [removeSharedFiles, extra.flush, ...extra.cleanUps];
  await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
};

/** Calls a route that needs no session, outside the cache: its reply may hold tokens. */
export const postAnonymously = (url, data, config) => (_dispatch, _getState, extra) =>
  extra.client.request({ method: 'POST', url, data, anonymous: true, ...config });

/** Resolves to whether the server heard. A refusal means that the session was over already. */
const revoke = (proof, config) => (dispatch) =>
  dispatch(postAnonymously('/auth/logout', proof, config)).then(() => true, isFinal);

const bearer = (accessToken) => ({ Authorization: `Bearer ${accessToken}` });

/** Signs in through any route that gives tokens. Another person's data goes before anything shows. */
export const startSession = (url, body, serverUrl) => async (dispatch, getState, extra) => {
  const { owner, signedIn } = getState().session;
  const oldAccessToken = signedIn && (await extra.client.tokens.current().catch(() => null));
  const at = { baseURL: serverUrl, anonymous: true };
  const tokens = await dispatch(postAnonymously(url, { ...body, deviceName: device.name }, at));
  const profile = await extra.client.request({
    ...at,
    url: '/profile',
    headers: bearer(tokens.accessToken),
  });
  if (owner?.userId !== profile.id || owner.serverUrl !== serverUrl) {
    if (signedIn) dispatch(sessionEnded());
    await dispatch(wipe());
  }
  await extra.client.tokens.start(tokens);
  dispatch(storeProfile(profile));
  dispatch(sessionStarted({ serverUrl, userId: profile.id, email: profile.email }));
  if (oldAccessToken) {
    // A browser's cookie already belongs to the new session, so it must not be sent along.
    const headers = { ...bearer(oldAccessToken), 'X-Session-Cookie': false };
    dispatch(revoke({}, { baseURL: owner.serverUrl, headers }));
  }
  await extra.flush();
};

/** Tells the server of a sign-out. Only it can end the session, so this is retried. */
export const reportSignOut = () => async (dispatch, _getState, extra) => {
  // After a restart only a browser has anything left to show: its cookie.
  const { proof, baseURL } = extra.unreported ?? { proof: await sessionSecret.read() };
  if (proof && !(await dispatch(revoke(proof, baseURL && { baseURL })))) return;
  extra.unreported = null;
  dispatch(signOutReported());
};

export const signOut = () => async (dispatch, getState, extra) => {
  // The keychain is cleared at once, so the proof waits in memory, for its own server alone.
  const proof = await sessionSecret.read().catch(() => null);
  extra.unreported = { proof, baseURL: selectServerUrl(getState()) };
  dispatch(signedOut());
  // Not awaited: signing out works offline.
  dispatch(reportSignOut());
  await Promise.all([extra.client.tokens.end(), dispatch(wipe())]);
};

/** The server refused the session. An expiry keeps the cache for the same person's return. */
export const endSession = (error) => async (dispatch, getState, extra) => {
  if (!selectSignedIn(getState())) return;
  const lostAccess = error.code === NO_ACCESS;
  const message = lostAccess ? error.message : 'Your session has ended. Sign in again.';
  dispatch(sessionEnded({ message }));
  await Promise.all([extra.client.tokens.end(), lostAccess ? dispatch(wipe()) : extra.flush()]);
};
