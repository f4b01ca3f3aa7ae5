import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createClient } from '../../../server/test/support/client';

/**
 * The real server for one test file: `url`, `createOrganization(options)`, `sql(…)` and `call(…)`.
 * It also has the clients that server/test/support/world.js needs to make events and sales.
 */
export const withServer = () => {
  let child;
  const reply = async () => (await once(child, 'message'))[0];
  const order =
    (name) =>
    (...args) => {
      child.send({ name, args });
      return reply();
    };
  const server = {
    createOrganization: order('createOrganization'),
    sql: order('sql'),
    call: (token, method, route, body = {}) =>
      fetch(server.url + route, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: method === 'GET' ? undefined : JSON.stringify(body),
      }),
  };
  beforeAll(async () => {
    child = fork(path.join(__dirname, 'serverProcess.mjs'), { execArgv: [] });
    const { url, operatorToken } = await reply();
    const client = (token) => createClient(url, token);
    Object.assign(server, { url, client, anonymous: client(), operator: client(operatorToken) });
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
};
