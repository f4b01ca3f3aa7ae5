import { once } from 'node:events';
import net from 'node:net';
import { Transform } from 'node:stream';

/**
 * Stands between a client and the database at `databaseUrl` until test `t` ends. `goSilent` swallows
 * the bytes of open connections with both ends left open, as a pulled cable does. With
 * `{newOnesToo: true}` it does the same to later ones, until `comeBack`. `passes(bytes)` can
 * drop what the database sends.
 */
export async function relayTo(t, databaseUrl, { passes = () => true } = {}) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = [];
  const keep = (socket) => sockets.push(socket.on('error', () => {}));
  let swallowsNewOnes = false;

  const relay = net.createServer({ allowHalfOpen: true }, (near) => {
    keep(near);
    if (swallowsNewOnes) return;
    const far = net.connect(port || 5432, hostname);
    keep(far);
    const transform = (bytes, _encoding, done) => done(null, passes(bytes) ? bytes : undefined);
    near.pipe(far).pipe(new Transform({ transform })).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    for (const socket of sockets) socket.destroy();
    relay.close();
  });

  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    goSilent({ newOnesToo = false } = {}) {
      swallowsNewOnes = newOnesToo;
      for (const socket of sockets) socket.unpipe();
    },
    comeBack: () => (swallowsNewOnes = false),
  };
}
