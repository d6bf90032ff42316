import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { ImageTooSmallError } from '@/lib/classifier/imageSize';
import { importPhoto, type ImportedPhoto } from '@/lib/photos/importPhoto';
import type { CameraHandle } from '@/lib/services/camera';
import type { PickedPhoto } from '@/lib/services/gallery';

import { useServices } from './useAppContext';

/** Holds the path of the screen that opened the gallery, while the gallery is open. */
const RETURN_PATH_KEY = 'galleryReturnPath';

export interface PhotoImport {
  isImporting: boolean;
  errorMessage: string | undefined;
  pickFromGallery(): void;
  takePhoto(camera: CameraHandle): void;
}

function getErrorMessage(error: Error): string {
  return error instanceof ImageTooSmallError
    ? 'That photo is too small to show any detail. Try a larger one.'
    : "That photo couldn't be opened. It may be damaged. Try another one.";
}

export function usePhotoImport(
  onImported: (photo: ImportedPhoto) => void
): PhotoImport {
  const { gallery, imageEditor, storage } = useServices();
  const pathname = usePathname();

  const { mutate, isPending, error } = useMutation({
    async mutationFn(getPhoto: () => Promise<PickedPhoto | null>) {
      const pickedPhoto = await getPhoto();
      return pickedPhoto && importPhoto(imageEditor, pickedPhoto);
    },
    onSuccess(photo) {
      if (photo) onImported(photo);
    },
  });

  useEffect(() => {
    void gallery
      .getPendingPhoto()
      .then((photo) => photo && mutate(async () => photo));
  }, [gallery, mutate]);

  async function pickPhoto(): Promise<PickedPhoto | null> {
    // A full disk must not keep the gallery from opening.
    await storage.setItem(RETURN_PATH_KEY, pathname).catch(() => undefined);
    return gallery
      .pickPhoto()
      .finally(() => storage.removeItem(RETURN_PATH_KEY));
  }

  return {
    isImporting: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
    pickFromGallery: () => mutate(pickPhoto),
    takePhoto: (camera) =>
      mutate(async () => ({ uri: await camera.takePhoto(), exif: null })),
  };
}

/** Reopens the screen that was waiting for the gallery when Android destroyed the activity. */
export function useGalleryRecovery(): void {
  const { storage } = useServices();

  useEffect(() => {
    async function reopenScreen(): Promise<void> {
      const returnPath = await storage.getItem(RETURN_PATH_KEY);
      if (returnPath === null) return;
      await storage.removeItem(RETURN_PATH_KEY);
      router.navigate(returnPath);
    }
    void reopenScreen();
  }, [storage]);
}
