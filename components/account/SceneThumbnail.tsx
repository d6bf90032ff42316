import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';

/** `scene` is a key of `SCENE_ILLUSTRATIONS`. */
export function SceneThumbnail({ scene }: { scene: string }): ReactElement {
  return (
    <Image
      source={SCENE_ILLUSTRATIONS[scene]}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: 76, height: 57 }}
    />
  );
}
