import { notFound } from '../../http/errors.js';
import { boolean, email, noContent, object, string } from '../../http/schemas.js';
import { hashToken } from '../../http/tokens.js';
import { resetPasswordMail } from '../../mail/messages.js';
import { newLink } from './links.js';
import { hashPassword } from './passwords.js';
import { newPassword, open, token } from './schemas.js';

/** `{token, link}`, or null if there is no such account or it has been mailed enough links. */
async function offerReset(app, address, { byOperator }) {
  const { tokenHash, ...offer } = newLink(app, 'reset-password');
  const { rows } = await app.database.query('select private.offer_reset($1, $2, $3) as offered', [
    address,
    tokenHash,
    byOperator,
  ]);
  return rows[0].offered ? offer : null;
}

export async function recovery(app) {
  const { database, mailer } = app;

  app.get(
    '/auth/options',
    {
      config: open,
      schema: {
        summary: 'Whether this server can send mail',
        response: { 200: object({ mail: boolean }) },
      },
    },
    async () => ({ mail: mailer.enabled }),
  );

  app.post(
    '/auth/forgot-password',
    {
      config: open,
      schema: {
        summary: 'Mail a reset link. The answer is the same whether or not the account exists',
        body: object({ email }),
        response: { 204: noContent },
      },
      // After the reply, whose timing would otherwise tell which addresses have accounts.
      async onResponse({ body }, reply) {
        if (reply.statusCode !== 204 || !mailer.enabled) return;
        const offer = await offerReset(app, body.email, { byOperator: false });
        if (offer) await mailer.send(body.email, resetPasswordMail(offer.link));
      },
    },
    (_request, reply) => reply.code(204).send(),
  );

  app.post(
    '/operator/reset-links',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Make a link that resets a password, once, within 24 hours',
        body: object({ email }),
        response: { 201: object({ token: string, link: string }) },
      },
    },
    async ({ body }, reply) => {
      const offer = await offerReset(app, body.email, { byOperator: true });
      if (!offer) throw notFound('Account');
      return reply.code(201).send(offer);
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: open,
      schema: {
        summary: "Set a new password with a reset link, and end all the account's sessions",
        body: object({ token, password: newPassword }),
        response: { 200: object({ email }) },
      },
    },
    async ({ body }) => {
      const { rows } = await database.query('select private.reset_password($1, $2) as email', [
        hashToken(body.token),
        await hashPassword(body.password),
      ]);
      return rows[0];
    },
  );

  app.post(
    '/auth/confirm-email',
    {
      config: open,
      schema: {
        summary: 'Switch to the address that a confirmation link was mailed to',
        body: object({ token }),
        response: { 200: object({ email }) },
      },
    },
    async ({ body }) => {
      const { rows } = await database.query('select private.confirm_email($1) as email', [
        hashToken(body.token),
      ]);
      return rows[0];
    },
  );
}
