import { limits } from '#core/limits';
import { expectedValues } from '../../http/edits.js';
import { invalidField } from '../../http/errors.js';
import { costly } from '../../http/rate-limit.js';
import {
  described,
  idParams,
  listOf,
  object,
  oneOf,
  string,
  text,
  uuid,
} from '../../http/schemas.js';
import { findManagedEvent } from './event.js';
import { cleanImage } from '../../images/clean.js';
import { readImage, replaceImages } from './images.js';
import { createThumbnails, THUMBNAIL_EDGE } from './thumbnails.js';

// Base64 adds a third, and the rest is room for the JSON around it.
const BODY_BYTES = limits.eventImages * limits.imageBytes * 1.5;

const image = object(
  {},
  {
    path: described(text(200), 'A stored image to keep, or to copy from another event'),
    data: described(string, 'A new JPEG, PNG or WebP picture in base64, up to 3 MB'),
  },
);

const upToLimit = (item) => listOf(item, { maxItems: limits.eventImages });
const size = described(
  oneOf(['full', 'thumbnail']),
  `A thumbnail is the middle square, at ${THUMBNAIL_EDGE} pixels`,
);

async function prepare({ path, data }, position) {
  if ((path === undefined) === (data === undefined)) {
    throw invalidField('images', `Image ${position} needs either a path or data`);
  }
  return path ? { path } : { jpeg: await cleanImage(data, position) };
}

async function setImages(request) {
  const event = await request.asMember(({ query }) => findManagedEvent(query, request.params.id));
  // Outside the transaction, so that no sale waits for a picture to be decoded.
  const images = [];
  for (const sent of request.body.images) images.push(await prepare(sent, images.length + 1));
  return request.asMember(({ query }) =>
    replaceImages(query, event, images, request.body.expected),
  );
}

export default async function imageRoutes(app) {
  const thumbnailOf = createThumbnails();

  app.put('/events/:id/images', {
    config: costly,
    bodyLimit: BODY_BYTES,
    schema: {
      summary: "Replace an event's images, all or nothing. The first is its cover",
      params: idParams,
      body: object(
        { images: upToLimit(image) },
        { expected: expectedValues({ imagePaths: upToLimit(text(200)) }) },
      ),
      response: { 200: object({ imagePaths: listOf(string) }) },
    },
    handler: setImages,
  });

  app.get('/events/:id/images/:imageId', {
    schema: {
      summary: 'An image, for those who can see its event',
      params: object({ id: uuid, imageId: uuid }),
      querystring: object({}, { size }),
      response: { 200: { description: 'A JPEG', content: { 'image/jpeg': { schema: string } } } },
    },
    async handler(request, reply) {
      const { id, imageId } = request.params;
      const jpeg =
        request.query.size === 'thumbnail'
          ? await thumbnailOf(request, id, imageId)
          : await request.asMember(({ query }) => readImage(query, id, imageId));
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
