import { limits } from '@event-sales/core/limits';

import { colors } from '../theme';
import { chooseFile } from './fileInput.web';

/** A browser has no cropper, so the middle square is taken. */
export const pickPhoto = async () => {
  const file = await chooseFile('image/*');
  if (!file) return null;
  const photo = await createImageBitmap(file);
  const side = Math.min(photo.width, photo.height);
  const edge = Math.min(side, limits.imageEdge);
  const [left, top] = [photo.width, photo.height].map((length) => (length - side) / 2);
  const canvas = Object.assign(document.createElement('canvas'), { width: edge, height: edge });
  const context = canvas.getContext('2d');
  context.fillStyle = colors.paper;
  context.fillRect(0, 0, edge, edge);
  context.drawImage(photo, left, top, side, side, 0, 0, edge, edge);
  return canvas.toDataURL('image/jpeg', 0.8);
};
