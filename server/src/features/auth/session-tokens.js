import { DAY } from '#core/time';
import { newToken } from '../../http/tokens.js';

const COOKIE = 'event_sales_session';
const COOKIE_SECONDS = (60 * DAY) / 1000;

// Another site cannot add this header, so it also keeps the cookie from being used across sites.
const usesCookie = (request) => request.headers['x-session-cookie'] === '1';

const cookieOptions = (app) => ({
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: app.publicUrl().startsWith('https:'),
});

export const refreshTokenOf = (request) =>
  request.body.refreshToken ?? (usesCookie(request) ? request.cookies[COOKIE] : undefined);

export function forgetCookie(reply) {
  if (usesCookie(reply.request)) reply.clearCookie(COOKIE, cookieOptions(reply.server));
}

/**
 * Calls a database function that takes `values` and then a private.new_tokens, and resolves to the
 * body that hands those tokens over.
 */
export async function issueTokens(reply, databaseFunction, values) {
  const { request, server } = reply;
  const access = newToken();
  const refresh = newToken();
  const tokens = [
    access.tokenHash,
    server.settings.accessTokenSeconds,
    refresh.tokenHash,
    request.body.deviceName || null,
  ];
  const slots = [...values, ...tokens].map((_, index) => `$${index + 1}`);
  const tokenSlots = slots.splice(values.length);
  await server.database.query(
    `select ${databaseFunction}(${slots}, row(${tokenSlots})::private.new_tokens)`,
    [...values, ...tokens],
  );

  if (!usesCookie(request)) return { accessToken: access.token, refreshToken: refresh.token };
  reply.setCookie(COOKIE, refresh.token, { ...cookieOptions(server), maxAge: COOKIE_SECONDS });
  return { accessToken: access.token };
}
