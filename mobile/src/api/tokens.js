import { t } from '@event-sales/core/language';

const signedOut = () => ({
  status: 401,
  code: 'signed_out',
  message: t('Sign in again to continue.'),
});

/**
 * The session's tokens: the access token in memory, the refresh token in `secret`.
 * However many callers find the access token expired, one refresh serves them all.
 */
export const createTokens = ({ secret, requestRefresh, isSignedIn, onRefused }) => {
  const listeners = new Set();
  // Replaced whenever a session starts or ends, so that a late reply cannot revive an old one.
  let session = {};

  const refresh = async (mine) => {
    try {
      const proof = isSignedIn() && (await secret.read());
      if (!proof) throw signedOut();
      const { accessToken, refreshToken } = await requestRefresh(proof);
      if (mine === session) await secret.save(refreshToken);
      if (mine !== session) throw signedOut();
      mine.accessToken = accessToken;
      listeners.forEach((listener) => listener(accessToken));
      return accessToken;
    } catch (error) {
      if (mine === session && [401, 403].includes(error.status)) onRefused(error);
      throw error;
    }
  };

  /** Resolves to an access token other than `expired`. */
  const renew = async (expired) => {
    const mine = session;
    if (mine.accessToken && mine.accessToken !== expired) return mine.accessToken;
    mine.refreshing ??= refresh(mine).finally(() => {
      mine.refreshing = null;
    });
    return mine.refreshing;
  };

  return {
    renew,
    current: () => renew(null),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start: async ({ accessToken, refreshToken }) => {
      session = { accessToken };
      await secret.save(refreshToken);
      listeners.forEach((listener) => listener(accessToken));
    },
    end: async () => {
      session = {};
      await secret.clear();
    },
  };
};
