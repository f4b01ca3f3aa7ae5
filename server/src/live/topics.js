import { framed } from './frames.js';

/** The audience of organizers and promoters. A seller's audience is their membership. */
const WHOLE_EVENT = '00000000-0000-0000-0000-000000000000';
const TICK_MS = 50;

const messageOf = (eventId, change, seq) => ({
  type: change.type,
  eventId,
  seq,
  saleId: change.saleId,
  ticketTypeId: change.ticketTypeId,
  ticketTypeName: change.ticketTypeName,
  channel: change.channel,
  quantity: change.quantity,
  amountCents: change.amountCents,
  createdAt: new Date(change.createdAt).toISOString(),
  sellerId: change.sellerId ?? null,
  sellerName: change.sellerName ?? null,
});

/**
 * Who listens to what. A topic is one audience of one event. Its messages go out at once after a
 * quiet spell, and otherwise together once a tick, so a rush costs one write per socket per tick.
 */
export class Topics {
  #byEvent = new Map();
  #waiting = new Set();
  #isTicking = false;

  join(eventId, audience, outlet) {
    if (!this.#byEvent.has(eventId)) this.#byEvent.set(eventId, new Map());
    const topics = this.#byEvent.get(eventId);
    if (!topics.has(audience)) {
      topics.set(audience, { eventId, audience, outlets: new Set(), messages: [] });
    }
    topics.get(audience).outlets.add(outlet);
    return topics.get(audience);
  }

  leave({ eventId, audience, outlets }, outlet) {
    outlets.delete(outlet);
    if (outlets.size > 0) return;
    const topics = this.#byEvent.get(eventId);
    topics.delete(audience);
    if (topics.size === 0) this.#byEvent.delete(eventId);
  }

  announceChanges({ eventId, items }) {
    const topics = this.#byEvent.get(eventId);
    const everything = topics?.get(WHOLE_EVENT);
    for (const change of items) {
      const own = topics?.get(change.sellerId);
      if (everything) this.#queue(everything, messageOf(eventId, change, change.seq));
      if (own) this.#queue(own, messageOf(eventId, change, change.sellerSeq));
    }
  }

  /** `audience` is one audience, 'sellers', or nothing for every reader. */
  announceResync({ eventId, audience }) {
    for (const topic of this.#byEvent.get(eventId)?.values() ?? []) {
      const isForSellers = audience === 'sellers' && topic.audience !== WHOLE_EVENT;
      const isMeant = !audience || audience === topic.audience || isForSellers;
      if (isMeant && topic.messages.at(-1)?.type !== 'resync') {
        this.#queue(topic, { type: 'resync', eventId });
      }
    }
  }

  resyncAll() {
    for (const eventId of this.#byEvent.keys()) this.announceResync({ eventId });
  }

  #queue(topic, message) {
    topic.messages.push(message);
    this.#waiting.add(topic);
    if (this.#isTicking) return;
    this.#isTicking = true;
    setImmediate(this.#tick);
  }

  #tick = () => {
    this.#isTicking = this.#waiting.size > 0;
    if (!this.#isTicking) return;

    // A socket that follows several of these topics still gets a single write.
    const corked = [];
    const isShared = this.#waiting.size > 1;
    for (const topic of this.#waiting) {
      const bytes = framed(topic.messages.splice(0));
      for (const outlet of topic.outlets) {
        if (isShared) corked.push(outlet.cork());
        outlet.deliver(topic, bytes);
      }
    }
    this.#waiting.clear();
    for (const stream of corked) stream.uncork();
    setTimeout(this.#tick, TICK_MS).unref();
  };
}
