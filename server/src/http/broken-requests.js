import { maxHeaderSize, STATUS_CODES } from 'node:http';

const MALFORMED = [400, 'invalid_input', 'This is not valid HTTP. Percent-encode spaces in a URL'];
const REFUSALS = {
  HPE_HEADER_OVERFLOW: [
    413,
    'too_large',
    `The URL and headers are over the limit of ${maxHeaderSize / 1024} KB`,
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'too_slow', 'The request took too long to arrive. Try again'],
};

/** Answers what Node.js could not read as a request, in the shape of every other refusal. */
export function handleBrokenRequest(error, socket) {
  const [status, code, message] = REFUSALS[error.code] ?? MALFORMED;
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
