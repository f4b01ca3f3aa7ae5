import { isDeepStrictEqual } from 'node:util';
import WebSocket from 'ws';
import { mergeEvent } from '#core/merge';
import { catchUp, remember } from '#core/sequence';
import { CLOSE_UNAUTHORIZED } from '#core/socket';
import { headline } from './rush.js';
import { until } from './until.js';

const RETRY_MS = 100;

/**
 * A dashboard left open until test `t` ends, kept current as docs/live.md says. It never polls,
 * so it stays wrong if the server loses a message without saying so.
 */
export async function openDashboard(t, server, person, event) {
  const client = server.client(person.token);
  const screen = { figures: null, fetches: 0, closeCodes: [] };
  let backlog = [];
  let socket;
  let open = true;
  const later = (retry) => setTimeout(() => open && retry(), RETRY_MS);

  function show(current) {
    const { figures, gap } = catchUp(current, backlog, mergeEvent);
    screen.figures = figures;
    if (gap) fetchAgain();
  }

  async function fetchAgain() {
    const mine = ++screen.fetches;
    const reply = await client.get(`/events/${event.id}/dashboard`).catch(() => null);
    if (mine !== screen.fetches) return;
    if (reply?.status === 200) show(reply.body);
    else later(fetchAgain);
  }

  function hear(message) {
    if (['following', 'resync'].includes(message.type)) {
      backlog = [];
      fetchAgain();
    } else if (['sale', 'reversal'].includes(message.type)) {
      backlog = remember(backlog, [message]);
      if (screen.figures) show(screen.figures);
    }
  }

  function connect() {
    socket = new WebSocket(`${server.url}/live`)
      .on('open', () => {
        socket.send(JSON.stringify({ type: 'auth', accessToken: person.token }));
        socket.send(JSON.stringify({ type: 'follow', eventId: event.id }));
      })
      .on('message', (data) => hear(JSON.parse(data)))
      .on('error', (error) => t.diagnostic(`socket: ${error.message}`))
      .on('close', (code) => {
        screen.closeCodes.push(code);
        if (code !== CLOSE_UNAUTHORIZED) later(connect);
      });
  }

  t.after(() => {
    open = false;
    socket.terminate();
  });
  connect();
  await until(() => screen.figures);
  screen.shows = (books) => until(() => isDeepStrictEqual(headline(screen.figures), books));
  return screen;
}
