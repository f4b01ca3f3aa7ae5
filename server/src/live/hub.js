import { socketRules } from '#core/socket';
import { Connection } from './connection.js';
import { framed } from './frames.js';
import { Topics } from './topics.js';

const HEARTBEAT = framed([{ type: 'heartbeat' }]);

/** This process's sockets, fed by the database's notifications. */
export class Hub {
  topics = new Topics();
  /** Every open connection → whose it is, once known. */
  #userIds = new Map();
  #heartbeat;
  #stopListening;

  constructor({ database, log }) {
    Object.assign(this, { database, log });
    this.#heartbeat = setInterval(() => {
      for (const connection of this.#userIds.keys()) connection.beat(HEARTBEAT);
    }, socketRules.heartbeatMs).unref();
    this.#stopListening = database.listen({
      onMessage: (notification) => this.#hear(notification),
      onResume: () => this.#assumeAnythingChanged(),
    });
  }

  accept(socket, stream) {
    this.identify(new Connection(this, socket, stream), null);
  }

  identify(connection, userId) {
    this.#userIds.set(connection, userId);
  }

  forget(connection) {
    this.#userIds.delete(connection);
  }

  close() {
    clearInterval(this.#heartbeat);
    this.#stopListening();
  }

  #hear(notification) {
    if (notification.kind === 'changes') this.topics.announceChanges(notification);
    if (notification.kind === 'resync') this.topics.announceResync(notification);
    if (notification.kind === 'access') {
      this.#userIds.forEach((userId, connection) => {
        if (userId === notification.userId) connection.recheck();
      });
    }
  }

  #assumeAnythingChanged() {
    for (const connection of this.#userIds.keys()) connection.recheck();
    this.topics.resyncAll();
  }
}
