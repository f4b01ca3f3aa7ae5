import { socketRules } from '#core/socket';
import { formats } from '../http/formats.js';

const notFound = (eventId) => ({
  type: 'error',
  eventId,
  code: 'not_found',
  message: 'Event not found',
});

const tooMany = (eventId) => ({
  type: 'error',
  eventId,
  code: 'too_many_follows',
  message: `One connection can follow at most ${socketRules.follows} events`,
});

/**
 * The events that one socket follows. Fan-out bypasses row security, so the audience of each is
 * whatever the database, asked as that person, says it is.
 */
export class Follows {
  #hub;
  #outlet;
  /** Event id → its topic, or null until the database has been asked. */
  #topics = new Map();
  #unanswered = [];

  constructor(hub, outlet) {
    this.#hub = hub;
    this.#outlet = outlet;
  }

  get hasUnanswered() {
    return this.#unanswered.length > 0;
  }

  add(written) {
    const eventId = formats.uuid.clean(written);
    if (!eventId) return this.#outlet.send([notFound(written)]);
    if (!this.#topics.has(eventId)) {
      if (this.#topics.size >= socketRules.follows) return this.#outlet.send([tooMany(eventId)]);
      this.#topics.set(eventId, null);
    }
    if (!this.#unanswered.includes(eventId)) this.#unanswered.push(eventId);
  }

  remove(eventId) {
    this.#leave(eventId);
    this.#topics.delete(eventId);
    this.#unanswered = this.#unanswered.filter((id) => id !== eventId);
  }

  clear() {
    for (const eventId of this.#topics.keys()) this.remove(eventId);
  }

  async answer(sessionId) {
    const eventIds = this.#unanswered.splice(0);
    const { heard } = this.#hub;
    let events = await this.#place(sessionId, eventIds);
    // A sale announced between reading seq and joining will never be sent, so seq must count it.
    if (this.#hub.heard !== heard) events = await this.#place(sessionId, eventIds);
    this.#outlet.send(
      events.map(({ id, seq }) => ({
        type: 'following',
        eventId: id,
        seq,
        spreadMs: this.#hub.spreadFor('resync', this.#hub.topics.followersOf(id)),
      })),
    );
  }

  recheck(sessionId) {
    const joined = [...this.#topics.keys()].filter((eventId) => this.#topics.get(eventId));
    return this.#place(sessionId, joined);
  }

  /** Puts the socket in the right topic of each event, and gives the events that it may see. */
  async #place(sessionId, eventIds) {
    const visible = await this.#read(sessionId, eventIds);
    const placed = [];
    const messages = [];
    for (const eventId of eventIds.filter((id) => this.#topics.has(id))) {
      const event = visible.get(eventId);
      if (!event) {
        this.remove(eventId);
        messages.push(notFound(eventId));
        continue;
      }
      const before = this.#topics.get(eventId);
      if (before?.audience !== event.audience) {
        this.#leave(eventId);
        this.#topics.set(eventId, this.#hub.topics.join(eventId, event.audience, this.#outlet));
        if (before) messages.push({ type: 'resync', eventId });
      }
      placed.push(event);
    }
    this.#outlet.send(messages);
    return placed;
  }

  async #read(sessionId, eventIds) {
    if (eventIds.length === 0) return new Map();
    const { rows } = await this.#hub.database.asMember(
      sessionId,
      ({ query }) =>
        query({
          name: 'followed-events',
          text: 'select id, audience, seq from app.my_events where id = any($1)',
          values: [eventIds],
        }),
      { lane: 'read' },
    );
    return new Map(rows.map((event) => [event.id, event]));
  }

  #leave(eventId) {
    const topic = this.#topics.get(eventId);
    if (topic) this.#hub.topics.leave(topic, this.#outlet);
  }
}
