import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { catchUp } from '#core/sequence';
import { BALANCE_FIGURES, mergeSettlement } from '#core/settlement';
import { assertSoundBooks } from '../support/books.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { createOrganization } from '../support/world.js';
import { pay, setTerms, settlementOf } from './support.js';

const server = useTestServer();

const step = fc.record({
  kind: fc.constantFrom(
    ...['link', 'link', 'generate', 'generate', 'guest', 'online'],
    ...['refund', 'goodwill', 'withdraw', 'void'],
    ...['eventTerms', 'ownTerms', 'dropTerms', 'payment', 'changeRole'],
  ),
  who: fc.nat(2),
  which: fc.nat(50),
  quantity: fc.integer({ min: 1, max: 4 }),
  cents: fc.integer({ min: 1, max: 9999 }),
  hundredths: fc.nat(10_000),
});

/** What each kind of step does. `madeAsManager` gathers the sales that the event's terms leave out. */
function actionsOn({ organizer, refund, shop }, event, madeAsManager) {
  const [sales, tickets] = [[], []];
  const take = (list, which) => list.splice(which % list.length, 1)[0];
  const sell = async ({ quantity, cents }, sellerCode) =>
    sales.push({
      quantity,
      cents,
      ...(await event.sell({ quantity, amountCents: cents, sellerCode })),
    });
  return {
    online: (_person, details) => sell(details),
    link: (person, details) => person.role === 'seller' && sell(details, person.sellerCode),
    async generate(person, { quantity }) {
      const order = await event.generate(person, { quantity });
      if (person.role !== 'seller') madeAsManager.add(order.orderId);
      tickets.push(...order.tickets);
    },
    guest: (person, { quantity }) => event.generate(person, { quantity, kind: 'invitation' }),
    async refund(_person, { which, quantity }) {
      const sale = take(sales, which);
      if (!sale) return;
      assert.equal(
        (await refund(sale, { quantity: Math.min(quantity, sale.quantity) })).status,
        201,
      );
    },
    async goodwill(_person, { which, cents }) {
      const sale = take(sales, which);
      const amountCents = Math.min(cents, sale?.cents);
      if (sale) assert.equal((await refund(sale, { amountCents })).status, 201);
    },
    withdraw: (_person, { which }) =>
      sales.length &&
      shop.ok.post('/shop/withdrawals', { saleReference: take(sales, which).reference }),
    void: (_person, { which }) =>
      tickets.length && organizer.ok.post(`/tickets/${take(tickets, which).id}/void`),
    eventTerms: (_person, { hundredths, which }) =>
      setTerms(organizer, event, hundredths / 100, which),
    ownTerms: (person, { hundredths, which }) =>
      setTerms(organizer, event, hundredths / 100, which, person),
    dropTerms: ({ membershipId }) =>
      organizer.ok.delete(`/events/${event.id}/commission/${membershipId}`),
    payment: (person, { cents, which }) =>
      pay(organizer, event, person, which % 2 ? -cents : cents),
    changeRole(person) {
      person.role = person.role === 'seller' ? 'promoter' : 'seller';
      return organizer.ok.patch(`/memberships/${person.membershipId}`, { role: person.role });
    },
  };
}

/** One person's figures from the rows of sales, terms and payments, in exact arithmetic. */
async function recount(event, { membershipId }, madeAsManager) {
  const rows = (text) => server.sql(text, [event.id, membershipId]);
  const total = (list, column) => list.reduce((sum, row) => sum + BigInt(row[column]), 0n);
  const sales = await rows(`select * from app.sales
    where event_id = $1 and seller_membership_id = $2 and channel in ('link', 'generated')`);
  const changes = await rows(`select membership_id, (percent * 100)::int as rate, per_ticket_cents
    from app.commission_terms where event_id = $1 and coalesce(membership_id, $2) = $2
    order by position`);
  const own = changes.findLast((change) => change.membership_id);
  const shared = changes.findLast((change) => !change.membership_id);
  const terms = own && own.rate !== null ? own : shared;
  const earning = terms === own ? sales : sales.filter(({ id }) => !madeAsManager.has(id));

  const generated = sales.filter(({ channel }) => channel === 'generated');
  const cash = total(generated, 'amount_cents');
  const commission = terms
    ? (total(earning, 'amount_cents') * BigInt(terms.rate) + 5000n) / 10_000n +
      total(earning, 'quantity') * BigInt(terms.per_ticket_cents)
    : 0n;
  const payments = await rows(
    'select * from app.payments where event_id = $1 and membership_id = $2',
  );
  const paid = total(payments, 'amount_cents');
  return [cash, commission, paid, cash - commission - paid].map(Number);
}

function figuresIn({ items }, { membershipId }) {
  const row = items.find((one) => one.membershipId === membershipId);
  return BALANCE_FIGURES.map((figure) => row?.[figure] ?? 0);
}

test('whatever happens, fetched and live balances equal a recount from the rows', async () => {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const people = await Promise.all(
    ['seller', 'seller', 'promoter'].map(async (role) => ({
      role,
      ...(await organization.invite(role)),
    })),
  );

  async function play(steps) {
    const ticketTypes = [{ name: 'General', priceCents: 1333 }];
    const event = await organization.createEvent({ capacity: 1000, ticketTypes });
    for (const { membershipId } of people) {
      await organizer.ok.put(`/memberships/${membershipId}/assignments/${event.id}`);
    }
    const madeAsManager = new Set();
    const actions = actionsOn(organization, event, madeAsManager);
    const live = await openSocket(server, organizer, [event]);
    let before = await settlementOf(organizer, event);

    for (const details of steps) {
      await actions[details.kind](people[details.who], details);
      const fetched = await settlementOf(organizer, event);
      const views = [fetched];
      if (fetched.seq > before.seq) {
        const change = await until(() => live.unread.find(({ seq }) => seq === fetched.seq));
        views.push(catchUp(before, [change], mergeSettlement).figures);
      }
      for (const person of people) {
        const expected = await recount(event, person, madeAsManager);
        for (const view of views) assert.deepEqual(figuresIn(view, person), expected);
      }
      before = fetched;
    }
    live.socket.close();
  }

  const histories = fc.array(step, { minLength: 20, maxLength: 30 });
  await fc.assert(fc.asyncProperty(histories, play), { seed: 35, numRuns: 6, endOnFailure: true });
  await assertSoundBooks(server);
});
