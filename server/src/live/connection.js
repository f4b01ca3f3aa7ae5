import { CLOSE_UNAUTHORIZED, socketRules } from '#core/socket';
import { isUnavailable } from '../database/index.js';
import { findSession } from '../http/access.js';
import { Follows } from './follows.js';
import { framedAsBatch } from './frames.js';
import { Outlet } from './outlet.js';

const CLOSE_TOO_MANY_MESSAGES = 1008;
const CLOSE_SERVER_ERROR = 1011;
const CLOSE_TRY_LATER = 1013;
const MOST_MESSAGES_A_BEAT = 5000;
const WARNING_MS = 60_000;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const INVALID_MESSAGE = {
  type: 'error',
  code: 'invalid_message',
  message: 'Send a JSON object of type auth, follow or unfollow',
};
const UNAVAILABLE = {
  type: 'error',
  code: 'unavailable',
  message: 'Sales cannot be heard for now',
};

function parse(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/** One socket: who is behind it, and what they ask for. */
export class Connection {
  #hub;
  #socket;
  #outlet;
  #follows;
  #token;
  #sessionId;
  #deadline;
  #heartbeat;
  /** The types of message to send once the token has been checked. Any at all call for a check. */
  #afterCheck = [];
  #isWorking = false;
  #isOver = false;
  #heardAt = performance.now();
  #messagesThisBeat = 0;

  constructor(hub, socket, stream, locale) {
    this.#hub = hub;
    this.#socket = socket;
    this.#outlet = new Outlet(socket, stream, locale);
    this.#follows = new Follows(hub, this.#outlet);
    this.#expireIn(socketRules.authenticateWithinMs);
    // Each socket keeps its own time: thousands beating at once would hold up sales.
    this.#heartbeat = setInterval(() => this.#beat(), socketRules.heartbeatMs);
    socket.on('message', (data) => this.#receive(data));
    socket.on('pong', () => (this.#heardAt = performance.now()));
    socket.on('close', () => this.#end());
  }

  /** Something about this person changed. Nothing more reaches them until it has been looked at. */
  recheck() {
    if (this.#token !== undefined) this.#checkThenSend('access');
  }

  /** Heartbeats alone would pass for a night without sales. */
  warnUnavailable() {
    if (this.#token !== undefined) this.#outlet.send([UNAVAILABLE]);
  }

  #beat() {
    this.#messagesThisBeat = 0;
    if (performance.now() - this.#heardAt > socketRules.silenceMs) return this.#socket.terminate();
    this.#socket.ping();
    if (this.#sessionId) this.#outlet.send([{ type: 'heartbeat', spreadMs: this.#hub.spreadMs }]);
  }

  #receive(data) {
    if (this.#isOver) return;
    this.#messagesThisBeat += 1;
    if (this.#messagesThisBeat > MOST_MESSAGES_A_BEAT) {
      return this.close(CLOSE_TOO_MANY_MESSAGES, 'Too many messages');
    }

    const { type, accessToken, batches, eventId } = parse(data);
    if (type === 'auth' && typeof accessToken === 'string') {
      this.#token = accessToken;
      if (batches === true) this.#outlet.frame = framedAsBatch;
      this.#checkThenSend('ready');
    } else if (type === 'auth' || this.#token === undefined) {
      this.close(CLOSE_UNAUTHORIZED, 'Send auth with an accessToken first');
    } else if (type === 'follow' && typeof eventId === 'string') {
      this.#follows.add(eventId);
      this.#work();
    } else if (type === 'unfollow' && typeof eventId === 'string') {
      this.#follows.remove(eventId.toLowerCase());
    } else {
      this.#outlet.send([INVALID_MESSAGE]);
    }
  }

  #checkThenSend(type) {
    if (!this.#afterCheck.includes(type)) this.#afterCheck.push(type);
    this.#work();
  }

  // One loop does all that needs the database, so checks and follows never overlap.
  async #work() {
    if (this.#isWorking) return;
    this.#isWorking = true;
    this.#outlet.hold();
    try {
      while (!this.#isOver && (this.#afterCheck.length > 0 || this.#follows.hasUnanswered)) {
        await (this.#afterCheck.length > 0 ? this.#check() : this.#follows.answer(this.#sessionId));
      }
    } catch (err) {
      if (!isUnavailable(err)) this.#hub.log.error({ err }, 'A live connection failed');
      this.close(isUnavailable(err) ? CLOSE_TRY_LATER : CLOSE_SERVER_ERROR, 'Try again soon');
    }
    this.#isWorking = false;
    this.#outlet.release();
  }

  async #check() {
    const messages = this.#afterCheck.splice(0).map((type) => ({ type }));
    this.#hub.database.assertListening();
    const session = await findSession(this.#hub.database, this.#token, 'read');
    if (this.#isOver) return;
    if (session?.kind !== 'member' || !session.hasAccess) {
      return this.close(CLOSE_UNAUTHORIZED, 'The session has ended');
    }

    this.#hub.identify(this, session.userId);
    this.#sessionId = session.id;
    this.#warnThenExpire(session.expiresAt);
    await this.#follows.recheck(session.id);
    this.#outlet.send(messages);
  }

  /** A client that renews its token when warned keeps its connection, and misses no sale. */
  #warnThenExpire(expiresAt) {
    const left = expiresAt - Date.now();
    this.#setDeadline(left - Math.min(WARNING_MS, left / 2), () => {
      this.#outlet.send([{ type: 'expiring' }]);
      this.#expireIn(expiresAt - Date.now());
    });
  }

  #expireIn(ms) {
    this.#setDeadline(ms, () => this.close(CLOSE_UNAUTHORIZED, 'No valid token'));
  }

  #setDeadline(ms, action) {
    clearTimeout(this.#deadline);
    this.#deadline = setTimeout(action, Math.min(ms, LONGEST_TIMER_MS));
  }

  close(code, reason) {
    this.#end();
    this.#socket.close(code, reason);
  }

  #end() {
    this.#isOver = true;
    clearInterval(this.#heartbeat);
    clearTimeout(this.#deadline);
    this.#follows.clear();
    this.#hub.forget(this);
  }
}
