import { timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { ApiError, notFound, unauthorized } from './errors.js';
import { bearerToken, hashToken } from './tokens.js';

/** Who may call a route: its `config.access`, one or a list of these. Unset, it is `member`. */
export const accessOf = (config) => [].concat(config?.access ?? 'member');

const noProfessionalAccess = () =>
  new ApiError(403, 'no_professional_access', 'This account has no professional access');

/** `{id, userId, kind, expiresAt, hasAccess, followedEventId}`, or undefined for a dead token. */
export async function findSession(database, token, lane) {
  const { rows } = await database.query(
    {
      name: 'find-session',
      text: `select id, user_id as "userId", kind, expires_at as "expiresAt",
             has_access as "hasAccess", followed_event_id as "followedEventId"
           from private.find_session($1)`,
    },
    [hashToken(token)],
    { lane },
  );
  return rows[0];
}

// Someone at a door or a till does not wait behind a crowd of dashboards.
const laneOf = ({ method }) => (method === 'GET' ? 'read' : 'write');

function createGuards({ database, settings }) {
  const operatorHash = hashToken(settings.operatorToken);

  // This spares a rush one query a sale. It cannot outlive a revocation, because every shop
  // function checks the key again in its own transaction.
  const shopKeyIds = new LRUCache({
    max: 10_000,
    ttl: 1000,
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const { rows } = await database.query(
        'select private.find_shop_key($1) as id',
        [hashToken(key)],
        { lane: 'checkout' },
      );
      return rows[0].id ?? undefined;
    },
  });

  async function person(request, token, kinds, reply) {
    const session = await request.inTurn(() => findSession(database, token, laneOf(request)));
    if (!kinds.includes(session?.kind)) throw unauthorized();
    if (!session.hasAccess)
      throw session.kind === 'widget' ? unauthorized() : noProfessionalAccess();
    if (session.kind === 'widget' && request.params.id.toLowerCase() !== session.followedEventId) {
      // This lets a widget move to the next event while the app is closed.
      if (session.followedEventId) reply.header('followed-event', session.followedEventId);
      throw notFound('Event');
    }
    request.session = session;
  }

  return {
    member: person,
    widget: person,
    async shop(request, token) {
      request.shopKeyId = await shopKeyIds.fetch(token);
      if (!request.shopKeyId) throw unauthorized();
    },
    async operator(_request, token) {
      if (!timingSafeEqual(hashToken(token), operatorHash)) throw unauthorized();
    },
  };
}

/**
 * Checks the caller before the body is read. A person's route gets `request.session`,
 * `request.asMember(work, options)` and, for a single statement, `request.sql(text, values)`;
 * a shop's gets `request.shopKeyId`.
 */
export function guardRoutes(app) {
  const guards = createGuards(app);

  app.decorateRequest('session', null);
  app.decorateRequest('shopKeyId', null);
  app.decorateRequest('asMember', function (work, options) {
    return this.inTurn(() =>
      app.database.asMember(this.session.id, work, { lane: laneOf(this), ...options }),
    );
  });
  app.decorateRequest('sql', function (statement, values, options) {
    return this.asMember(({ query }) => query(statement, values), options);
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const kinds = accessOf(request.routeOptions.config);
    if (request.is404 || kinds.includes('public')) return;
    const token = bearerToken(request);
    if (!token) throw unauthorized();
    await guards[kinds[0]](request, token, kinds, reply);
  });
}
