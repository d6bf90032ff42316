import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { createRef } from 'react';

import { deviceCamera } from '@/lib/services/device/deviceCamera';
import { deviceGallery } from '@/lib/services/device/deviceGallery';
import { deviceImageEditor } from '@/lib/services/device/deviceImageEditor';

jest.mock('expo-file-system', () =>
  jest.requireActual('@/tests/helpers/expoFileSystemMock')
);
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

describe('deviceCamera', () => {
  test('a refused permission resolves to false', async () => {
    jest
      .spyOn(Camera, 'requestCameraPermissionsAsync')
      .mockResolvedValue({ granted: false });

    expect(await deviceCamera.requestPermission()).toBe(false);
  });

  test('the preview passes zoom and torch to the camera view', () => {
    render(<deviceCamera.Preview zoom={0.3} isTorchOn />);

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      zoom: 0.3,
      enableTorch: true,
    });
  });

  test('the camera view ignores the rotation lock', () => {
    render(<deviceCamera.Preview />);

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      responsiveOrientationWhenOrientationLocked: true,
    });
  });

  test('takePhoto resolves to the URI of the picture', async () => {
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ uri: 'file:///photo.jpg' });
    const ref = createRef();
    render(<deviceCamera.Preview ref={ref} />);

    expect(await ref.current.takePhoto()).toBe('file:///photo.jpg');
  });
});

describe('deviceGallery', () => {
  test('a canceled picker resolves to null', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceGallery.pickPhoto()).toBeNull();
  });

  test('a photo without EXIF is still marked as a gallery photo', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///1.heic', exif: null }],
    });

    expect(await deviceGallery.pickPhoto()).toEqual({
      uri: 'file:///1.heic',
      exif: {},
    });
  });

  test('a pending error result resolves to null', async () => {
    getPendingResultAsync.mockResolvedValue({
      code: 'ERR_PICKER',
      message: 'Failed',
    });

    expect(await deviceGallery.getPendingPhoto()).toBeNull();
  });
});

describe('deviceImageEditor', () => {
  const outputFile = new File(Paths.cache, 'output.jpg');
  const decoded = { release: jest.fn() };
  const rendered = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({
      uri: outputFile.uri,
      width: 1200,
      height: 1600,
    })),
  };
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => rendered,
    release: jest.fn(),
  };

  beforeEach(() => {
    jest.clearAllMocks();
    Image.loadAsync.mockResolvedValue(decoded);
    ImageManipulator.manipulate.mockReturnValue(context);
    outputFile.write(Uint8Array.of(7));
  });

  test('a photo is downscaled while it is decoded', async () => {
    await deviceImageEditor.normalizeImage('file:///1.heic', 1600);

    expect(Image.loadAsync).toHaveBeenCalledWith(
      { uri: 'file:///1.heic' },
      { maxWidth: 1600, maxHeight: 1600 }
    );
  });

  test('a HEIC photo is saved as JPEG', async () => {
    await deviceImageEditor.normalizeImage('file:///1.heic', 1600);

    expect(rendered.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: 'jpeg' })
    );
  });

  test('native bitmaps are released when saving fails', async () => {
    rendered.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(
      deviceImageEditor.normalizeImage('file:///1.heic', 1600)
    ).rejects.toThrow('ENOSPC');

    for (const { release } of [decoded, rendered, context])
      expect(release).toHaveBeenCalledTimes(1);
  });

  test('encodeJpeg returns the bytes and leaves no temporary file', async () => {
    const bytes = await deviceImageEditor.encodeJpeg(
      { uri: 'file:///1.jpg' },
      {}
    );

    expect(bytes).toEqual(Uint8Array.of(7));
    expect(outputFile.exists).toBe(false);
  });
});
