import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import { shareFiles } from './share';

/**
 * Shares mounted views as PNG pictures, all in one go: `[{ name, view }]`. Give each view a
 * background and `collapsable={false}`, or Android may not draw it by itself.
 */
export const sharePictures = async (pictures) => {
  const files = [];
  for (const { name, view } of pictures) {
    const bytes = toByteArray(await captureRef(view, { format: 'png', result: 'base64' }));
    files.push({ name: `${name}.png`, type: 'image/png', bytes });
  }
  await shareFiles(files);
};
