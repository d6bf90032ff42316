import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useAppContext';
import type { PhotoImport } from '@/hooks/usePhotoImport';
import { clamp } from '@/lib/domain/clamp';
import type { CameraHandle } from '@/lib/services/camera';
import { BRAND_COLORS } from '@/lib/theme/tokens';

import { CameraSideButton } from './CameraSideButton';
import { FrameCorners } from './FrameCorners';
import { ZoomControls } from './ZoomControls';

const ZOOM_STEP = 0.15;
const PINCH_SENSITIVITY = 0.25;

interface Props {
  photoImport: PhotoImport;
  isTorchOn: boolean;
  onError: () => void;
  /** Shown over the top of the preview. */
  notice?: ReactNode;
  /** An alternative to taking a photo. */
  alternative?: Action;
}

/** The live preview with zoom, gallery and shutter controls. */
export function Viewfinder({
  photoImport,
  isTorchOn,
  onError,
  notice,
  alternative,
}: Props): ReactElement {
  const { Preview } = useServices().camera;
  const { isImporting, errorMessage, pickFromGallery, takePhoto } = photoImport;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(0);

  function changeZoom(delta: number): void {
    setZoom((current) => clamp(current + delta, 0, 1));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      changeZoom((scaleChange - 1) * PINCH_SENSITIVITY)
    );

  return (
    <>
      <GestureDetector gesture={pinch}>
        <View
          collapsable={false}
          className="flex-1 items-center justify-center overflow-hidden rounded-3xl"
        >
          <Preview
            ref={cameraRef}
            zoom={zoom}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
          <View className="aspect-square max-h-[85%] w-4/5">
            <FrameCorners />
          </View>
          <View className="absolute top-3">{notice}</View>
          {errorMessage !== undefined && (
            <View className="absolute inset-x-3 bottom-3">
              <Banner
                tone="danger"
                icon="image-broken-variant"
                title={errorMessage}
              />
            </View>
          )}
        </View>
      </GestureDetector>
      <ZoomControls
        hint="Blurry? Back off and zoom in."
        onZoomOut={() => changeZoom(-ZOOM_STEP)}
        onZoomIn={() => changeZoom(ZOOM_STEP)}
      />
      <View className="flex-row items-center">
        <View className="flex-1">
          <CameraSideButton
            label="Gallery"
            icon="image-outline"
            // On iOS, a second request disconnects the open gallery.
            isDisabled={isImporting}
            onPress={pickFromGallery}
          />
        </View>
        <Touchable
          label="Take photo"
          disabled={!isReady || isImporting}
          onPress={() => cameraRef.current && takePhoto(cameraRef.current)}
          className="h-20 w-20 rounded-full border-4 border-white p-1"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-highlight">
            {(!isReady || isImporting) && (
              <ActivityIndicator aria-hidden color={BRAND_COLORS.white} />
            )}
          </View>
        </Touchable>
        <View className="flex-1">
          {alternative && (
            <CameraSideButton {...alternative} icon="format-list-bulleted" />
          )}
        </View>
      </View>
    </>
  );
}
