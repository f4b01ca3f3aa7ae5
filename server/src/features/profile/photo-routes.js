import { limits } from '#core/limits';
import { oneRow } from '../../http/errors.js';
import { costly } from '../../http/rate-limit.js';
import { described, idParams, object, string } from '../../http/schemas.js';
import { cleanPhoto } from '../../images/clean.js';
import { readProfile } from './queries.js';
import { profile } from './schemas.js';

const changePhoto = (request, statement, values) =>
  request.asMember(async (db) => {
    await db.query(statement, [request.session.userId, ...values]);
    return readProfile(db);
  });

export default async function photoRoutes(app) {
  app.put('/profile/photo', {
    config: costly,
    bodyLimit: limits.imageBytes * 1.5,
    schema: {
      summary: 'Set your photo. Its middle square is kept, without its metadata',
      body: object({
        data: described(string, 'A JPEG, PNG or WebP picture in base64, up to 3 MB'),
      }),
      response: { 200: profile },
    },
    handler: async (request) =>
      changePhoto(
        request,
        `insert into app.photos (user_id, jpeg) values ($1, $2)
         on conflict (user_id) do update set id = excluded.id, jpeg = excluded.jpeg`,
        [await cleanPhoto(request.body.data)],
      ),
  });

  app.delete('/profile/photo', {
    schema: { summary: 'Remove your photo', response: { 200: profile } },
    handler: (request) => changePhoto(request, 'delete from app.photos where user_id = $1', []),
  });

  app.get('/photos/:id', {
    schema: {
      summary: "A person's photo, for those who can see their name",
      params: idParams,
      response: { 200: { description: 'A JPEG', content: { 'image/jpeg': { schema: string } } } },
    },
    async handler(request, reply) {
      const found = await request.sql('select jpeg from app.photos where id = $1', [
        request.params.id,
      ]);
      const { jpeg } = oneRow(found, 'Photo');
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
