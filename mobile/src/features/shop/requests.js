// Only ids and numbers go into a body, so nothing in it can end the shell's quotes.
// Not translated: a shell command.
const curl = (url, body) =>
  [
    `curl '${url.replaceAll("'", '%27')}'`,
    '-H "Authorization: Bearer $SHOP_KEY"',
    "-H 'Content-Type: application/json'",
    `-d '${JSON.stringify(body, null, 2)}'`,
  ].join(' \\\n');

/** Commands that report one trial sale and take it out again. */
export const trialRequests = ({ serverUrl, event, ticketType, reference }) => ({
  sale: curl(`${serverUrl}/shop/sales`, {
    reference,
    eventId: event.id,
    ticketTypeId: ticketType.id,
    quantity: 1,
    amountCents: ticketType.priceCents,
  }),
  withdrawal: curl(`${serverUrl}/shop/withdrawals`, { saleReference: reference }),
});
