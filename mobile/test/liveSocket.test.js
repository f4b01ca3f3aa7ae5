import { openLiveSocket } from '../src/sync/socket';

let sockets;
let live;
let calls;
let announceToken;

class ScriptedSocket {
  static OPEN = 1;
  readyState = 0;
  sent = [];
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.readyState = 3;
  }
  emit(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
  accept() {
    this.readyState = ScriptedSocket.OPEN;
    this.onopen();
    this.emit({ type: 'ready' });
  }
  drop(code = 1006) {
    this.onclose({ code });
  }
}

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const latest = () => sockets.at(-1);

const expectRetryAfter = async (ms) => {
  const before = sockets.length;
  await wait(ms - 1);
  expect(sockets).toHaveLength(before);
  await wait(1);
  expect(sockets).toHaveLength(before + 1);
};

beforeEach(async () => {
  jest.useFakeTimers();
  global.WebSocket = ScriptedSocket;
  sockets = [];
  calls = {
    onReady: jest.fn(),
    onDown: jest.fn(),
    onRefused: jest.fn(),
    onSpread: jest.fn(),
    onMessage: jest.fn(),
  };
  const tokens = {
    renew: async (expired) => (expired ? 'renewed' : 'first'),
    subscribe: (listener) => {
      announceToken = listener;
      return () => {};
    },
  };
  live = openLiveSocket({ serverUrl: 'https://sales.example', tokens, ...calls });
  await wait(0);
});

afterEach(() => {
  live.close();
  jest.useRealTimers();
});

test('it retries after 1, 2, 4 and up to 30 seconds, and starts over once connected', async () => {
  expect(latest().url).toBe('wss://sales.example/live');
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    latest().drop();
    await expectRetryAfter(seconds * 1000);
  }
  latest().accept();
  latest().drop();
  await expectRetryAfter(1000);
});

test('heartbeats keep a connection, and 25 seconds of silence end it', async () => {
  latest().accept();
  for (let beat = 0; beat < 6; beat += 1) {
    await wait(10_000);
    latest().emit({ type: 'heartbeat' });
  }
  await wait(24_999);
  expect(calls.onDown).not.toHaveBeenCalled();
  await wait(1);
  expect(calls.onDown).toHaveBeenCalledTimes(1);
  expect(latest().readyState).not.toBe(ScriptedSocket.OPEN);
  await expectRetryAfter(1000);
});

test('a connection that never opens is given up', async () => {
  await expectRetryAfter(26_000);
});

test('a refreshed token is sent on the same connection', () => {
  latest().accept();
  announceToken('second');
  latest().emit({ type: 'ready' });
  expect(sockets).toHaveLength(1);
  expect(latest().sent.map(({ accessToken }) => accessToken)).toEqual(['first', 'second']);
  expect(calls.onReady).toHaveBeenCalledTimes(1);
});

test('an expired token is renewed with no outage, and a second refusal backs off', async () => {
  latest().accept();
  latest().drop(4401);
  await wait(0);
  expect(sockets).toHaveLength(2);
  expect(calls.onRefused).toHaveBeenCalledTimes(1);
  expect(calls.onDown).not.toHaveBeenCalled();
  latest().drop(4401);
  await expectRetryAfter(1000);
  latest().accept();
  expect(latest().sent).toEqual([{ type: 'auth', accessToken: 'renewed', batches: true }]);
});

test('it asks for batches, and hands on their messages in order', () => {
  const messages = [1, 2].map((seq) => ({ type: 'sale', eventId: 'a', seq }));
  latest().accept();
  expect(latest().sent[0].batches).toBe(true);
  latest().emit({ type: 'batch', messages });
  expect(calls.onMessage.mock.calls.flat()).toEqual(messages);
});

test('closing it stops the retries', async () => {
  latest().drop();
  live.close();
  await wait(60_000);
  expect(sockets).toHaveLength(1);
});

test('a server that says it cannot hear sales counts as down', async () => {
  latest().accept();
  latest().emit({ type: 'error', code: 'unavailable' });
  expect(calls.onDown).toHaveBeenCalledTimes(1);
  await expectRetryAfter(1000);
});

test('a busy server’s phones come back in turns, over the time that its heartbeat gave', async () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.25);
  latest().accept();
  latest().emit({ type: 'heartbeat', spreadMs: 20_000 });
  expect(calls.onSpread).toHaveBeenCalledWith(20_000);
  latest().drop();
  await expectRetryAfter(6000);
});
