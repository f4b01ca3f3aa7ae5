/** This many phones may all fetch at once. */
const AT_ONCE = 20;
/** What each further phone adds: more than its fetches take, so that sales fit in between. */
const MS_A_PHONE = { resync: 40, reconnect: 60 };

/** The `spreadMs` of a message that so many sockets get. A small audience has none. */
export const spreadFor = (occasion, sockets) =>
  sockets > AT_ONCE ? (sockets - AT_ONCE) * MS_A_PHONE[occasion] : undefined;
