import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const EXPORT_DIRECTORY = 'Export';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write their output. */
const PHOTO_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Keeps the rest of the cache directory, which holds the fonts and the model while they are in use. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [...PHOTO_DIRECTORIES, EXPORT_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  // expo-image caches the photos that it decodes, including local files.
  await Image.clearDiskCache();
}
