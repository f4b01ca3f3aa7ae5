import { Connection } from './connection.js';
import { spreadOn } from './spread.js';
import { Topics } from './topics.js';

/** This process's sockets, fed by the database's notifications. */
export class Hub {
  /** Every open connection → whose it is, once known. */
  #userIds = new Map();
  #stopListening;
  /** Rises with everything that the database announces, or may have. */
  heard = 0;

  constructor({ database, log, settings }) {
    Object.assign(this, { database, log, spreadFor: spreadOn(settings) });
    this.topics = new Topics(this.spreadFor);
    this.#stopListening = database.listen({
      onMessage: (notification) => this.#hear(notification),
      onLost: () => this.#userIds.forEach((_userId, connection) => connection.warnUnavailable()),
      onResume: () => this.#assumeAnythingChanged(),
    });
  }

  /** Over how long the sockets should come back, should all of them be cut off at once. */
  get spreadMs() {
    return this.spreadFor('reconnect', this.#userIds.size);
  }

  accept(socket, stream, locale) {
    this.identify(new Connection(this, socket, stream, locale), null);
  }

  identify(connection, userId) {
    this.#userIds.set(connection, userId);
  }

  forget(connection) {
    this.#userIds.delete(connection);
  }

  close() {
    this.#stopListening();
    for (const connection of this.#userIds.keys()) connection.close();
  }

  #hear(notification) {
    this.heard += 1;
    if (notification.kind === 'changes') this.topics.announceChanges(notification);
    if (notification.kind === 'resync') this.topics.announceResync(notification);
    if (notification.kind === 'arrivals') this.topics.announceArrivals(notification);
    if (notification.kind === 'access') {
      this.#userIds.forEach((userId, connection) => {
        if (userId === notification.userId) connection.recheck();
      });
    }
  }

  #assumeAnythingChanged() {
    this.heard += 1;
    for (const connection of this.#userIds.keys()) connection.recheck();
    this.topics.resyncAll();
  }
}
