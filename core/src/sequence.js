/** Outlasts the slowest fetch (15 s) at 200 sales a second. */
const BACKLOG_LENGTH = 3000;

/**
 * An event's backlog: its latest `sale` and `reversal` messages. Keeping them is what lets a reply
 * that was slow to arrive catch up. Start a new one (`[]`) on `following` and on `resync`.
 */
export const remember = (backlog, messages) => backlog.concat(messages).slice(-BACKLOG_LENGTH);

/**
 * Brings fetched figures up to date. Messages at or below their `seq` are dropped, and the rest are
 * merged in order as far as the first missing one; `gap` then says to fetch again. With nothing to
 * merge, the very same `figures` come back.
 */
export function catchUp(figures, backlog, merge) {
  const newer = backlog.filter(({ seq }) => seq > figures.seq).sort((a, b) => a.seq - b.seq);
  const changes = [];
  let { seq } = figures;
  for (const message of newer) {
    if (message.seq !== seq + 1) continue;
    changes.push(message);
    seq += 1;
  }
  return {
    figures: changes.length ? { ...merge(figures, changes), seq } : figures,
    changes,
    gap: newer.some((message) => message.seq > seq),
  };
}
