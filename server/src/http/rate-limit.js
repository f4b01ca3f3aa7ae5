import rateLimit from '@fastify/rate-limit';
import { formatCount } from '#core/money';
import { HOUR, MINUTE } from '#core/time';
import { tooManyRequests } from './errors.js';

// Far above a whole team behind one address. Password guesses have their own, per-account limit.
export const SIGN_IN_CALLS_A_MINUTE = 1800;
export const COSTLY_CALLS_AN_HOUR = 2000;

const atMost = (max, timeWindow, limitOf) => ({
  max,
  timeWindow,
  errorResponseBuilder: (_request, { after }) => tooManyRequests(limitOf(formatCount(max)), after),
});

/** The `config` of a person's route that sends mail, decodes pictures or hashes a password. */
export const costly = {
  rateLimit: {
    ...atMost(COSTLY_CALLS_AN_HOUR, HOUR, (most) => `${most} of this kind are allowed in an hour`),
    keyGenerator: (request) => request.session.userId,
  },
};

/** Enforces `costly`. The routes under /auth/ need no token, so they share a limit by address. */
export async function limitRates(app) {
  await app.register(rateLimit, { global: false });
  const limit = app.rateLimit(
    atMost(
      SIGN_IN_CALLS_A_MINUTE,
      MINUTE,
      (most) => `${most} are allowed in a minute from one address`,
    ),
  );
  app.addHook('onRoute', (route) => {
    if (route.url.startsWith('/auth/')) route.onRequest = [limit, route.onRequest ?? []].flat();
  });
}
