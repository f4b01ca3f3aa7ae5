import { limits } from '@event-sales/core/limits';
import ImagePicker from 'react-native-image-crop-picker';

/** Lets the person choose and crop a photo. Gives a compressed square as a data URI, or null. */
export const pickPhoto = async () => {
  try {
    const { mime, data } = await ImagePicker.openPicker({
      mediaType: 'photo',
      cropping: true,
      width: limits.imageEdge,
      height: limits.imageEdge,
      compressImageQuality: 0.8,
      forceJpg: true,
      includeBase64: true,
      writeTempFile: false,
    });
    return `data:${mime};base64,${data}`;
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') return null;
    const denied = error.code === 'E_NO_LIBRARY_PERMISSION';
    throw Object.assign(error, { denied });
  }
};
