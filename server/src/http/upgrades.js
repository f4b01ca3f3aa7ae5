import { IncomingMessage } from 'node:http';

const asksToUpgrade = Symbol('asksToUpgrade');

/**
 * Java's HTTP client and `curl --http2` offer an upgrade to HTTP/2 with ordinary requests. Node.js 20
 * hands every upgrade to the socket server, which would refuse them, unless `upgrade` is false.
 */
export class UpgradesOnlyToWebSocket extends IncomingMessage {
  get upgrade() {
    return this[asksToUpgrade] && this.headers.upgrade?.toLowerCase() === 'websocket';
  }

  set upgrade(value) {
    this[asksToUpgrade] = value;
  }
}
