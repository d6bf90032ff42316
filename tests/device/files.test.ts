import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceFileStore as files } from '@/lib/services/device/deviceFileStore';
import { deviceSharing } from '@/lib/services/device/deviceSharing';
import { deleteTemporaryFiles } from '@/lib/services/device/temporaryFiles';

jest.mock('expo-file-system', () =>
  jest.requireActual('@/tests/helpers/expoFileSystemMock')
);
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('deviceFileStore', () => {
  test('a second write replaces the file', async () => {
    await files.writeFile('photos/replaced.jpg', Uint8Array.of(1));
    await files.writeFile('photos/replaced.jpg', Uint8Array.of(2));

    expect(await files.readFile('photos/replaced.jpg')).toEqual(
      Uint8Array.of(2)
    );
  });

  test('a failed write keeps the previous content', async () => {
    await files.writeFile('photos/kept.jpg', Uint8Array.of(1));
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(
      files.writeFile('photos/kept.jpg', Uint8Array.of(2))
    ).rejects.toThrow('ENOSPC');

    expect(await files.readFile('photos/kept.jpg')).toEqual(Uint8Array.of(1));
  });

  test('a missing file has no URI', async () => {
    expect(await files.getFileUri('photos/missing.jpg')).toBeNull();
  });

  test('deleting a missing file succeeds', async () => {
    await expect(
      files.deleteFile('photos/missing.jpg')
    ).resolves.toBeUndefined();
  });

  test('listed paths are relative', async () => {
    await files.writeFile('models/1.tflite', Uint8Array.of(1));

    expect(await files.listFiles('models')).toEqual(['models/1.tflite']);
  });

  test('a missing directory lists no files', async () => {
    expect(await files.listFiles('videos')).toEqual([]);
  });
});

describe('deleteTemporaryFiles', () => {
  function createCacheFile(path) {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true });
    return file;
  }

  test.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
    'deletes the photos in %s',
    async (directoryName) => {
      const photo = createCacheFile(`${directoryName}/1.jpg`);

      await deleteTemporaryFiles();

      expect(photo.exists).toBe(false);
    }
  );

  test('deletes a shared export', async () => {
    await deviceSharing.shareJsonFile('export.json', '{}');

    await deleteTemporaryFiles();

    const [uri] = shareAsync.mock.lastCall;
    expect(new File(uri).exists).toBe(false);
  });

  test('clears the image cache', async () => {
    Image.clearDiskCache.mockClear();

    await deleteTemporaryFiles();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('keeps the cached model', async () => {
    const model = createCacheFile('ExponentAsset-1.tflite');

    await deleteTemporaryFiles();

    expect(model.exists).toBe(true);
  });
});

describe('deviceSharing', () => {
  test('a second export of the same name shares the new content', async () => {
    await deviceSharing.shareJsonFile('export.json', '1');
    await deviceSharing.shareJsonFile('export.json', '2');

    const [uri] = shareAsync.mock.lastCall;
    expect(Buffer.from(await new File(uri).bytes()).toString()).toBe('2');
  });

  test('text opens the share sheet', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });

    await deviceSharing.shareText('2 Zebra Midge #20');

    expect(share).toHaveBeenCalledWith({ message: '2 Zebra Midge #20' });
  });
});
