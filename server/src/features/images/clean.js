import sharp from 'sharp';
import { limits } from '#core/limits';
import { ApiError, invalidField } from '../../http/errors.js';

const MEGAPIXELS = 25;

// Uploads never reach the decoders of other formats, SVG among them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** Draws an upload anew as an upright JPEG, which leaves its metadata behind. */
export async function cleanImage(base64, position) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > limits.imageBytes) {
    const message = `Image ${position} is over ${limits.imageBytes / 1024 ** 2} MB`;
    throw new ApiError(413, 'too_large', message, { images: message });
  }
  try {
    return await sharp(bytes, {
      autoOrient: true,
      failOn: 'none',
      limitInputPixels: MEGAPIXELS * 1e6,
    })
      .resize(limits.imageEdge, limits.imageEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw invalidField(
      'images',
      `Image ${position} must be a JPEG, PNG or WebP picture of at most ${MEGAPIXELS} megapixels`,
    );
  }
}
