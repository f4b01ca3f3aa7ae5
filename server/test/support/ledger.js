import assert from 'node:assert/strict';

/**
 * Ten sales over all four channels, with one void and one refund: 17 of 100 sold for €320.00.
 * `soldAt` dates the shop's sales and `refundedAt` the refund. Gives `{event, ana, ben}`.
 */
export async function sellLedger(organization, { soldAt, refundedAt } = {}) {
  const event = await organization.createEvent({
    ticketTypes: [
      { name: 'General', priceCents: 1500 },
      { name: 'VIP', priceCents: 4000 },
    ],
  });
  const invite = (displayName) =>
    organization.invite('seller', { displayName, events: [event], quota: 10 });
  const [ana, ben] = [await invite('Ana'), await invite('Ben')];
  const sell = (quantity, type, amountCents, seller) =>
    event.sell({
      quantity,
      type,
      amountCents,
      feeCents: amountCents / 20,
      sellerCode: seller?.sellerCode,
      createdAt: soldAt,
    });

  await sell(2, 'General', 3000);
  await sell(1, 'VIP', 4000);
  await sell(3, 'General', 4500, ana);
  const { tickets } = await event.generate(ana, { quantity: 4 });
  await event.generate(ana, { kind: 'invitation', type: 'VIP', quantity: 2 });
  const refunded = await sell(2, 'General', 3000);
  await organization.organizer.ok.patch(`/ticket-types/${event.types.General.id}`, {
    priceCents: 2000,
  });
  await sell(1, 'General', 2000);
  await sell(2, 'VIP', 8000, ben);
  await event.generate(ben);
  await sell(2, 'General', 4000);

  await organization.organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  assert.equal((await organization.refund(refunded, { refundedAt })).status, 201);
  return { event, ana, ben };
}
