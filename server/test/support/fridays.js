const ticketTypes = [{ name: 'General', priceCents: 1000 }];

/** Two Fridays in Madrid with a clock change between them. At `at`, 18 stand against 15. */
export async function sellTwoFridays({ createEvent, organizer }) {
  const friday = (startsAt, endsAt, details) =>
    createEvent({ name: 'Friday', capacity: 200, startsAt, endsAt, ...details });
  const sell = (event, quantity, price, createdAt) =>
    event.sell({ quantity, amountCents: quantity * price, createdAt, alreadyPaid: true });

  const last = await friday('2026-10-23T23:00:00+02:00', '2026-10-24T06:00:00+02:00', {
    ticketTypes,
  });
  await sell(last, 10, 1000, '2026-10-16T12:00:00+02:00');
  await sell(last, 5, 1000, '2026-10-17T19:30:00+02:00');
  await sell(last, 7, 1000, '2026-10-17T20:30:00+02:00');
  await sell(last, 78, 1000, '2026-10-23T22:00:00+02:00');
  const next = await friday('2026-10-30T23:00:00+01:00', '2026-10-31T06:00:00+01:00', {
    duplicatedFrom: last.id,
    ticketTypes: [{ name: 'Advance', priceCents: 1200 }],
  });
  await sell(next, 18, 1200, '2026-10-24T10:00:00+02:00');
  return { last, next, organizer, at: '2026-10-24T18:00:00.000Z' };
}
