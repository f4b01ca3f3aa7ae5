import { api } from '../api/api';
import { NO_ACCESS } from '../api/errors';
import { storeProfile } from '../api/profileApi';
import { sessionSecret } from '../services/sessionSecret';
import { removeSharedFiles } from '../services/share';
import { syncForgotten } from './connectionSlice';
import {
  cacheWiped,
  selectServerUrl,
  selectSignedIn,
  sessionEnded,
  sessionStarted,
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

// Nobody waits for this: signing out has to work offline.
const revoke = (extra, baseURL, data) =>
  extra.client
    .request({ method: 'POST', url: '/auth/logout', anonymous: true, baseURL, data })
    .catch(() => {});

/** Takes up the tokens from any sign-in route. Another person's data goes before anything shows. */
export const startSession = (tokens, serverUrl) => async (dispatch, getState, extra) => {
  const profile = await extra.client.request({
    url: '/profile',
    baseURL: serverUrl,
    anonymous: true,
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  const { owner, signedIn } = getState().session;
  const replaced = signedIn && (await sessionSecret.read());
  if (replaced?.refreshToken) revoke(extra, owner.serverUrl, replaced);
  if (owner?.userId !== profile.id || owner.serverUrl !== serverUrl) {
    dispatch(sessionEnded());
    await dispatch(wipe());
  }
  await extra.client.tokens.start(tokens);
  dispatch(storeProfile(profile));
  dispatch(sessionStarted({ serverUrl, userId: profile.id, email: profile.email }));
  await extra.flush();
};

export const signOut = (notice) => async (dispatch, getState, extra) => {
  const proof = await sessionSecret.read().catch(() => null);
  if (proof) revoke(extra, selectServerUrl(getState()), proof);
  dispatch(sessionEnded(notice));
  await Promise.all([extra.client.tokens.end(), dispatch(wipe())]);
};

/** The server refused the session. An expiry keeps the cache for the same person's return. */
export const endSession = (error) => async (dispatch, getState, extra) => {
  if (!selectSignedIn(getState())) return;
  const lostAccess = error.code === NO_ACCESS;
  dispatch(sessionEnded(lostAccess ? error.message : 'Your session has ended. Sign in again.'));
  await Promise.all([extra.client.tokens.end(), lostAccess ? dispatch(wipe()) : extra.flush()]);
};
