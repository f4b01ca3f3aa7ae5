import { wholeList } from '../../http/paging.js';
import {
  described,
  idParams,
  instant,
  name,
  noContent,
  nullable,
  object,
  page,
  string,
  uuid,
} from '../../http/schemas.js';
import { newToken } from '../../http/tokens.js';
import { asRole } from './queries.js';

const shopKey = object({ id: uuid, name, createdAt: instant, lastUsedAt: nullable(instant) });

export default async function shopKeyRoutes(app) {
  app.post(
    '/organizations/:id/shop-keys',
    {
      schema: {
        summary: 'Create a key for a web shop',
        params: idParams,
        body: object({ name }),
        response: { 201: object({ id: uuid, key: described(string, 'Shown only this once') }) },
      },
    },
    async (request, reply) => {
      const { token, tokenHash } = newToken('shop_');
      const { rows } = await request.sql('select app.create_shop_key($1, $2, $3) as id', [
        request.params.id,
        request.body.name,
        tokenHash,
      ]);
      return reply.code(201).send({ ...rows[0], key: token });
    },
  );

  app.get(
    '/organizations/:id/shop-keys',
    {
      schema: {
        summary: 'The shop keys in force, newest first',
        params: idParams,
        response: { 200: page(shopKey) },
      },
    },
    async (request) => {
      const { rows } = await asRole(request, 'organizer', ({ query }) =>
        query(
          `select id, name, created_at as "createdAt", last_used_at as "lastUsedAt"
           from app.shop_keys where organization_id = $1 and revoked_at is null
           order by created_at desc`,
          [request.params.id],
        ),
      );
      return wholeList(rows);
    },
  );

  app.delete(
    '/shop-keys/:id',
    { schema: { summary: 'Revoke a shop key', params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      await request.sql('select app.revoke_shop_key($1)', [request.params.id]);
      return reply.code(204).send();
    },
  );
}
