import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertSoundBooks, openBooks } from '../support/books.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const FEE = 7;

const maybe = (min, max) => fc.option(fc.integer({ min, max }), { nil: undefined, freq: 2 });
const lives = fc.record({
  quantity: fc.integer({ min: 1, max: 6 }),
  amountCents: fc.nat(1000),
  steps: fc.array(
    fc.option(fc.record({ quantity: maybe(1, 2), amountCents: maybe(1, 300) }), {
      nil: 'withdraw',
    }),
    { maxLength: 5 },
  ),
});

/** The rules of docs/shop.md: a sale after one step, or nothing if the step is refused. */
function after(sale, step) {
  const { quantity, amountCents, tickets, cents, goodwill } = sale;
  if (step === 'withdraw') {
    const isWhole = tickets === quantity && cents === amountCents;
    return (isWhole || sale.withdrawn) && { ...sale, tickets: 0, cents: 0, withdrawn: true };
  }
  const taken = step.quantity ?? (step.amountCents ? 0 : tickets);
  const share = Math.min(cents, Math.floor(((amountCents - goodwill) * taken) / quantity));
  const returned = step.amountCents ?? (taken === tickets ? cents : share);
  if (taken > tickets || returned > cents || tickets + cents === 0) return false;
  const left = { tickets: tickets - taken, cents: cents - returned };
  return { ...sale, ...left, goodwill: taken ? goodwill : goodwill + returned };
}

test('any refunds and withdrawals, over many sales at once, end on what the rules give', async () => {
  const { event, refund, withdraw, headline, report } = await openBooks(server, { capacity: 1000 });
  async function live({ steps, ...order }) {
    const sold = await event.sell({ ...order, feeCents: FEE });
    let sale = { ...order, tickets: order.quantity, cents: order.amountCents, goodwill: 0 };
    for (const step of steps) {
      const { status } = await (step === 'withdraw' ? withdraw(sold) : refund(sold, step));
      assert.equal(status === 409, !after(sale, step), JSON.stringify({ sale, step, status }));
      sale = after(sale, step) || sale;
    }
    return sale;
  }

  const sales = await Promise.all(fc.sample(lives, { seed: 14, numRuns: 80 }).map(live));
  const standing = sales.filter(({ withdrawn }) => !withdrawn);
  const total = (field) => standing.reduce((sum, sale) => sum + sale[field], 0);
  const [gross, revenue, fees] = [total('amountCents'), total('cents'), FEE * standing.length];
  assert.deepEqual(await headline(), [total('tickets'), revenue]);
  assert.deepEqual(await report(), [gross, fees, gross - revenue, revenue - fees]);
  await assertSoundBooks(server);
});
