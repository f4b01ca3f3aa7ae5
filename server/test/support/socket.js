import { once } from 'node:events';
import WebSocket from 'ws';
import { until } from './until.js';

/**
 * A connection to `/live` that has sent nothing yet. `next()` takes the oldest unread message other
 * than a heartbeat, and `closed` resolves to the close code.
 */
export async function connectSocket(server, options) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, options);
  const live = {
    socket,
    unread: [],
    heartbeats: 0,
    closed: new Promise((resolve) => socket.on('close', resolve)),
    send: (message) => socket.send(JSON.stringify(message)),
    next: () => until(() => live.unread.shift()),
    /** Takes messages up to the first of that type, and gives that one. */
    async nextOf(type) {
      const message = await live.next();
      return message.type === type ? message : live.nextOf(type);
    },
    follow(event) {
      live.send({ type: 'follow', eventId: event.id });
      return live.next();
    },
  };
  socket.on('message', (data) => {
    const message = JSON.parse(data);
    if (message.type === 'heartbeat') live.heartbeats += 1;
    else live.unread.push(message);
  });
  await once(socket, 'open');
  return live;
}

/** A connection that `person` has authenticated, following `events`. */
export async function openSocket(server, person, events = [], options) {
  const live = await connectSocket(server, options);
  live.send({ type: 'auth', accessToken: person.token });
  await live.nextOf('ready');
  for (const event of events) {
    live.send({ type: 'follow', eventId: event.id });
    await live.nextOf('following');
  }
  return live;
}
