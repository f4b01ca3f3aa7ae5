import { retryRaces } from '../../database/retry.js';
import { ApiError } from '../../http/errors.js';

// The database tells sockets of each sale in a group up to this size.
const LARGEST_GROUP = 200;

/**
 * Stores shop sales. While one statement is under way for a shop, its further sales wait and go
 * together in the next, so a rush takes one lock and one commit a group, and a lone sale no delay.
 */
export function createRecorder(database) {
  const waitingByShop = new Map();

  async function record(shopKeyId, sales, allOrNothing) {
    const { rows } = await retryRaces(() =>
      database.query({
        name: 'record-shop-sales',
        text: 'select * from private.record_shop_sales($1, $2, $3)',
        values: [shopKeyId, JSON.stringify(sales), allOrNothing],
      }),
    );
    return rows.map((row) => ({ ...row, tickets: row.codes.map((code) => ({ code })) }));
  }

  async function drain(shopKeyId, waiting) {
    while (waiting.length) {
      const group = waiting.splice(0, LARGEST_GROUP);
      const sales = group.map(({ sale }) => sale);
      const answers = record(shopKeyId, sales, false);
      await Promise.allSettled([answers]);
      // The next group sets off first, so that the database works while these replies are written.
      setImmediate(() => {
        group.forEach(({ resolve }, index) => resolve(answers.then((all) => all[index])));
      });
    }
    waitingByShop.delete(shopKeyId);
  }

  return {
    recordBatch: (shopKeyId, sales) => record(shopKeyId, sales, true),

    async recordSale(shopKeyId, sale) {
      const { refusal, ...answer } = await new Promise((resolve) => {
        const waiting = waitingByShop.get(shopKeyId) ?? [];
        waiting.push({ sale, resolve });
        if (waitingByShop.has(shopKeyId)) return;
        waitingByShop.set(shopKeyId, waiting);
        drain(shopKeyId, waiting);
      });
      if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message);
      return answer;
    },
  };
}
