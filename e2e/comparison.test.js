import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, formatDay, formatLongDay } from '#core/time';
import { sellTwoFridays } from '../server/test/support/fridays.js';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();
const WEEK = 7 * DAY;
const timezone = 'Asia/Tokyo';

/** The two Fridays' sales, moved so that now is the point where 18 stand against 15. */
async function thisWeekAndLast() {
  const norte = await createOrganization(server, { timezone });
  const start = Date.now() + 6 * DAY + 3 * HOUR;
  const night = (name, startsAt, details) =>
    norte.createEvent({
      ...{ name, capacity: 200, ticketTypes: [{ name, priceCents: 1000 }], ...details },
      ...{ startsAt: new Date(startsAt), endsAt: new Date(startsAt + 6 * HOUR) },
    });
  const older = await night('Opening', start - 2 * WEEK);
  const last = await night('Last week', start - WEEK);
  const next = await night('This week', start, { duplicatedFrom: last.id });
  const sales = [];
  for (const [quantity, fromPoint] of [
    [10, -32 * HOUR],
    [5, -30 * MINUTE],
    [7, 10 * MINUTE],
    [78, 6 * DAY + 2 * HOUR],
  ]) {
    sales.push(
      await last.sell({ quantity, createdAt: fromNow(fromPoint - WEEK), alreadyPaid: true }),
    );
  }
  await older.sell({ quantity: 40, createdAt: fromNow(-3 * WEEK), alreadyPaid: true });
  await next.sell({ quantity: 18, amountCents: 21_600, createdAt: fromNow(-10 * HOUR) });
  const [day, shortDay] = [formatLongDay, formatDay].map((format) =>
    format(start - WEEK, timezone),
  );
  return { ...norte, next, sales, day, shortDay };
}

test('the lead shows on the row, the headline, the channels and the chart, and follows sales and the clock', async () => {
  const { organizer, next, sales, refund, day, shortDay } = await thisWeekAndLast();
  const phone = await openPhone(null);
  await phone.page.clock.install();
  await phone.signIn(organizer);
  await phone.sees(`3 ahead of ${shortDay}`);
  await phone.tapRow('This week');
  await phone.sees(`3 ahead of ${day} at this point (+20.0%)`);
  await phone.sees('€66.00 ahead in revenue (+44.0%)');
  await phone.sees('That one ended at 100 tickets and €1,000.00');
  await phone.role('button', 'Online: 18 tickets, €216.00, 100%, 3 ahead').waitFor();
  await phone.sees(`${shortDay} at that point: 15 tickets · €150.00`);
  await phone.assertAccessible();

  const chart = phone.role('slider', 'Sales so far');
  await chart.hover({ position: { x: (await chart.boundingBox()).width - 2, y: 60 } });
  await phone.page.mouse.down();
  await phone.sees('Still to come');
  await phone.sees(`${shortDay} at that point: 100 tickets · €1,000.00`);
  await phone.page.mouse.up();

  await next.sell({ quantity: 2 });
  await phone.sees(`5 ahead of ${day} at this point (+33.3%)`);
  await refund(sales[0], { quantity: 1 });
  await phone.sees(`6 ahead of ${day} at this point (+42.9%)`);
  await phone.page.clock.setSystemTime(Date.now() + 12 * MINUTE);
  await phone.sees(`1 behind ${day} at this point (−4.8%)`);
});

test('another event can be picked, and the choice shows offline and on the next visit', async () => {
  const { organizer, next } = await thisWeekAndLast();
  const phone = await openPhone(organizer, { path: `events/${next.id}` });
  await phone.tapRow('3 ahead of');
  await phone.tap(/^Opening/, 'radio');
  await phone.sees(/^22 behind .* at this point/);
  await phone.tap('Back');
  await phone.sees(/^22 behind/);
  await phone.setOffline(true);
  await phone.tapRow('This week');
  await phone.sees(/^22 behind .* at this point/);
});

test('without the comparison, the dashboard gives the lead that its row gave', async () => {
  const { organizer, day } = await thisWeekAndLast();
  const phone = await openPhone(organizer);
  await phone.page.route('**/comparison', (route) => route.fulfill({ status: 500 }));
  await phone.tapRow('This week');
  await phone.sees(`3 ahead of ${day} at this point (+20.0%)`);
  await phone.sees('Where that one ended has not loaded yet');
  await phone.page.unroute('**/comparison');
  await phone.sees('That one ended at 100 tickets and €1,000.00');
});

test('a target says what is missing and the daily rate, and joins the feed when reached', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent({ startsAt: fromNow(4 * DAY + HOUR) });
  await event.sell({ quantity: 20 });
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  await phone.tap('Options');
  await phone.tapRow('Target');
  await phone.fill({ 'Tickets to sell': '60' });
  await phone.tap('Save');
  await phone.sees('40 tickets to go: 10 tickets a day would reach it by the start');
  await phone.sees('Target 60');

  await event.sell({ quantity: 40 });
  await phone.sees('Target of 60 tickets reached');
  await phone.sees('50% sold');

  await phone.tapRow('Target: 60 tickets');
  await phone.tap('Revenue', 'radio');
  await phone.fill({ 'Revenue to reach (EUR)': '2.000.000,00' });
  await phone.tap('Save');
  await phone.role('img', '€900.00 of a target of €2,000,000.00').waitFor();
  await phone.tapRow('Target: €');
  await phone.tap('Remove target');
  await phone.lacks('Target: €2,000,000.00');
});

test('a past draft that was filled with sales reads as a result', async () => {
  const norte = await createOrganization(server);
  const dates = { startsAt: '2026-10-23T21:00:00Z', endsAt: '2026-10-24T04:00:00Z' };
  const past = await norte.createEvent({ status: 'draft', ...dates });
  await past.sell({ alreadyPaid: true, createdAt: dates.startsAt });
  const phone = await openPhone(norte.organizer, { path: `events/${past.id}` });
  await phone.sees('Final');
  assert.equal(await phone.text(/is a draft|\d left/).count(), 0);
});

test('a finished event reads as a result', async () => {
  const norte = await createOrganization(server);
  const { next } = await sellTwoFridays(norte);
  const ana = await norte.invite('seller', { events: [next], displayName: 'Ana' });
  const createdAt = '2026-10-30T12:00:00Z';
  await next.sell({ quantity: 2, sellerCode: ana.sellerCode, alreadyPaid: true, createdAt });
  const phone = await openPhone(norte.organizer, { path: `events/${next.id}` });
  await phone.sees('Final');
  await phone.sees(/^80 fewer than Friday 23 Oct( 2026)? \(−80.0%\)$/);
  await phone.sees('Best channel: Online');
  await phone.sees('Best seller: Ana');
  for (const words of ['Live', 'Last hour', /\d left/]) {
    assert.equal(await phone.text(words).count(), 0, String(words));
  }
});
