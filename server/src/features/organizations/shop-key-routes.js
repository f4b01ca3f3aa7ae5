import { claimId, repeatHeaders } from '../../http/create-once.js';
import { wholeList } from '../../http/paging.js';
import {
  createdOrRepeated,
  boolean,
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

const shopKey = object({
  id: uuid,
  name,
  createdAt: instant,
  lastUsedAt: nullable(instant),
  paused: described(boolean, 'After a restore, until it is resumed'),
});

export default async function shopKeyRoutes(app) {
  app.post(
    '/organizations/:id/shop-keys',
    {
      schema: {
        summary: 'Create a key for a web shop',
        params: idParams,
        headers: repeatHeaders,
        body: object({ name }),
        response: createdOrRepeated(
          object({
            id: uuid,
            key: described(
              string,
              'Shown only this once. A repeat gives another secret for the same key',
            ),
          }),
        ),
      },
    },
    async (request, reply) => {
      const { token, tokenHash } = newToken('shop_');
      const { id, isNew } = await request.asMember(async ({ query }) => {
        const claim = await claimId(query, request);
        const values = [request.params.id, claim.id, request.body.name, tokenHash];
        await query('select app.create_shop_key($1, $2, $3, $4)', values);
        return claim;
      });
      return reply.code(isNew ? 201 : 200).send({ id, key: token });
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
          `select id, name, created_at as "createdAt", last_used_at as "lastUsedAt", paused
           from app.shop_keys where organization_id = $1 and revoked_at is null
           order by created_at desc`,
          [request.params.id],
        ),
      );
      return wholeList(rows);
    },
  );

  app.post(
    '/shop-keys/:id/resume',
    {
      schema: {
        summary: 'Let a shop key that a restore paused work again',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await request.sql('select app.resume_shop_key($1)', [request.params.id]);
      return reply.code(204).send();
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
