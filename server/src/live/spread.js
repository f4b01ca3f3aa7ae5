/** This many phones may all fetch at once. */
const AT_ONCE = 20;
/**
 * What each further phone adds: about what its fetches take. Sales go ahead of them in any case,
 * but phones that came faster would only queue up until their requests timed out.
 */
const MS_A_PHONE = {
  embedded: { resync: 40, reconnect: 60 },
  postgres: { resync: 20, reconnect: 30 },
};

/** Gives `spreadFor(occasion, sockets)`: the `spreadMs` of a message. A small audience has none. */
export function spreadOn({ databaseUrl }) {
  const pace = databaseUrl ? MS_A_PHONE.postgres : MS_A_PHONE.embedded;
  return (occasion, sockets) =>
    sockets > AT_ONCE ? (sockets - AT_ONCE) * pace[occasion] : undefined;
}
