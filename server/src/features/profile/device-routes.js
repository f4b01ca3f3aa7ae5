import { oneRow } from '../../http/errors.js';
import { wholeList } from '../../http/paging.js';
import { idParams, noContent, page } from '../../http/schemas.js';
import { listDevices } from './queries.js';
import { device } from './schemas.js';

export default async function deviceRoutes(app) {
  app.get(
    '/profile/devices',
    { schema: { summary: 'Where you are signed in', response: { 200: page(device) } } },
    async (request) => wholeList(await request.asMember(listDevices)),
  );

  app.delete(
    '/profile/devices',
    { schema: { summary: 'Sign out every device but this one', response: { 204: noContent } } },
    async (request, reply) => {
      await request.sql('delete from app.my_devices where not current');
      return reply.code(204).send();
    },
  );

  app.delete(
    '/profile/devices/:id',
    { schema: { summary: 'Sign out one device', params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      const { id } = request.params;
      oneRow(
        await request.sql('delete from app.my_devices where id = $1 returning id', [id]),
        'Device',
      );
      return reply.code(204).send();
    },
  );
}
