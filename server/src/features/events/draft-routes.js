import { idParams, noContent } from '../../http/schemas.js';
import { findManagedEvent } from './event.js';

export default async function draftRoutes(app) {
  app.delete('/events/:id', {
    schema: {
      summary: 'Delete a draft that holds no sale, with its ticket types, images and team',
      params: idParams,
      response: { 204: noContent },
    },
    async handler(request, reply) {
      await request.asMember(async ({ query }) => {
        const { id } = await findManagedEvent(query, request.params.id);
        await query('select app.delete_draft($1)', [id]);
      });
      return reply.code(204).send();
    },
  });
}
