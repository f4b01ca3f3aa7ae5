import { name, nullable, object, string, text } from '../../http/schemas.js';
import { newToken } from '../../http/tokens.js';
import { personalData, readPersonalData } from './personal-data.js';
import { readProfile, updateProfile } from './queries.js';
import { profile, settings } from './schemas.js';

const FOLLOW_NEXT_EVERY_MS = 5000;

const changes = object({}, { displayName: name, ...settings, pushToken: nullable(text(4096)) });

export default async function profileRoutes(app) {
  app.repeat(FOLLOW_NEXT_EVERY_MS, () => app.database.query('select private.follow_next_events()'));

  app.get(
    '/profile',
    {
      schema: {
        summary: 'Who you are, and your role in each organization',
        response: { 200: profile },
      },
    },
    (request) => request.asMember(readProfile),
  );

  app.put(
    '/profile',
    {
      schema: {
        summary: 'Change the fields sent, and keep the rest',
        body: changes,
        response: { 200: profile },
      },
    },
    (request) =>
      request.asMember(async (db) => {
        await updateProfile(db, request.body);
        return readProfile(db);
      }),
  );

  app.post(
    '/profile/widget-token',
    {
      schema: {
        summary:
          "A token that opens only the followed event's summary. It replaces this session's last",
        response: { 201: object({ token: string }) },
      },
    },
    async (request, reply) => {
      const { token, tokenHash } = newToken('widget_');
      await request.sql('select app.issue_widget_token($1)', [tokenHash]);
      return reply.code(201).send({ token });
    },
  );

  app.get(
    '/profile/export',
    { schema: { summary: 'What is stored about you', response: { 200: personalData } } },
    (request) => request.asMember(readPersonalData, { snapshot: true }),
  );
}
