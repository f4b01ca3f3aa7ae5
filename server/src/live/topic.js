import { framed } from './frames.js';

/**
 * One audience of one event. Writing to thousands of sockets takes a while, so each has its own
 * place in the messages, and the last to be written to gets all that has come up to that moment.
 */
export class Topic {
  /** Outlet → how many of this topic's messages it has taken. */
  outlets = new Map();
  #frames = [];
  #count = 0;
  #lastTaken = {};

  constructor(eventId, audience) {
    Object.assign(this, { eventId, audience });
  }

  get count() {
    return this.#count;
  }

  add(message) {
    this.#frames.push(framed([message]));
    this.#count += 1;
  }

  /** The messages that the outlet has not had yet, as `{topic, bytes}`; nothing if there are none. */
  take(outlet) {
    const from = this.outlets.get(outlet) ?? this.#count;
    if (from === this.#count) return undefined;
    this.outlets.set(outlet, this.#count);
    // Neighbouring outlets are at the same place, and share one buffer.
    if (this.#lastTaken.from !== from || this.#lastTaken.to !== this.#count) {
      const bytes = Buffer.concat(this.#frames.slice(from - this.#count));
      this.#lastTaken = { from, to: this.#count, parcel: { topic: this, bytes } };
    }
    return this.#lastTaken.parcel;
  }

  /** Drops the first `count` messages ever added, once every outlet has had them. */
  forget(count) {
    this.#frames.splice(0, this.#frames.length - (this.#count - count));
    this.#lastTaken = {};
  }
}
