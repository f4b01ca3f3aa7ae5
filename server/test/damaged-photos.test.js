import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { cleanImage } from '../src/images/clean.js';

const [width, height] = [320, 240];
const pixels = Buffer.alloc(width * height * 3).map((_, at) => (at * 7) % 251);
const photo = await sharp(pixels, { raw: { width, height, channels: 3 } })
  .jpeg()
  .toBuffer();
const scan = photo.indexOf(Buffer.from([0xff, 0xda]));

const flaws = {
  'its end missing': photo.subarray(0, -200),
  'stray bytes': Buffer.concat([photo.subarray(0, scan), Buffer.alloc(3), photo.subarray(scan)]),
};

for (const [flaw, bytes] of Object.entries(flaws)) {
  test(`a photo with ${flaw}, which a phone displays, is taken`, async () => {
    const cleaned = await sharp(await cleanImage(bytes.toString('base64'), 1)).metadata();
    assert.deepEqual([cleaned.width, cleaned.height], [width, height]);
  });
}

test('a file that ends before its picture begins is refused', async () => {
  await assert.rejects(cleanImage(photo.subarray(0, 100).toString('base64'), 1), /must be a JPEG/);
});
