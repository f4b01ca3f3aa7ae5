import axios from 'axios';

import { languageTag } from '../utils/language';
import { isFromServer, isUnreachable, NO_ACCESS, toApiError } from './errors';
import { releaseFit } from './release';
import { createTokens } from './tokens';

const TIMEOUT_MS = 15_000;

/**
 * The app's one way to its server. `request` takes an axios config, resolves to the body and
 * rejects with an API error. Calls carry the session's token unless marked `anonymous`.
 * `onReply` hears of every reply from the server, and `onSilence` of a signed-in call with none.
 */
export const createClient = ({
  secret,
  serverUrl,
  isSignedIn,
  onSessionEnded,
  onReply,
  onSilence,
}) => {
  const http = axios.create({ timeout: TIMEOUT_MS, headers: secret.headers, withXSRFToken: false });

  const send = (config, accessToken) => {
    const askedAt = Date.now();
    const report = ({ headers }) => onReply?.({ askedAt, releaseFit: releaseFit(headers) });
    return http
      .request({
        baseURL: serverUrl(),
        ...config,
        headers: {
          // With no body, React Native's axios would still declare a form.
          ...(config.data === undefined && { 'Content-Type': false }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          'Accept-Language': languageTag(),
          ...config.headers,
        },
      })
      .then(
        (response) => {
          report(response);
          return response.data;
        },
        (failure) => {
          const error = toApiError(failure);
          if (isFromServer(error)) report(failure.response);
          throw error;
        },
      );
  };

  const tokens = createTokens({
    secret,
    isSignedIn,
    requestRefresh: (data) => send({ method: 'POST', url: '/auth/refresh', data }),
    onRefused: onSessionEnded,
  });

  const sendSignedIn = async (config) => {
    const accessToken = await tokens.current();
    return send(config, accessToken).catch(async (error) => {
      if (error.status !== 401) throw error;
      return send(config, await tokens.renew(accessToken));
    });
  };

  const request = async ({ anonymous, ...config }) => {
    if (anonymous) return send(config);
    return sendSignedIn(config).catch((error) => {
      if (error.code === NO_ACCESS) onSessionEnded(error);
      if (isUnreachable(error) && isSignedIn() && !config.signal?.aborted) onSilence?.();
      throw error;
    });
  };

  return { request, tokens };
};
