import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { NativeModules, Platform } from 'react-native';
import ImageCropper from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

// Android's cropper turns what is transparent black. That of iOS turns it white.
const opaque = ({ uri, type }) =>
  Platform.OS === 'android' && ['image/png', 'image/webp', 'image/gif'].includes(type)
    ? NativeModules.OpaquePhoto.onWhite(uri)
    : uri;

const crop = (path) =>
  ImageCropper.openCropper({
    cropperCancelText: t('Cancel'),
    cropperChooseText: t('Choose'),
    path,
    mediaType: 'photo',
    width: limits.imageEdge,
    height: limits.imageEdge,
    compressImageQuality: 0.8,
    forceJpg: true,
    includeBase64: true,
  });

/**
 * Lets the person choose and crop a photo. Gives a compressed square as a data URI, or null if
 * they cancel. The error has `denied` when the app may not read photos.
 */
export const pickPhoto = async () => {
  const { didCancel, errorCode, assets } = await launchImageLibrary({ mediaType: 'photo' });
  if (didCancel) return null;
  if (errorCode) throw new Error(errorCode);
  return crop(await opaque(assets[0])).then(
    ({ mime, data }) => `data:${mime};base64,${data}`,
    (error) => {
      if (error.code === 'E_PICKER_CANCELLED') return null;
      // The system's picker needs no permission. The cropper asks for one, up to Android 10.
      throw Object.assign(error, { denied: error.code === 'E_NO_LIBRARY_PERMISSION' });
    },
  );
};
