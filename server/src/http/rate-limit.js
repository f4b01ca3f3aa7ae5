import rateLimit from '@fastify/rate-limit';
import { ApiError } from './errors.js';

// Far above a whole team behind one address. Password guesses have their own, per-account limit.
export const SIGN_IN_CALLS_A_MINUTE = 1800;

/** The routes under /auth/ need no token, so they share one limit for each address. */
export async function limitSignInRate(app) {
  await app.register(rateLimit, { global: false });
  const limit = app.rateLimit({
    max: SIGN_IN_CALLS_A_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, 'too_many_requests', `Too many requests. Try again in ${after}`),
  });
  app.addHook('onRoute', (route) => {
    if (route.url.startsWith('/auth/')) route.onRequest = [limit, route.onRequest ?? []].flat();
  });
}
