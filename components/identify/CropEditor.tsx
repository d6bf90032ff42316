import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FrameCorners } from '@/components/photos/FrameCorners';
import { centerCrop, moveCrop, scaleCrop } from '@/lib/photos/cropAdjustments';
import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

interface Props {
  image: ImageFile;
  crop: CropRect;
  onAdjust: (adjustCrop: (crop: CropRect) => CropRect) => void;
}

/** The photo with a square that a drag or tap moves and a pinch resizes. */
export function CropEditor({ image, crop, onAdjust }: Props): ReactElement {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const scale = Math.min(area.width / image.width, area.height / image.height);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onAdjust((current) =>
        moveCrop(current, changeX / scale, changeY / scale, image)
      )
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onAdjust((current) => scaleCrop(current, scaleChange, image))
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onAdjust((current) => centerCrop(current, x / scale, y / scale, image))
    );

  const margins = {
    left: crop.originX * scale,
    top: crop.originY * scale,
    right: (image.width - crop.originX - crop.width) * scale,
    bottom: (image.height - crop.originY - crop.height) * scale,
  };
  const { left, top, right, bottom } = margins;
  const shadedAreas = [
    { top: 0, left: 0, right: 0, height: top },
    { bottom: 0, left: 0, right: 0, height: bottom },
    { top, bottom, left: 0, width: left },
    { top, bottom, right: 0, width: right },
  ];

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
      >
        <View
          collapsable={false}
          style={{ width: image.width * scale, height: image.height * scale }}
        >
          <Image
            source={{ uri: image.uri }}
            accessibilityLabel="Your photo"
            style={StyleSheet.absoluteFill}
          />
          {shadedAreas.map((style, index) => (
            <View key={index} className="absolute bg-scrim" style={style} />
          ))}
          <View className="absolute" style={margins}>
            <FrameCorners />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
