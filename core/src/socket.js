/** What both ends of `/live` agree on. */
export const socketRules = {
  /** The server sends `heartbeat` this often. */
  heartbeatMs: 10_000,
  /** A client that has heard nothing for this long takes the connection for dead. */
  silenceMs: 25_000,
  authenticateWithinMs: 10_000,
  messageBytes: 4096,
  follows: 1000,
};

export const CLOSE_UNAUTHORIZED = 4401;
