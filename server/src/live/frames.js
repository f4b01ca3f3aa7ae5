import { Sender } from 'ws';

const TEXT = { fin: true, opcode: 1 };

/**
 * JSON texts as the bytes that go on the wire, one WebSocket frame each. `ws` would frame a message
 * anew for every socket; these bytes are made once and written to all of them.
 */
export const framed = (texts) =>
  Buffer.concat(texts.flatMap((text) => Sender.frame(Buffer.from(text), TEXT)));

/** The same in a single frame. Being handed a message costs a phone more than reading it does. */
export const framedAsBatch = (texts) =>
  framed(texts.length > 1 ? [`{"type":"batch","messages":[${texts}]}`] : texts);
