import cookie from '@fastify/cookie';
import { email, name, object, timezone } from '../../http/schemas.js';
import { hashToken } from '../../http/tokens.js';
import {
  deviceName,
  hashPassword,
  issueTokens,
  newPassword,
  open,
  signedIn,
  token,
} from '../auth/index.js';
import { currency, organizationDetails } from './details.js';

export default async function firstRunRoutes(app) {
  await app.register(cookie);

  app.post(
    '/auth/first-run',
    {
      config: open,
      schema: {
        summary: 'Create the first organization and its organizer, with the link printed at start',
        body: object(
          { token, organizationName: name, timezone, email, password: newPassword },
          { currency, displayName: name, deviceName },
        ),
        response: { 200: signedIn },
      },
    },
    async ({ body }, reply) =>
      issueTokens(reply, 'private.complete_first_run', [
        hashToken(body.token),
        organizationDetails({ ...body, name: body.organizationName }),
        body.email,
        await hashPassword(body.password),
        body.displayName,
      ]),
  );
}
