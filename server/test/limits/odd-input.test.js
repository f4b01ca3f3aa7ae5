import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFixture, fillPath } from '../access/fixture.js';
import { rights } from '../access/rights.js';
import { useTestServer } from '../support/server.js';
import { fieldsOf, oddValuesFor, withValue } from './odd-values.js';
import { validRequest } from './valid-requests.js';

const server = useTestServer({ env: { TRUST_PROXY: '127.0.0.1' } });

// These need a link that only an empty server or a mail can give.
const NEVER_ACCEPTED = ['post /auth/first-run', 'post /auth/confirm-email'];
// These would change, or be changed by, what other routes do to a shared fixture.
const NEEDS_OWN_FIXTURE =
  /^patch \/(events|members|ticket)|password|imports|delete-account|(email|delete|logout|photo|close|images)$|^post .*tickets$|guests$/;
const DOCUMENTED_STATUSES = [200, 201, 204, 400, 401, 403, 404, 409, 413];

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
// As bytes, so that half a surrogate pair can travel too.
const inUrl = (value) =>
  [...asText(value)].map((c) => (c.isWellFormed() ? encodeURIComponent(c) : '%ED%A0%BD')).join('');
const inHeader = (value) => Buffer.from(asText(value).replace(/\p{Cc}/gu, '\t')).toString('latin1');

// Together these calls would come close to one address's limit.
let calls = 0;
const fromNextAddress = () => ({ 'x-forwarded-for': `192.0.2.${(calls += 1) % 256}` });

const placeIn = {
  body: (request, path, value) => ({ body: withValue(request.body, path, value) }),
  path: (_request, [name], value) => ({ params: { [name]: inUrl(value) } }),
  query: (_request, [name], value) => ({ query: `?${name}=${inUrl(value)}` }),
  header: (_request, [name], value) => ({ headers: { [name]: inHeader(value) } }),
};

function inputsOf({ parameters = [], requestBody }) {
  const body = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.map(({ in: part, name, schema }) => ({ part, path: [name], schema })),
    ...(body ? fieldsOf(body) : []).map((field) => ({ part: 'body', ...field })),
  ];
}

function isDocumented({ status, body }) {
  if (!DOCUMENTED_STATUSES.includes(status)) return false;
  if (status < 300) return true;
  const { code, message, fields = {}, ...rest } = body;
  const texts = [code, message, ...Object.values(fields)];
  return texts.every((text) => typeof text === 'string' && text) && !Object.keys(rest).length;
}

/** Resolves to a function that undoes what trying or changing the seller's password did. */
async function rememberAccount({ callers: { seller } }) {
  const columns = 'select id, email, password_hash from private.accounts where id = $1';
  const [account] = await server.sql(columns, [seller.userId]);
  return () =>
    server.sql(
      `with forgiven as (delete from private.password_failures)
       update private.accounts set email = $2, password_hash = $3 where id = $1`,
      Object.values(account),
    );
}

async function tryOddValues(route, inputs, fixture) {
  const [method, pattern] = route.split(' ');
  const restoreAccount = await rememberAccount(fixture);
  let valid = await validRequest(route, fixture);
  const takesPassword = /password/i.test(Object.keys(valid.body ?? {}));
  let accepted = false;

  async function send(change) {
    const { caller, body, params, query = '', headers } = { ...valid, ...change };
    const url = fillPath(pattern, fixture, params) + query;
    const reply = await caller[method](url, body, { ...headers, ...fromNextAddress() });
    accepted ||= reply.status < 300;
    if (takesPassword) await restoreAccount();
    if (reply.status < 300) valid = await validRequest(route, fixture);
    return reply;
  }

  const faults = [];
  for (const { part, path, schema } of inputs) {
    for (const value of oddValuesFor(path.at(-1), schema)) {
      const reply = await send(placeIn[part](valid, path, value));
      if (isDocumented(reply)) continue;
      faults.push(`${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}: ${reply.status}`);
    }
  }
  assert.deepEqual(faults, []);
  if (!valid.body && method !== 'get') return;
  // Otherwise every try above may have stopped at the same early refusal.
  const last = await send();
  assert.ok(accepted || NEVER_ACCEPTED.includes(route), JSON.stringify(last.body));
}

test('every route takes odd input, or refuses it properly', { concurrency: 4 }, async (t) => {
  const { paths } = await server.anonymous.ok.get('/openapi.json');
  const sharedFixture = await createFixture(server);

  async function check(method, pattern, inputs) {
    const route = `${method} ${pattern}`;
    const fixture = NEEDS_OWN_FIXTURE.test(route)
      ? await createFixture(server, { pattern })
      : sharedFixture;
    await tryOddValues(route, inputs, fixture);
  }

  await Promise.all(
    Object.entries(paths).flatMap(([pattern, methods]) =>
      Object.entries(methods).map(([method, operation]) => {
        const inputs = inputsOf(operation);
        return (
          inputs.length && t.test(`${method} ${pattern}`, () => check(method, pattern, inputs))
        );
      }),
    ),
  );

  await t.test('what was accepted breaks no screen afterwards', async () => {
    for (const pattern of Object.keys(paths)) {
      if (!rights[`get ${pattern}`]?.[0].includes('organizer')) continue;
      await sharedFixture.callers.organizer.ok.get(fillPath(pattern, sharedFixture));
    }
  });
});
