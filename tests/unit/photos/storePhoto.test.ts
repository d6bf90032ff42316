import sharp from 'sharp';

import { sharpImageEditor as imageEditor } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { MAX_PHOTO_BYTE_COUNT } from '@/lib/domain/records/fields';
import { importPhoto } from '@/lib/photos/importPhoto';
import { storePhoto } from '@/lib/photos/storePhoto';
import { StorageWriteError } from '@/lib/storage/commitChanges';
import { createMemoryFileStore } from '@/tests/helpers/memoryFileStore';
import { createDataUri, loadNymphPhoto } from '@/tests/helpers/testPhotos';

async function importImage(photo) {
  return (
    await importPhoto(imageEditor, {
      uri: await createDataUri(photo),
      exif: null,
    })
  ).image;
}

test('a photo that compresses badly is stored within the size limit', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 50 };
  const image = await importImage(
    sharp({ create: { width: 1600, height: 1600, channels: 3, noise } }).jpeg()
  );
  const files = createMemoryFileStore();

  const { photoUri } = await storePhoto({ files, imageEditor }, image);

  expect((await files.readFile(photoUri)).length).toBeLessThanOrEqual(
    MAX_PHOTO_BYTE_COUNT
  );
});

test('a full disk rejects with StorageWriteError', async () => {
  const files = { writeFile: jest.fn().mockRejectedValue(new Error('ENOSPC')) };
  const image = await importImage(loadNymphPhoto());

  await expect(storePhoto({ files, imageEditor }, image)).rejects.toThrow(
    StorageWriteError
  );
});
