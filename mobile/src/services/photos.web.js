import { limits } from '@event-sales/core/limits';

const chooseFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** A browser has no cropper, so the middle square is taken. */
export const pickPhoto = async () => {
  const file = await chooseFile();
  if (!file) return null;
  const photo = await createImageBitmap(file);
  const side = Math.min(photo.width, photo.height);
  const edge = Math.min(side, limits.imageEdge);
  const [left, top] = [photo.width, photo.height].map((length) => (length - side) / 2);
  const canvas = Object.assign(document.createElement('canvas'), { width: edge, height: edge });
  canvas.getContext('2d').drawImage(photo, left, top, side, side, 0, 0, edge, edge);
  return canvas.toDataURL('image/jpeg', 0.8);
};
