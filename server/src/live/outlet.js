import { translateRefusal } from '../language/translate.js';
import { framed, prepared } from './frames.js';

const MOST_UNREAD_BYTES = 1024 * 1024;

/** The writing end of one socket. */
export class Outlet {
  topics = new Set();
  /** How its topics' messages are framed. */
  frame = framed;
  #socket;
  #stream;
  #locale;
  #held = null;
  #heldBytes = 0;

  constructor(socket, stream, locale) {
    this.#socket = socket;
    this.#stream = stream;
    this.#locale = locale;
  }

  write(bytes) {
    if (this.#socket.readyState !== this.#socket.OPEN) return;
    if (this.#stream.writableLength > MOST_UNREAD_BYTES) this.#socket.terminate();
    else this.#stream.write(bytes);
  }

  send(messages) {
    const worded = (one) => (one.type === 'error' ? translateRefusal(this.#locale, one) : one);
    if (messages.length > 0) this.write(framed(messages.map(worded).map(prepared)));
  }

  /** Writes, in one go, all that its topics have for it. A rush calls this 100,000 times a second. */
  catchUp() {
    if (this.topics.size > 1) this.#stream.cork();
    for (const topic of this.topics) {
      const parcel = topic.take(this);
      if (parcel) this.#deliver(parcel);
    }
    this.#stream.uncork();
  }

  #deliver(parcel) {
    if (!this.#held) return this.write(parcel.bytes);
    this.#held.push(parcel);
    this.#heldBytes += parcel.bytes.length;
    if (this.#heldBytes > MOST_UNREAD_BYTES) this.#socket.terminate();
  }

  /** Keeps sales back while the reader's rights are in doubt. */
  hold() {
    this.#held = [];
    this.#heldBytes = 0;
  }

  /** Writes what was kept back, less any of a topic that the reader has left. */
  release() {
    const held = this.#held.filter(({ topic }) => this.topics.has(topic));
    this.#held = null;
    if (held.length > 0) this.write(Buffer.concat(held.map(({ bytes }) => bytes)));
  }
}
