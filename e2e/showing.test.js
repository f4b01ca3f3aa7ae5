import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function sellingEvent() {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent({ capacity: 100 });
  await event.sell({ quantity: 3, amountCents: 4500 });
  return { organizer, event };
}

test('the shared picture leaves revenue out, each time, unless it is switched on', async () => {
  const { organizer, event } = await sellingEvent();
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  const picture = phone.role('group', 'Picture');
  async function share() {
    const saved = phone.page.waitForEvent('download');
    await phone.tap('Share picture');
    return sharp(await readFile(await (await saved).path())).metadata();
  }

  await phone.tap('Share');
  assert.match(await picture.innerText(), /3\s+of 100 sold/);
  assert.doesNotMatch(await picture.innerText(), /€/);
  const plain = await share();
  assert.equal(plain.format, 'png');
  await phone.assertAccessible();

  await phone.tap('Include revenue', 'switch');
  assert.match(await picture.innerText(), /Revenue\s+€45\.00/);
  assert.ok((await share()).height > plain.height);

  await phone.tap('Close');
  await phone.tap('Share');
  assert.doesNotMatch(await picture.innerText(), /€/);
});

test('the wall fills the screen, keeps it awake, follows sales and names money only if asked', async () => {
  const { organizer, event } = await sellingEvent();
  await organizer.ok.put('/profile', { followedEventId: event.id, notifySales: true });
  const wall = await openPhone(organizer, { viewport: { width: 1440, height: 900 } });
  const { page } = wall;
  await page.evaluate(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks += 1;
      return { release: async () => void (window.locks -= 1) };
    };
  });
  const holdsDisplay = (held) =>
    page.waitForFunction(
      (wanted) => !!document.fullscreenElement === wanted && window.locks === Number(wanted),
      held,
    );

  await wall.tap('Wall view');
  await holdsDisplay(true);
  await wall.sees('Live');
  assert.equal(await wall.role('tablist').count(), 0);
  await event.sell({ quantity: 2, amountCents: 3000 });
  await wall.role('group', '5 of 100 sold').waitFor();
  await wall.role('status').waitFor();
  assert.doesNotMatch(await page.locator('body').innerText(), /€/);
  await wall.assertAccessible();

  await wall.tap('Show money');
  await wall.role('group', 'Revenue: €75.00').waitFor();
  await wall.tap('Leave the wall view');
  await holdsDisplay(false);
  await wall.role('tablist').waitFor();
});
