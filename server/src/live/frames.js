import { Sender } from 'ws';

const TEXT = { fin: true, opcode: 1 };

const frameOf = (text) => Buffer.concat(Sender.frame(Buffer.from(text), TEXT));

/** `ws` would frame a message anew for every socket. This is made once and written to all of them. */
export function prepared(message) {
  const text = JSON.stringify(message);
  return { text, frame: frameOf(text) };
}

/** Prepared messages as the bytes that go on the wire, one WebSocket frame each. */
export const framed = (messages) => Buffer.concat(messages.map(({ frame }) => frame));

/** The same in a single frame. Being handed a message costs a phone more than reading it does. */
export const framedAsBatch = (messages) =>
  messages.length === 1
    ? messages[0].frame
    : frameOf(`{"type":"batch","messages":[${messages.map(({ text }) => text)}]}`);
