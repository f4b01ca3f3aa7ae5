import { Image } from 'expo-image';

export const clearImageCache = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
