import { ApiError, notFound } from '../../http/errors.js';
import {
  boolean,
  email,
  described,
  noContent,
  nullable,
  object,
  oneOf,
  string,
} from '../../http/schemas.js';
import { hashToken } from '../../http/tokens.js';
import { localeOf } from '../../language/locales.js';
import { briefly } from '../../mail/mailer.js';
import { emailChangedMail, passwordChangedMail, resetPasswordMail } from '../../mail/messages.js';
import { mailLink, newLink } from './links.js';
import { hashPassword } from './passwords.js';
import { newPassword, open, token } from './schemas.js';

/** A new link, or null if there is no such account or it has been mailed enough links. */
async function offerReset(app, address, { byOperator }) {
  const offer = newLink(app, 'reset-password');
  const { rows } = await app.database.query('select private.offer_reset($1, $2, $3) as offered', [
    address,
    offer.tokenHash,
    byOperator,
  ]);
  return rows[0].offered ? offer : null;
}

async function mailReset(app, address, locale) {
  const offer = await offerReset(app, address, { byOperator: false });
  if (offer) await mailLink(app, address, offer, (link) => resetPasswordMail(link, locale));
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
        if (reply.statusCode === 204 && mailer.enabled)
          await mailReset(app, body.email, localeOf(reply.request));
      },
    },
    async (_request, reply) => {
      if (mailer.enabled && (await briefly(mailer.check())) === false) {
        throw new ApiError(
          502,
          'mail_failed',
          'This server cannot send mail just now. Try again later, or ask its operator for a reset link.',
        );
      }
      return reply.code(204).send();
    },
  );

  app.post('/auth/link-preview', {
    config: open,
    schema: {
      summary: 'Whether a link still works and whose it is, without using it',
      body: object({ token, kind: oneOf(['first_run', 'reset_password', 'confirm_email']) }),
      response: {
        200: object({ email: described(nullable(string), 'The address that it was made for') }),
      },
    },
    async handler({ body }) {
      const { rows } = await database.query('select private.preview_link($1, $2) as email', [
        hashToken(body.token),
        body.kind,
      ]);
      return rows[0];
    },
  });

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
    async ({ body, headers }) => {
      const { rows } = await database.query('select private.reset_password($1, $2) as email', [
        hashToken(body.token),
        await hashPassword(body.password),
      ]);
      mailer.send(rows[0].email, passwordChangedMail(app.publicUrl(), localeOf({ headers })));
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
    async ({ body, headers }) => {
      const { rows } = await database.query('select * from private.confirm_email($1)', [
        hashToken(body.token),
      ]);
      const [{ former_address: former, new_address: email }] = rows;
      mailer.send(former, emailChangedMail(email, localeOf({ headers })));
      return { email };
    },
  );
}
