import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createQueue } from '../../src/database/queue.js';

/** A queue on a clock that only its work moves. `ask` resolves once that work is done. */
function onePlace(t) {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const queue = createQueue({ places: 1, patienceMs: 60_000 });
  const served = [];
  async function ask(lane, ms = 5) {
    const leave = await queue.enter(lane);
    served.push(lane);
    now += ms;
    leave();
  }
  const askMany = (length, ...work) => Array.from({ length }, () => ask(...work));
  return { served, ask, askMany };
}

test('a checkout waits only for the work under way', async (t) => {
  const { served, ask, askMany } = onePlace(t);
  await Promise.all([...askMany(100, 'read'), ...askMany(4, 'bulk', 100), ask('checkout')]);
  assert.equal(served.indexOf('checkout'), 1);
});

test('a checkout of several statements waits for one long step, not one each', async (t) => {
  const { served, ask, askMany } = onePlace(t);
  const steps = askMany(3, 'bulk', 100);
  await ask('checkout');
  await ask('checkout');
  await Promise.all(steps);
  assert.deepEqual(served, ['bulk', 'checkout', 'checkout', 'bulk', 'bulk']);
});

test('a rush of checkouts starves no other lane', async (t) => {
  const { served, askMany } = onePlace(t);
  await Promise.all(['checkout', 'write', 'read', 'bulk'].flatMap((lane) => askMany(200, lane)));
  const turnsOf = (lane) => served.slice(0, 230).filter((each) => each === lane).length;
  assert.deepEqual(['checkout', 'write', 'read', 'bulk'].map(turnsOf), [160, 40, 20, 10]);
});

test('of ten connections, two are kept for checkouts, and bulk work gets three', async () => {
  const queue = createQueue({ places: 10, patienceMs: 1 });
  async function admitted(lane) {
    const tries = await Promise.allSettled(Array.from({ length: 10 }, () => queue.enter(lane)));
    return tries.filter(({ status }) => status === 'fulfilled').length;
  }
  assert.deepEqual([await admitted('bulk'), await admitted('read')], [3, 5]);
  assert.deepEqual([await admitted('write'), await admitted('checkout')], [0, 2]);
});

test('work that gave up waiting takes no place', async () => {
  const queue = createQueue({ places: 1, patienceMs: 1 });
  const leave = await queue.enter('read');
  await assert.rejects(queue.enter('read'), /no connection came free/);
  leave();
  await queue.enter('read');
});
