import sharp from 'sharp';

export const poster = (background) =>
  sharp({ create: { width: 300, height: 200, channels: 4, background } })
    .png()
    .toBuffer();

export async function addImage(phone, buffer) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Add image'),
  ]);
  await chooser.setFiles({ name: 'poster.png', mimeType: 'image/png', buffer });
}

/** Gives an event a poster of each colour, and resolves to their paths. */
export async function storePosters(organizer, event, colours) {
  const posters = await Promise.all(colours.map(poster));
  const images = posters.map((bytes) => ({ data: bytes.toString('base64') }));
  return (await organizer.ok.put(`/events/${event.id}/images`, { images })).imagePaths;
}
