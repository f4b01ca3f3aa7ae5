import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD } from '../support/world.js';

const server = useTestServer();

const picture = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'red' } })
  .withExif({ IFD0: { Artist: 'Ana Soler' } })
  .jpeg()
  .toBuffer();
const setPhoto = async (person) =>
  (await person.ok.put('/profile/photo', { data: picture.toString('base64') })).photoPath;

test('a photo is stored as a small square with no metadata, and is in the export', async () => {
  const { organizer } = await createOrganization(server);
  const path = await setPhoto(organizer);
  const { account } = await organizer.ok.get('/profile/export');
  const { width, height, exif } = await sharp(Buffer.from(account.photo, 'base64')).metadata();
  assert.deepEqual([width, height, exif], [320, 320, undefined]);

  assertRefused(
    await organizer.put('/profile/photo', { data: btoa('<svg/>') }),
    400,
    /^The photo must/,
  );
  assert.equal((await organizer.ok.get('/profile')).photoPath, path);
});

test('a photo opens only to those who can see the name', async () => {
  const { organizer, invite } = await createOrganization(server);
  const [seller, colleague, promoter] = await Promise.all(
    ['seller', 'seller', 'promoter'].map((role) => invite(role)),
  );
  const stranger = (await createOrganization(server)).organizer;
  const path = await setPhoto(seller);
  const readers = [seller, organizer, promoter, colleague, stranger, server.anonymous];
  const replies = await Promise.all(readers.map((reader) => reader.get(path)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 404, 404, 401],
  );

  await organizer.ok.delete('/profile/photo');
  await organizer.ok.get(path);
});

test('a photo goes when it is replaced or removed, and with the account', async () => {
  const { organizer, invite } = await createOrganization(server);
  const seller = await invite('seller');
  for (const end of [
    () => setPhoto(seller),
    () => seller.ok.delete('/profile/photo'),
    () => seller.ok.post('/profile/delete', { currentPassword: PASSWORD }),
  ]) {
    const path = await setPhoto(seller);
    await end();
    assertRefused(await organizer.get(path), 404);
  }
  assert.deepEqual(
    await server.sql('select from app.photos where user_id = $1', [seller.userId]),
    [],
  );
});
