import fastq from 'fastq';
import { formatCount } from '#core/money';
import { tooManyRequests } from './errors.js';
import { bearerToken } from './tokens.js';

export const turnLimits = { atOnce: 4, waiting: 1000 };

/**
 * Adds `request.inTurn(work)`. Each token has a queue of its own ahead of the database's, so a
 * runaway client waits for itself, and everyone else for only a few of its statements.
 */
export function takeTurns(app) {
  const queues = new Map();

  function openQueue(token) {
    const queue = fastq.promise(async (work) => work(), turnLimits.atOnce);
    queue.drain = () => queues.delete(token);
    queues.set(token, queue);
    return queue;
  }

  app.decorateRequest('hadTurn', false);
  app.decorateRequest('inTurn', async function (work) {
    const token = bearerToken(this);
    const queue = queues.get(token) ?? openQueue(token);
    // A request that has begun may have changed something, so it is never refused halfway.
    if (!this.hadTurn && queue.length() >= turnLimits.waiting) {
      const limit = `${formatCount(turnLimits.waiting)} can wait for an answer at once`;
      throw tooManyRequests(limit, '1 second');
    }
    this.hadTurn = true;
    return queue.push(work);
  });
}
