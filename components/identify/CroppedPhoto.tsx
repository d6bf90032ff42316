import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

const SIDE = 116;

interface Props {
  image: ImageFile;
  crop: CropRect;
}

export function CroppedPhoto({ image, crop }: Props): ReactElement {
  const scale = SIDE / Math.min(crop.width, crop.height);
  return (
    <View
      className="overflow-hidden rounded-card bg-surface-muted"
      style={{ width: SIDE, height: SIDE }}
    >
      <Image
        source={{ uri: image.uri }}
        accessibilityLabel="Your photo"
        style={{
          position: 'absolute',
          left: -crop.originX * scale,
          top: -crop.originY * scale,
          width: image.width * scale,
          height: image.height * scale,
        }}
      />
    </View>
  );
}
