import cookie from '@fastify/cookie';
import shared from 'fastify-plugin';
import { HOUR } from '#core/time';
import { createMailer } from '../../mail/mailer.js';
import { joining } from './joining.js';
import { newLink } from './links.js';
import { recovery } from './recovery.js';
import { sessions } from './sessions.js';

/** Adds the routes that need no session, and `app.mailer` and `app.firstRunLink()` for everyone. */
export default shared(async function authRoutes(app) {
  app.decorate('mailer', createMailer(app.settings, app.log));

  app.decorate('firstRunLink', async () => {
    const { link, tokenHash } = newLink(app, 'first-run');
    const { rows } = await app.database.query('select private.offer_first_run($1) as offered', [
      tokenHash,
    ]);
    return rows[0].offered ? link : null;
  });

  app.repeat(HOUR, () => app.database.query('select private.forget_expired()'));

  await app.register(async (scope) => {
    await scope.register(cookie);
    for (const routes of [sessions, joining, recovery]) await scope.register(routes);
  });
});
