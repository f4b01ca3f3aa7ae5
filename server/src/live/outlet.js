import { framed } from './frames.js';

const MOST_UNREAD_BYTES = 1024 * 1024;

/** The writing end of one socket. */
export class Outlet {
  #socket;
  #stream;
  #held = null;
  #heldBytes = 0;

  constructor(socket, stream) {
    this.#socket = socket;
    this.#stream = stream;
  }

  write(bytes) {
    if (this.#socket.readyState !== this.#socket.OPEN) return;
    if (this.#stream.writableLength > MOST_UNREAD_BYTES) this.#socket.terminate();
    else this.#stream.write(bytes);
  }

  send(messages) {
    if (messages.length > 0) this.write(framed(messages));
  }

  /** Gives the stream, for the caller to uncork. */
  cork() {
    this.#stream.cork();
    return this.#stream;
  }

  deliver(topic, bytes) {
    if (!this.#held) return this.write(bytes);
    this.#held.push({ topic, bytes });
    this.#heldBytes += bytes.length;
    if (this.#heldBytes > MOST_UNREAD_BYTES) this.#socket.terminate();
  }

  /** Keeps sales back while the reader's rights are in doubt. */
  hold() {
    this.#held = [];
    this.#heldBytes = 0;
  }

  /** Sends what was kept back, from the topics that the reader is still in. */
  release() {
    const held = this.#held;
    this.#held = null;
    for (const { topic, bytes } of held) if (topic.outlets.has(this)) this.write(bytes);
  }
}
