import { once } from 'node:events';
import net from 'node:net';

/**
 * Stands between a client and the database at `databaseUrl` until test `t` ends. `goSilent` swallows
 * the bytes of open connections with both ends left open, as a pulled cable does. With
 * `{newOnesToo: true}` it does the same to later ones, until `comeBack`.
 */
export async function relayTo(t, databaseUrl) {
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
    near.pipe(far).pipe(near);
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
