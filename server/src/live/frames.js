import { Sender } from 'ws';

const TEXT = { fin: true, opcode: 1 };

/**
 * Messages as the bytes that go on the wire, one WebSocket frame each. `ws` would frame a message
 * anew for every socket; these bytes are made once and written to all of them.
 */
export const framed = (messages) =>
  Buffer.concat(
    messages.flatMap((message) => Sender.frame(Buffer.from(JSON.stringify(message)), TEXT)),
  );
