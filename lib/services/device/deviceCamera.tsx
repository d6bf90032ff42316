import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../camera';

function DeviceCameraPreview({
  ref,
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const picture = await viewRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error('CameraView is not mounted');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      zoom={zoom}
      enableTorch={isTorchOn}
      // With the iOS rotation lock on, a landscape photo would be stored sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: Camera = {
  hasPermission: async () =>
    (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () =>
    (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview: DeviceCameraPreview,
};
