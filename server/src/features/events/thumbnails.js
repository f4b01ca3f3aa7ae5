import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { readImage, requireImage } from './images.js';

// A list's 80-point cover on a screen of three pixels a point.
export const THUMBNAIL_EDGE = 240;
const KEPT_BYTES = 16 * 1024 ** 2;

const draw = (jpeg) =>
  sharp(jpeg)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer();

/**
 * Gives `thumbnailOf(request, eventId, id)`. Thumbnails are drawn on demand, so every stored image
 * has one. An image never changes, but whether the reader may see it is asked each time.
 */
export function createThumbnails() {
  const drawn = new LRUCache({ maxSize: KEPT_BYTES, sizeCalculation: (jpeg) => jpeg.length });

  return async (request, eventId, id) => {
    const key = `${eventId}/${id}`;
    const kept = drawn.get(key);
    if (kept) {
      await request.asMember(({ query }) => requireImage(query, eventId, id));
      return kept;
    }
    const thumbnail = await draw(
      await request.asMember(({ query }) => readImage(query, eventId, id)),
    );
    drawn.set(key, thumbnail);
    return thumbnail;
  };
}
