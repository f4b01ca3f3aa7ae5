import assert from 'node:assert/strict';
import { request } from 'undici';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const byMethod = (make) => Object.fromEntries(METHODS.map((name) => [name, make(name)]));

/**
 * Calls the API over HTTP with one token. `client.post(path, body, headers)` resolves to
 * `{status, body, headers}`; `client.ok.post(…)` asserts success and resolves to the body.
 */
export function createClient(url, token) {
  async function send(method, path, body, headers) {
    const isFile = Buffer.isBuffer(body);
    const type = isFile ? 'application/octet-stream' : 'application/json';
    const response = await request(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': type }),
        ...headers,
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: await (isJson ? response.body.json() : response.body.text()),
    };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    assert.ok(status < 300, `${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    token,
    ...byMethod((method) => send.bind(null, method)),
    ok: byMethod((method) => succeed.bind(null, method)),
  };
}

/** Asserts a reply's status and, if given, its message (a string or a pattern). */
export function assertRefused(reply, status, message) {
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  if (message instanceof RegExp) assert.match(reply.body.message, message);
  else if (message) assert.equal(reply.body.message, message);
}
