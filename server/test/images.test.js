import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { limits } from '#core/limits';
import { assertRefused } from './support/client.js';
import { useTestServer } from './support/server.js';
import { createOrganization } from './support/world.js';

const server = useTestServer();

const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });
const upload = (bytes) => ({ data: Buffer.from(bytes).toString('base64') });
const png = async (...size) =>
  upload(
    await picture(...size)
      .png()
      .toBuffer(),
  );

async function eventWithImages(count) {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const event = await organization.createEvent();
  const put = (images, person = organizer) => person.put(`/events/${event.id}/images`, { images });
  const { body } = await put(Array(count).fill(await png()));
  return { organization, organizer, event, put, paths: body.imagePaths };
}

test('an upload is turned upright, made smaller and stripped of its metadata', async () => {
  const { organizer, put } = await eventWithImages(0);
  const photo = picture(2400, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Marta' } });
  const { body } = await put([upload(await photo.jpeg().toBuffer())]);
  const headers = { authorization: `Bearer ${organizer.token}` };
  const response = await fetch(server.url + body.imagePaths[0], { headers });
  const { format, width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.deepEqual([format, width, height, exif], ['jpeg', 600, 1200, undefined]);
});

test('a refused list leaves the stored images as they were', async () => {
  const { organizer, event, put, paths } = await eventWithImages(1);
  const good = await png();
  const svg = upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bad of [upload('words'), upload(''), svg, await png(5100, 5100)]) {
    assertRefused(await put([good, bad]), 400, /^Image 2 must be a JPEG, PNG or WebP/);
  }
  assertRefused(
    await put([upload(Buffer.alloc(limits.imageBytes + 1))]),
    413,
    'Image 1 is over 3 MB',
  );
  assertRefused(await put(Array(6).fill(good)), 413);
  assertRefused(await put([{}]), 400, 'Image 1 needs either a path or data');
  assertRefused(await put([good, { path: '/elsewhere' }]), 400, /no longer exists/);
  assert.deepEqual((await organizer.ok.get(`/events/${event.id}`)).imagePaths, paths);
  await organizer.ok.get(paths[0]);
});

test('an image is as private as its event, and only managers change it', async () => {
  const { organization, event, put, paths } = await eventWithImages(1);
  const seller = await organization.invite('seller', { events: [event] });
  const unassigned = await organization.invite('promoter');
  const stranger = await eventWithImages(0);
  await seller.ok.get(paths[0]);
  assertRefused(await put([], seller), 403);
  assertRefused(await put([], unassigned), 404);
  assertRefused(await unassigned.get(paths[0]), 404);
  assertRefused(await stranger.organizer.get(paths[0]), 404);
  assertRefused(await stranger.put([{ path: paths[0] }]), 400);
  assertRefused(await server.anonymous.get(paths[0]), 401);
});

test("removing an image from the original leaves a promoter's duplicate intact", async () => {
  const { organization, organizer, event, put, paths } = await eventWithImages(2);
  const promoter = await organization.invite('promoter', { events: [event] });
  const { organizationId, name, startsAt, endsAt, capacity } = await promoter.ok.get(
    `/events/${event.id}`,
  );
  const copy = await promoter.ok.post('/events', {
    organizationId,
    name,
    startsAt,
    endsAt,
    capacity,
    duplicatedFrom: event.id,
  });
  const { body } = await put([{ path: paths[1] }]);
  assert.deepEqual(body.imagePaths, [paths[1]]);
  assertRefused(await organizer.get(paths[0]), 404);

  const { imagePaths } = await promoter.ok.get(`/events/${copy.id}`);
  assert.deepEqual(
    imagePaths,
    paths.map((path) => path.replace(event.id, copy.id)),
  );
  for (const path of imagePaths) await promoter.ok.get(path);
});

async function download(person, path) {
  const headers = { authorization: `Bearer ${person.token}` };
  return Buffer.from(await (await fetch(server.url + path, { headers })).arrayBuffer());
}

test('what is transparent in a PNG turns white', async () => {
  const { organizer, put } = await eventWithImages(0);
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } });
  const { body } = await put([upload(await clear.png().toBuffer())]);
  const stored = sharp(await download(organizer, body.imagePaths[0]));
  assert.deepEqual([...new Set(await stored.raw().toBuffer())], [255]);
});

test("a list does not replace a colleague's image unseen, and is safe to repeat", async () => {
  const { organizer, event, paths } = await eventWithImages(1);
  const save = (images) =>
    organizer.put(`/events/${event.id}/images`, { images, expected: { imagePaths: paths } });
  const theirs = [{ path: paths[0] }, await png(9, 9), await png()];
  const { body } = await save(theirs);
  assert.equal(new Set(body.imagePaths).size, 3);
  assert.deepEqual((await save(theirs)).body, body);
  assert.equal((await save([await png(7, 7)])).body.code, 'edit_clash');
  assert.deepEqual((await organizer.ok.get(`/events/${event.id}`)).imagePaths, body.imagePaths);
});

test('a thumbnail takes under a tenth of the bytes, and is as private as its image', async () => {
  const { organization, organizer, event, put } = await eventWithImages(0);
  const grain = Buffer.from(Array.from({ length: 300 * 300 * 3 }, (_, at) => (at * at) % 251));
  const photo = sharp(grain, { raw: { width: 300, height: 300, channels: 3 } }).resize(1200);
  const [path] = (await put([upload(await photo.jpeg().toBuffer())])).body.imagePaths;
  const thumbnailPath = `${path}?size=thumbnail`;
  const seller = await organization.invite('seller', { events: [event] });
  const thumbnail = await download(seller, thumbnailPath);
  assert.equal((await sharp(thumbnail).metadata()).width, 240);
  assert.ok(thumbnail.length * 10 < (await download(organizer, path)).length);

  assertRefused(await (await organization.invite('seller')).get(thumbnailPath), 404);
  await put([]);
  assertRefused(await organizer.get(thumbnailPath), 404);
});
