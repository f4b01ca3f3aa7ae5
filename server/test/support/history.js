import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '#core/time';
import { createOrganization, fromNow } from './world.js';

const pick = fc.nat(1000);
const type = fc.constantFrom('General', 'VIP');
const quantity = fc.integer({ min: 1, max: 4 });

/** Things that move an event's figures, for property tests. `createStage` acts them out. */
export const happenings = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      act: fc.constant('sell'),
      type,
      quantity,
      amountCents: fc.nat(9999),
      feeCents: fc.nat(200),
      seller: fc.option(pick, { freq: 2 }),
      age: fc.constantFrom(0, 0, 0, 20 * MINUTE, 5 * HOUR, 2 * DAY, 40 * DAY, 300 * DAY),
    }),
  },
  fc.record({
    act: fc.constant('generate'),
    kind: fc.constantFrom('ticket', 'invitation'),
    type,
    quantity,
    seller: pick,
  }),
  fc.record({ act: fc.constantFrom('refund', 'void'), pick }),
);

/** An organization with two sellers. `createEvent()` gives an event with `perform(happening)`. */
export async function createStage(server, fields) {
  const organization = await createOrganization(server, fields);
  const { organizer } = organization;
  const take = (list, index) => list.splice(index % list.length, 1)[0];

  async function createEvent(details) {
    const ticketTypes = [
      { name: 'General', priceCents: 1500 },
      { name: 'VIP', priceCents: 4000 },
    ];
    const event = await organization.createEvent({ capacity: 10_000, ticketTypes, ...details });
    const sellers = [];
    for (const displayName of ['Ana', 'Ben']) {
      sellers.push(await organization.invite('seller', { displayName, events: [event] }));
    }
    const refundable = [];
    const voidable = [];

    const acts = {
      async sell({ seller, age, ...sale }) {
        const sellerCode = seller === null ? undefined : sellers[seller % 2].sellerCode;
        const feeCents = Math.min(sale.feeCents, sale.amountCents);
        const sold = await event.sell({ ...sale, feeCents, sellerCode, createdAt: fromNow(-age) });
        refundable.push(...sold.tickets.map(() => sold));
      },
      async generate({ seller, ...order }) {
        const { tickets } = await event.generate([...sellers, organizer][seller % 3], order);
        voidable.push(...tickets);
      },
      async refund({ pick: index }) {
        const sale = take(refundable, index);
        if (sale) assert.equal((await organization.refund(sale, { quantity: 1 })).status, 201);
      },
      async void({ pick: index }) {
        const ticket = take(voidable, index);
        if (ticket) await organizer.ok.post(`/tickets/${ticket.id}/void`);
      },
    };
    return { ...event, sellers, perform: ({ act, ...details }) => acts[act](details) };
  }
  return { ...organization, createEvent };
}

/** The headline worked out from the sales themselves; one seller's if `membershipId` is given. */
export async function sumOfSales(server, event, membershipId) {
  const [figures] = await server.sql(
    `select coalesce(sum(quantity), 0) as sold, coalesce(sum(amount_cents), 0) as "revenueCents"
     from app.sales where event_id = $1 and status = 'paid'
       and ($2::uuid is null or seller_membership_id = $2)`,
    [event.id, membershipId],
  );
  return figures;
}
