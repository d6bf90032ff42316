import type { ReactElement } from 'react';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Illustration } from '@/components/ui/Illustration';

/** A drawn map with a pin, which needs no connection. */
export function PinPicture({ className }: { className: string }): ReactElement {
  return (
    <Illustration
      source={SCENE_ILLUSTRATIONS['tile-map']}
      contentFit="cover"
      className={className}
    />
  );
}
