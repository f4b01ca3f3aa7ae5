// The server's copy of ws, since React Native's tooling pins an older one.
import NodeWebSocket from '../../../../node_modules/ws';
import { network } from './network';

/** A real connection that, like a phone's, reports a failure by closing and never by throwing. */
export class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
    this.on('close', () => network.sockets.delete(this));
    network.sockets.add(this);
    if (!network.isUp) this.terminate();
  }
}
