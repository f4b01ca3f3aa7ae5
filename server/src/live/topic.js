import { prepared } from './frames.js';

/**
 * One audience of one event. Writing to thousands of sockets takes a while, so each has its own
 * place in the messages, and the last to be written to gets all that has come up to that moment.
 */
export class Topic {
  /** Outlet → how many of this topic's messages it has taken. */
  outlets = new Map();
  #messages = [];
  #count = 0;
  /** A way of framing → the parcel that was last made in it. */
  #parcels = new Map();

  constructor(eventId, audience) {
    Object.assign(this, { eventId, audience });
  }

  get count() {
    return this.#count;
  }

  add(message) {
    this.#messages.push(prepared(message));
    this.#count += 1;
  }

  /** The messages that the outlet has not had yet, as `{topic, bytes}`; nothing if there are none. */
  take(outlet) {
    const from = this.outlets.get(outlet) ?? this.#count;
    if (from === this.#count) return undefined;
    this.outlets.set(outlet, this.#count);
    // Neighbouring outlets are at the same place, and share one buffer.
    const last = this.#parcels.get(outlet.frame);
    if (last?.from === from && last.to === this.#count) return last;
    const bytes = outlet.frame(this.#messages.slice(from - this.#count));
    const parcel = { topic: this, from, to: this.#count, bytes };
    this.#parcels.set(outlet.frame, parcel);
    return parcel;
  }

  /** Drops the first `count` messages ever added, once every outlet has had them. */
  forget(count) {
    this.#messages.splice(0, this.#messages.length - (this.#count - count));
    this.#parcels.clear();
  }
}
