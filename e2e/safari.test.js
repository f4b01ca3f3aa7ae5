// Chromium, made to lack what iOS Safari lacks.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';
import { poster } from './support/images.js';

const { server, openPhone } = useApp();

test('the file input is in the document, and a transparent picture turns white', async () => {
  const { organizer } = await createOrganization(server);
  const { page, tap } = await openPhone(organizer, { path: 'event-editor' });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Add image')]);
  assert.ok(await chooser.element().evaluate((input) => input.isConnected));
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await poster('#0000'),
  });
  const uri = await page.locator('img[src^="data:"]').getAttribute('src');
  const pixels = await sharp(Buffer.from(uri.split(',')[1], 'base64'))
    .raw()
    .toBuffer();
  assert.deepEqual([...new Set(pixels)], [255]);
});

test('a new shop key is typed above the keyboard, copied on plain HTTP and not lost to a stray tap', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer, { path: 'profile' });
  await phone.tapRow('Norte Live');
  await phone.tapRow('New shop key');
  await phone.fill({ 'Key name': 'Box office' });
  await phone.page.evaluate(() => {
    window.realClipboard = navigator.clipboard;
    Object.defineProperty(navigator, 'clipboard', { value: undefined });
    Object.defineProperty(window.visualViewport, 'height', { value: 500 });
    window.visualViewport.dispatchEvent(new Event('resize'));
  });
  await until(async () => (await phone.role('button', 'Create the key').boundingBox()).y < 450);
  await phone.tap('Create the key');
  await phone.tap('Copy the key');
  const key = await phone.page.evaluate(() => window.realClipboard.readText());
  await server.client(key).ok.get('/shop/events');

  await phone.page.mouse.click(5, 5);
  await phone.tap('Go back to the key');
  await phone.sees(key);
});
