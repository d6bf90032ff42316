import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/lib/services/camera';
import { BRAND_COLORS } from '@/lib/theme/tokens';

export type FakeCameraState = 'ready' | 'denied' | 'failed';

/** A camera that shows and captures the picture at `photoUri`. */
export function createFakeCamera(
  photoUri: string,
  state: FakeCameraState = 'ready'
): Camera {
  function Preview({
    ref,
    zoom,
    onReady,
    onError,
  }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));
    useEffect(() => {
      if (state === 'failed') onError();
      else onReady();
    }, [onError, onReady]);

    const backgroundColor = BRAND_COLORS['illustration-background'];
    return (
      <Image
        source={{ uri: photoUri }}
        accessibilityLabel=""
        contentFit="contain"
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor, transform: [{ scale: 1 + zoom * 4 }] },
        ]}
      />
    );
  }

  const hasPermission = async (): Promise<boolean> => state !== 'denied';
  return { hasPermission, requestPermission: hasPermission, Preview };
}
