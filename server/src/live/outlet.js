import { translateRefusal } from '../language/translate.js';
import { framed } from './frames.js';

const MOST_UNREAD_BYTES = 1024 * 1024;

/** The writing end of one socket. */
export class Outlet {
  topics = new Set();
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
    if (messages.length > 0) this.write(framed(messages.map(worded)));
  }

  /** Writes `{topic, bytes}` parcels in one go, less any of a topic that the reader has left. */
  deliver(parcels) {
    if (this.#held) {
      this.#held.push(...parcels);
      for (const { bytes } of parcels) this.#heldBytes += bytes.length;
      if (this.#heldBytes > MOST_UNREAD_BYTES) this.#socket.terminate();
      return;
    }
    this.#stream.cork();
    for (const { topic, bytes } of parcels) if (topic.outlets.has(this)) this.write(bytes);
    this.#stream.uncork();
  }

  /** Keeps sales back while the reader's rights are in doubt. */
  hold() {
    this.#held = [];
    this.#heldBytes = 0;
  }

  release() {
    const held = this.#held;
    this.#held = null;
    this.deliver(held);
  }
}
