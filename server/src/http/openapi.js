import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { accessOf } from './access.js';
import { object, string } from './schemas.js';

const { version, description } = createRequire(import.meta.url)('../../../package.json');

const bearer = (what) => ({ type: 'http', scheme: 'bearer', description: what });
const securitySchemes = {
  member: bearer("A person's access token, from POST /auth/login"),
  widget: bearer('A token from POST /profile/widget-token'),
  shop: bearer('A key from POST /organizations/{id}/shop-keys'),
  operator: bearer("The server's OPERATOR_TOKEN"),
};

const refusal = {
  description: 'A refusal. `message` can be shown as it is; `fields` names the inputs at fault.',
  ...object(
    { code: string, message: string },
    { fields: { type: 'object', additionalProperties: string } },
  ),
};

const withAccessAndRefusals = ({ schema, url, route }) => ({
  url,
  schema: {
    tags: [url.split('/')[1]],
    ...schema,
    response: { ...(schema?.response ?? { 200: { description: 'Done' } }), '4xx': refusal },
    security: accessOf(route.config)
      .filter((kind) => kind !== 'public')
      .map((kind) => ({ [kind]: [] })),
  },
});

/** Serves /openapi.json, generated from the schemas of the routes added after this. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Event Sales', version, description },
      components: { securitySchemes },
    },
    transform: withAccessAndRefusals,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description of the API' } },
    () => app.swagger(),
  );
}
