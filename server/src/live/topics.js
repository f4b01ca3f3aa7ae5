import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { Topic } from './topic.js';

/** The audience of organizers and promoters. A seller's audience is their membership. */
const WHOLE_EVENT = '00000000-0000-0000-0000-000000000000';
const TICK_MS = 50;
/** A few milliseconds of writing, after which requests get their turn. */
const WRITES_A_TURN = 100;

const messageOf = (eventId, change, seq, milestones) => ({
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
  ...(change.news && { news: true }),
  ...(change.byManager && { byManager: true }),
  ...(change.withdrawn && { withdrawn: true }),
  ...(milestones && { milestones }),
});

/**
 * Who listens to what. Messages go out at once after a quiet spell, and otherwise together
 * once a tick, so a rush costs one write per socket per tick.
 */
export class Topics {
  #byEvent = new Map();
  #waiting = new Set();
  #isTicking = false;
  #spreadFor;

  constructor(spreadFor) {
    this.#spreadFor = spreadFor;
  }

  join(eventId, audience, outlet) {
    if (!this.#byEvent.has(eventId)) this.#byEvent.set(eventId, new Map());
    const topics = this.#byEvent.get(eventId);
    if (!topics.has(audience)) topics.set(audience, new Topic(eventId, audience));
    const topic = topics.get(audience);
    topic.outlets.set(outlet, topic.count);
    outlet.topics.add(topic);
    return topic;
  }

  leave(topic, outlet) {
    const { eventId, audience, outlets } = topic;
    outlet.topics.delete(topic);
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
      if (everything)
        this.#queue(everything, messageOf(eventId, change, change.seq, change.milestones));
      if (own) this.#queue(own, messageOf(eventId, change, change.sellerSeq));
    }
  }

  announceArrivals({ eventId, sellerId }) {
    for (const audience of [WHOLE_EVENT, sellerId]) {
      const topic = this.#byEvent.get(eventId)?.get(audience);
      if (topic) this.#queue(topic, { type: 'arrivals', eventId });
    }
  }

  /** `audience` is one audience, 'sellers', or nothing for every reader. */
  announceResync({ eventId, audience }) {
    const isMeant = (topic) =>
      !audience ||
      audience === topic.audience ||
      (audience === 'sellers' && topic.audience !== WHOLE_EVENT);
    this.#resync(this.#topicsOf(eventId).filter(isMeant));
  }

  resyncAll() {
    this.#resync([...this.#byEvent.keys()].flatMap((eventId) => this.#topicsOf(eventId)));
  }

  followersOf(eventId) {
    return this.#topicsOf(eventId).reduce((count, { outlets }) => count + outlets.size, 0);
  }

  #topicsOf(eventId) {
    return [...(this.#byEvent.get(eventId)?.values() ?? [])];
  }

  #resync(topics) {
    const readers = new Set(topics.flatMap(({ outlets }) => [...outlets.keys()]));
    const spreadMs = this.#spreadFor('resync', readers.size);
    for (const topic of topics)
      this.#queue(topic, { type: 'resync', eventId: topic.eventId, spreadMs });
  }

  #queue(topic, message) {
    topic.add(message);
    this.#waiting.add(topic);
    if (!this.#isTicking) this.#tickUntilQuiet();
  }

  async #tickUntilQuiet() {
    this.#isTicking = true;
    await nextTurn();
    while (this.#waiting.size > 0) {
      await Promise.all([this.#writeRound(), sleep(TICK_MS)]);
    }
    this.#isTicking = false;
  }

  async #writeRound() {
    const counts = new Map([...this.#waiting].map((topic) => [topic, topic.count]));
    this.#waiting.clear();
    let writes = 0;
    for (const topic of counts.keys()) {
      for (const outlet of topic.outlets.keys()) {
        // It has had this round's messages, together with those of an earlier topic.
        if (topic.outlets.get(outlet) >= counts.get(topic)) continue;
        outlet.catchUp();
        writes += 1;
        if (writes % WRITES_A_TURN === 0) await nextTurn();
      }
    }
    for (const [topic, count] of counts) topic.forget(count);
  }
}
