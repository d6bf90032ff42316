import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { Gallery, PickedPhoto } from '../gallery';

function getPickedPhoto(result: ImagePickerResult): PickedPhoto | null {
  if (result.canceled) return null;
  const [{ uri, exif }] = result.assets;
  return { uri, exif: exif ?? {} };
}

export const deviceGallery: Gallery = {
  async pickPhoto() {
    return getPickedPhoto(
      await launchImageLibraryAsync({ mediaTypes: 'images', exif: true })
    );
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result ? getPickedPhoto(result) : null;
  },
};
