import { createHash } from 'node:crypto';
import { changesTo } from '../../http/edits.js';
import { invalidField, oneRow } from '../../http/errors.js';

const pathOf = (eventId, id) => `/events/${eventId}/images/${id}`;
const IMAGE_PATH = /^\/events\/([\da-f-]{36})\/images\/([\da-f-]{36})$/;

export async function readImage(query, eventId, id) {
  const text = 'select jpeg from app.event_images where event_id = $1 and id = $2';
  return oneRow(await query(text, [eventId, id]), 'Image').jpeg;
}

export async function requireImage(query, eventId, id) {
  const text = 'select from app.event_images where event_id = $1 and id = $2';
  oneRow(await query(text, [eventId, id]), 'Image');
}

/** The id comes from the picture and its place, so a repeated upload stores the same list. */
async function addImage(query, event, jpeg, place) {
  const digest = createHash('sha256').update(`${place}:`).update(jpeg).digest('hex');
  const id = digest.replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  await query(
    `insert into app.event_images (organization_id, event_id, id, jpeg) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [event.organizationId, event.id, id, jpeg],
  );
  return id;
}

/** A copy keeps its id, so naming the same path again copies nothing. No image, no id. */
async function keepImage(query, event, path) {
  const [, sourceId, id] = IMAGE_PATH.exec(path) ?? [];
  await query(
    `insert into app.event_images (organization_id, event_id, id, jpeg)
     select organization_id, $1::uuid, id, jpeg from app.event_images
     where organization_id = $2 and event_id = $3 and id = $4 on conflict do nothing`,
    [event.id, event.organizationId, sourceId, id],
  );
  const held = 'select id from app.event_images where event_id = $1 and id = $2';
  const { rows } = await query(held, [event.id, id]);
  return rows[0]?.id;
}

/** Makes `images`, each a `{jpeg}` or a stored image's `{path}`, the event's only ones. */
export async function replaceImages(query, event, images, expected) {
  const lock = 'select image_paths as "imagePaths" from app.events where id = $1 for no key update';
  const stored = oneRow(await query(lock, [event.id]), 'Event');
  const ids = new Set();
  for (const [place, { jpeg, path }] of images.entries()) {
    ids.add(await (jpeg ? addImage(query, event, jpeg, place) : keepImage(query, event, path)));
  }
  const imagePaths = [...ids].map((id) => pathOf(event.id, id));
  changesTo(stored, { imagePaths, expected });
  if (ids.has(undefined)) {
    throw invalidField('images', 'One of these images no longer exists. Remove it and save again');
  }
  await query('delete from app.event_images where event_id = $1 and id <> all($2::uuid[])', [
    event.id,
    [...ids],
  ]);
  await query('update app.events set image_paths = $2 where id = $1', [event.id, imagePaths]);
  return { imagePaths };
}

export async function copyImages(query, originalId, event) {
  const { rows } = await query('select unnest(image_paths) as path from app.events where id = $1', [
    originalId,
  ]);
  await replaceImages(query, event, rows);
}
