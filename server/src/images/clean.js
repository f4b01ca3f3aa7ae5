import sharp from 'sharp';
import { limits } from '#core/limits';
import { ApiError, invalidField } from '../http/errors.js';

const MEGAPIXELS = 25;

// Uploads never reach the decoders of other formats, SVG among them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

const MEGABYTES = limits.imageBytes / 1024 ** 2;
// The largest avatar, 104 points, on a screen of three pixels a point.
const PHOTO_EDGE = 320;

/** Draws an upload anew as an upright JPEG, which leaves its metadata behind. */
async function redraw(base64, size, { field, tooLarge, unreadable }) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > limits.imageBytes) {
    throw new ApiError(413, 'too_large', tooLarge, { [field]: tooLarge });
  }
  try {
    return await sharp(bytes, {
      autoOrient: true,
      failOn: 'none',
      limitInputPixels: MEGAPIXELS * 1e6,
    })
      .resize(size)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw invalidField(field, unreadable);
  }
}

export const cleanImage = (base64, position) =>
  redraw(
    base64,
    { width: limits.imageEdge, height: limits.imageEdge, fit: 'inside', withoutEnlargement: true },
    {
      field: 'images',
      tooLarge: `Image ${position} is over ${MEGABYTES} MB`,
      unreadable: `Image ${position} must be a JPEG, PNG or WebP picture of at most ${MEGAPIXELS} megapixels`,
    },
  );

export const cleanPhoto = (base64) =>
  redraw(
    base64,
    { width: PHOTO_EDGE, height: PHOTO_EDGE },
    {
      field: 'data',
      tooLarge: `The photo is over ${MEGABYTES} MB`,
      unreadable: `The photo must be a JPEG, PNG or WebP picture of at most ${MEGAPIXELS} megapixels`,
    },
  );
