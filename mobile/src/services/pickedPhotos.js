import {
  exists,
  ExternalDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// The picker's copies and the cropper's folder. On Android this folder is the app's whole cache.
const LEFT_BEHIND = /^rn_image_picker_|^react-native-image-crop-picker$|\.(jpg|png|gif)$/i;

/** The cropper's own `clean` misses some of these, and asks Android 10 for a permission. */
export const removePickedPhotos = async () => {
  const entries = await readDir(TemporaryDirectoryPath);
  const paths = entries.filter(({ name }) => LEFT_BEHIND.test(name)).map(({ path }) => path);
  const compressed = `${ExternalDirectoryPath}/Pictures`;
  if (Platform.OS === 'android' && (await exists(compressed))) paths.push(compressed);
  await Promise.all(paths.map((path) => unlink(path)));
};
