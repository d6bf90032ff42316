import type { Gallery } from '@/lib/services/gallery';

/** Picks a file without reading its EXIF tags. */
export const browserGallery: Gallery = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), exif: {} } : null);
      };
      input.click();
    }),
  getPendingPhoto: async () => null,
};
