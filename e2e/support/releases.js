import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { VERSION_HEADER } from '#core/releases';

const { version } = createRequire(import.meta.url)('../../package.json');
const NEXT = '99.0.0';
const SCRIPT = /\b(index|later)-(?=[\w-]+\.js)/g;

const inNextRelease = (text) =>
  text
    .replaceAll(version, NEXT)
    .replace(SCRIPT, '$1.next-')
    .replaceAll('revision:"', 'revision:"next-');

/**
 * A proxy for `server`, without its sockets. After `upgrade()` it serves a later release, whose
 * scripts have new names while the old ones are gone. Paths that match `failing` get a 502.
 */
export async function upgradable(t, server) {
  const proxy = { isUpgraded: false, failing: null, upgrade: () => (proxy.isUpgraded = true) };
  const listener = createServer(async (request, response) => {
    const { url, method } = request;
    if (proxy.failing?.test(url)) return response.writeHead(502).end();
    if (proxy.isUpgraded && url.match(SCRIPT)) return response.writeHead(404).end();
    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    delete headers['if-none-match'];
    delete headers['if-modified-since'];
    const asked = forward(server.url + url.replace('.next-', '-'), { method, headers });
    const [reply] = await once(request.pipe(asked), 'response');
    let body = await buffer(reply);
    if (proxy.isUpgraded) {
      if (/html|javascript/.test(reply.headers['content-type'])) body = inNextRelease(`${body}`);
      reply.headers[VERSION_HEADER] = NEXT;
      delete reply.headers['content-length'];
    }
    response.writeHead(reply.statusCode, reply.headers).end(body);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close().closeAllConnections());
  return Object.assign(proxy, { url: `http://127.0.0.1:${listener.address().port}` });
}
