import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, toWallClock } from '#core/time';
import { setTerms, settlementOf } from '../server/test/settlement/support.js';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const SELLERS = 25;
const MOST_TAPS = 12;
// One opens the picker, and one chooses.
const TAPS_A_DATE = 2;

test('next week’s night is on sale with its 25 sellers, quotas and terms within 12 taps', async (t) => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const last = await createEvent({ name: 'Friday Club', shopUrl: 'https://shop.example.com/club' });
  const sellers = await Promise.all(
    Array.from({ length: SELLERS }, () => invite('seller', { events: [last], quota: 20 })),
  );
  await setTerms(organizer, last, 10);
  await setTerms(organizer, last, 20, 150, sellers[0]);
  await organizer.ok.patch(`/events/${last.id}`, {
    startsAt: fromNow(-2 * DAY),
    endsAt: fromNow(-DAY),
  });

  const phone = await openPhone(organizer);
  let taps = 0;
  await phone.page.exposeFunction('countTap', () => (taps += 1));
  await phone.page.evaluate(() =>
    window.addEventListener('pointerdown', () => window.countTap(), true),
  );
  async function pickDate(label, inMs) {
    taps += TAPS_A_DATE;
    await phone.fill({ [label]: toWallClock(Date.now() + inMs, 'Europe/Madrid') });
  }

  await phone.tap('Past', 'radio');
  await phone.tapRow('Friday Club');
  await phone.tap('Options');
  await phone.tapRow('Duplicate');
  await phone.sees('25 people, with their quotas and commission');
  await phone.field('Name').click();
  await phone.fill({ Name: 'Friday Club' });
  await pickDate('Starts', 5 * DAY);
  await pickDate('Ends', 5 * DAY + 6 * HOUR);
  await phone.tap("Use the original's shop address");
  await phone.role('button', 'Save').scrollIntoViewIfNeeded();
  await phone.screenshot('duplicate-team');
  await phone.tap('Save');
  await phone.tap('Put on sale');
  await phone.sees('Now on sale');

  t.diagnostic(`${taps} taps`);
  assert.ok(taps > 2 * TAPS_A_DATE && taps <= MOST_TAPS, `${taps} taps`);
  const [next] = (await sellers[1].ok.get('/events?when=upcoming')).items;
  assert.deepEqual(
    [next.status, next.quota, next.shopUrl],
    ['on_sale', 20, 'https://shop.example.com/club'],
  );
  const { items } = await settlementOf(organizer, next);
  assert.deepEqual(items.map(({ percent }) => percent).sort(), [
    ...Array(SELLERS - 1).fill(10),
    20,
  ]);
});
