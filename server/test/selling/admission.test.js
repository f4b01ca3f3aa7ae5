import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/time';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

let norte;
const server = useTestServer({ setUp: async () => (norte = await createOrganization(server)) });

/** A ticket of an event that starts in so many hours and lasts two. */
async function ticketIn(hours, sale) {
  const dates = { startsAt: fromNow(hours * HOUR), endsAt: fromNow((hours + 2) * HOUR) };
  const event = await norte.createEvent({ ...dates, status: hours > 0 ? 'on_sale' : 'draft' });
  const { tickets } = await event.sell({ alreadyPaid: true, ...sale });
  return { event, code: tickets[0].code };
}

async function verdictOn({ code }, event, shop = norte.shop) {
  const query = event ? `?eventId=${event.id}` : '';
  const { status, body } = await shop.post(`/shop/tickets/${encodeURIComponent(code)}/use${query}`);
  return status === 204 ? 'admitted' : `${status} ${body.code}`;
}
const setStatus = ({ event }, status) =>
  norte.organizer.ok.patch(`/events/${event.id}`, { status });

test('with no event named, a ticket admits from 12 hours before its event to 12 after', async () => {
  const verdicts = [];
  for (const hours of [13, 11, -13, -15]) verdicts.push(await verdictOn(await ticketIn(hours)));
  assert.deepEqual(verdicts, ['409 wrong_event', 'admitted', 'admitted', '409 wrong_event']);
});

test('a door that names its event admits that event’s tickets only, and each once', async () => {
  const [ours, theirs] = [await ticketIn(100), await ticketIn(1)];
  assert.equal(await verdictOn(theirs, ours.event), '409 wrong_event');
  assert.equal(await verdictOn(theirs, theirs.event), 'admitted');
  const doors = await Promise.all([1, 2, 3].map(() => verdictOn(ours, ours.event)));
  assert.deepEqual(doors.sort(), ['409 ticket_used', '409 ticket_used', 'admitted']);
});

test('cancelling an event closes its door, and closing its sales does not', async () => {
  const [cancelled, closed] = [await ticketIn(1), await ticketIn(1)];
  await setStatus(cancelled, 'cancelled');
  await setStatus(closed, 'closed');
  assert.equal(await verdictOn(cancelled), '409 event_cancelled');
  assert.equal(await verdictOn(cancelled, cancelled.event), '409 event_cancelled');
  assert.equal(await verdictOn(closed), 'admitted');
});

test('our codes are read however they are typed, and a shop’s barcode exactly', async () => {
  const { code } = await ticketIn(1);
  const typed = ` ${code.slice(0, 5)}- ${code.slice(5)}`.toLowerCase();
  assert.equal(await verdictOn({ code: typed }), 'admitted');

  const barcode = `https://example.com/t/Ab-${'9'.repeat(150)}`;
  await ticketIn(1, { barcodes: [barcode] });
  assert.equal(await verdictOn({ code: barcode.toLowerCase() }), '404 not_found');
  const { shop: stranger } = await createOrganization(server);
  assert.equal(await verdictOn({ code: barcode }, null, stranger), '404 not_found');
  assert.equal(await verdictOn({ code: barcode }), 'admitted');
});

test('a barcode on several tickets admits once for each that is of this event', async () => {
  const pass = { code: 'season-7' };
  const nextWeek = await ticketIn(168, { barcodes: [pass.code] });
  await ticketIn(1, { quantity: 2, barcodes: [pass.code, pass.code] });
  const doors = await Promise.all([1, 2, 3].map(() => verdictOn(pass)));
  assert.deepEqual(doors.sort(), ['409 ticket_used', 'admitted', 'admitted']);
  assert.equal(await verdictOn(pass, nextWeek.event), 'admitted');
});
