import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#core/time';
import { until } from '../server/test/support/until.js';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();
const hears = (phone, label, kind = 'group') => phone.role(kind, label).first().waitFor();

async function team(details) {
  const norte = await createOrganization(server);
  const event = await norte.createEvent(details);
  const join = (displayName) => norte.invite('seller', { events: [event], displayName });
  const open = (path = '') => openPhone(norte.organizer, { path: `events/${event.id}${path}` });
  return { ...norte, event, join, open };
}

test('a period carries into a channel, whose list marks a deactivated seller', async () => {
  const { organizer, event, join, open } = await team();
  const [ana, ben] = [await join('Ana'), await join('Ben')];
  await event.sell({ quantity: 4, sellerCode: ben.sellerCode, createdAt: fromNow(-3 * DAY) });
  await event.sell({ quantity: 2, sellerCode: ana.sellerCode });
  await organizer.ok.patch(`/memberships/${ben.membershipId}`, { active: false });
  const phone = await open();
  await hears(phone, 'Last 24 h: 2 tickets, €30.00');
  await phone.tap('Today', 'radio');
  await phone.tapRow('Link: 2 tickets');
  await hears(phone, 'Revenue: €30.00');
  assert.ok(await phone.role('radio', 'Today').isChecked());
  await hears(phone, '1. Ana: 2 tickets, €30.00');

  await phone.tap('All time', 'radio');
  await hears(phone, 'Revenue: €90.00');
  await hears(phone, '1. Ben: 4 tickets, €60.00. Deactivated');
});

test('the bars give the mix of each period, and the ranking follows sales', async () => {
  const { event, join, open } = await team();
  const [ana, ben] = [await join('Ana'), await join('Ben')];
  await event.sell({ quantity: 5, createdAt: fromNow(-3 * DAY) });
  await event.generate(ana, { quantity: 2, kind: 'invitation' });
  const phone = await open();
  await phone.tap('Show bars by channel');
  await phone.tap('Chart the last 7 days', 'radio');
  await event.sell({ sellerCode: ana.sellerCode });
  for (const words of ['Link 1', 'Online 0', 'Guests 2']) await phone.sees(words);

  await phone.tapRow('See the whole ranking');
  await hears(phone, 'Ben: 0 tickets, €0.00. Nothing sold');
  await event.generate(ben, { quantity: 2 });
  await hears(phone, /^2\. Ben: 2 tickets, €30.00. Last sale: (just now|1 min ago)$/);
  await phone.tap('Revenue', 'radio');
  await hears(phone, /^1\. Ben/);
  await phone.assertAccessible();
});

test('Online opens to its sources, and makes a tagged link', async () => {
  const { event, open } = await team({ shopUrl: 'https://shop.example/e?source=old&n=1#buy' });
  await event.sell({ quantity: 2, source: 'Instagram' });
  await event.sell();
  const phone = await open('/channels/online');
  await hears(phone, 'Other or untagged: 1 ticket, €15.00');
  await event.sell({ source: ' instagram' });
  await hears(phone, 'Instagram: 3 tickets, €45.00');

  await phone.tap('Make a tagged link');
  await phone.fill({ Source: ' Flyer  #2 & más' });
  await phone.sees('https://shop.example/e?n=1&source=Flyer%20%232%20%26%20m%C3%A1s#buy');
  await hears(phone, 'QR code of the link for Flyer #2 & más', 'img');
});

test('a row shows what remains of a sale, and opens its detail', async () => {
  const { event, refund, open } = await team();
  const sale = await event.sell({ quantity: 3, amountCents: 10_000, reference: 'order-1042' });
  await refund(sale, { quantity: 1 });
  const phone = await open();
  await phone.sees(/1 of 3 refunded$/);
  await phone.tapRow('2 × General');
  await hears(phone, 'Reference: order-1042');
  await hears(phone, 'Remains: 2 tickets · €66.67');
  await phone.sees('−€33.33');
  assert.deepEqual([await phone.text('Valid').count(), await phone.text('Void').count()], [2, 1]);
  await refund(sale);
  await hears(phone, 'Remains: 0 tickets · €0.00');
  await phone.assertAccessible();
});

test('new sales neither move the rows being read nor fetch their pages again', async () => {
  const { event, shop, refund, open } = await team({ capacity: 1000 });
  const sales = Array.from({ length: 80 }, (_, place) =>
    event.sale({
      quantity: 2,
      amountCents: (place + 1) * 200,
      createdAt: fromNow(-(place + 1) * MINUTE),
    }),
  );
  await shop.ok.post('/shop/sales/batch', { sales });
  const phone = await open('/sales');
  await phone.text('€2.00').hover();
  const placeOfLast = async () => (await phone.text('€160.00').boundingBox()).y;
  await until(async () => {
    await phone.page.mouse.wheel(0, 2000);
    return (await phone.text('€160.00').count()) && (await placeOfLast()) < 740;
  });
  const before = await placeOfLast();
  const pagesRead = [];
  phone.page.on('request', (request) => {
    if (new URL(request.url()).pathname.endsWith('/sales')) pagesRead.push(request.url());
  });

  await event.sell({ quantity: 7 });
  await event.sell({ quantity: 8 });
  await refund(sales[78], { quantity: 1 });
  await phone.sees('2 new sales');
  await phone.sees('€79.00');
  assert.deepEqual([await placeOfLast(), pagesRead], [before, []]);

  await phone.tap('2 new sales');
  await phone.sees('8 × General');
  assert.ok(!pagesRead.some((url) => url.includes('cursor')));
});
