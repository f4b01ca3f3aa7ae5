import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { openBooks } from '../server/test/support/books.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('an event with no shop sales leads to a request that works, and tells how it went', async () => {
  const { event, organizer, shop, headline } = await openBooks(server);
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  async function copyAndRun(button) {
    await phone.tap(button);
    const command = await phone.page.evaluate(() => navigator.clipboard.readText());
    const env = { PATH: process.env.PATH, SHOP_KEY: shop.token };
    await promisify(execFile)('sh', ['-c', command], { env });
  }

  await phone.sees('Import a file');
  await phone.screenshot('ways-in');
  await event.trySell({ reference: 'A7', quantity: 101 });
  await phone.tapRow('Connect your shop');
  await phone.sees('No sale of this event has arrived from your shop yet.');
  await phone.sees(/^Sale A7 was refused on .*: Not enough capacity$/);
  await phone.assertAccessible();
  await phone.screenshot('connect-shop');

  await copyAndRun('Copy the request');
  await phone.sees(/^The last sale arrived on/);
  assert.deepEqual(await headline(), [1, 1500]);
  await copyAndRun('Copy the withdrawal');
  assert.deepEqual(await headline(), [0, 0]);

  await phone.tapRow('Your shop keys');
  await phone.sees('Web shop');
});
