import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createNight } from '../server/test/door/support.js';
import { useApp } from './support/app.js';
import { fakeCamera } from './support/camera.js';

const { server, openPhone } = useApp();

test('a shared picture is admitted by the camera, then is already in, while arrivals move', async () => {
  const { event, organizer, dani } = await createNight(server, { venue: 'Sala Norte' });
  await event.sell({ quantity: 2 });
  const phone = await openPhone(dani);
  const camera = await fakeCamera(phone.page);
  const fetched = [];
  phone.page.on('request', (request) => fetched.push(request.url()));
  const count = (pattern) => fetched.filter((url) => pattern.test(url)).length;

  await phone.open(`events/${event.id}/generate`);
  await phone.tapRow('Ticket type');
  await phone.tap(/^VIP/, 'radio');
  await phone.fill({ 'Holder name': 'Inés Soto' });
  await phone.tap('Generate');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  const picture = await readFile(await download.path());
  await phone.screenshot('ticket');
  if (process.env.SCREENSHOTS)
    await download.saveAs(`${process.env.SCREENSHOTS}/ticket-shared.png`);
  assert.equal(count(/\.wasm$/), 0);

  const office = await openPhone(organizer, { path: `events/${event.id}` });
  await office.sees('€70.00');
  assert.equal(await office.text('Arrivals').count(), 0);

  await phone.open(`events/${event.id}`);
  await phone.tap('Door');
  await camera.hold(picture);
  await phone
    .role('alert')
    .filter({ hasText: /Admitted.*Inés Soto.*VIP/ })
    .waitFor();
  await phone.screenshot('door-admitted');
  await office.sees('1 of 3 in');
  await office.role('group', 'Dani, 1 of 1 in').scrollIntoViewIfNeeded();
  await office.screenshot('arrivals');

  await phone.lacks('Admitted');
  await phone.screenshot('door');
  await phone.assertAccessible();
  assert.equal(count(/check-ins$/), 1);

  await phone.page.reload();
  await camera.hold(picture);
  await phone.sees('Already in');
  await phone.sees(/^Let in at .*\d\d:\d\d by Dani$/);
  await phone.screenshot('door-already-in');
  await phone.assertAccessible();
  assert.deepEqual(
    fetched.filter((url) => url.startsWith('http') && !url.startsWith(server.url)),
    [],
  );
});

test('with the camera denied, a scanner’s keys and a search still admit, but never offline', async () => {
  const { event, organizer, ana, addGuests } = await createNight(server);
  await addGuests(ana, [{ name: 'Carla Muñoz', quantity: 3 }]);
  await event.sell({ quantity: 2, barcodes: ['Shop-1', 'Shop-2'] });
  const phone = await openPhone(organizer);
  await phone.page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await phone.open(`events/${event.id}/door`);
  await phone.sees(/^The camera is not allowed\. Allow it in this site's settings/);
  await phone.screenshot('door-denied');
  const scan = (code) => phone.page.keyboard.type(`${code}\n`);

  await scan('nonsense');
  await phone.sees('Unknown ticket');
  await phone.tap('Next');
  await phone.loseReply('**/check-ins');
  await scan('Shop-1');
  await phone.sees('Not checked');
  await phone.tap('Try again');
  await phone.sees('Admitted');
  await phone.tap('Next');

  await scan('munoz');
  await phone.tapRow('Carla Muñoz');
  await phone.tap('One fewer');
  await phone.screenshot('door-party');
  await phone.tap('Admit 2');
  await phone.role('alert').filter({ hasText: '2 of 3 in' }).waitFor();
  await phone.sees('3 of 5 in');
  await phone.lacks('People here now');
  await phone.tap('Undo');
  await phone.sees('Undo this admission?');
  await phone.tap('Undo');
  await phone.sees('1 of 5 in');

  await phone.setOffline(true);
  await phone.sees(/^The door needs a connection\. Nobody/);
  await scan('Shop-2');
  await phone.sees('Not checked');
});
