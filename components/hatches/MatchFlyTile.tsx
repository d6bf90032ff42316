import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { getFlyLabel } from '@/components/flies/FlyCard';
import { FlyName } from '@/components/flies/FlyName';
import { FlyPicture } from '@/components/flies/FlyPicture';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatSlot, type Slot } from '@/lib/domain/flyBox/slot';
import type { Fly } from '@/lib/domain/records/flyBox';
import type { Match } from '@/lib/domain/records/hatch';
import { MAX_FONT_SCALE } from '@/lib/theme/tokens';

const TILE_WIDTH = 136;

interface Props {
  snapshot: Match['flySnapshots'][number];
  /** Undefined when the fly has been deleted. */
  fly: Fly | undefined;
  slot: Slot | null;
}

export function MatchFlyTile({ snapshot, fly, slot }: Props): ReactElement {
  const width =
    TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  if (!fly) {
    return (
      <View accessible className="gap-0.5" style={{ width }}>
        <Illustration
          source={SCENE_ILLUSTRATIONS['empty-fly-box']}
          className="mb-1 h-24"
        />
        <FlyName fly={snapshot} />
        <Text variant="caption" color="muted-foreground">
          No longer in your flies
        </Text>
      </View>
    );
  }

  return (
    <Touchable
      label={getFlyLabel(fly, slot)}
      onPress={() => router.push(`/flies/${fly.id}`)}
      className="gap-0.5"
      style={{ width }}
    >
      <FlyPicture fly={fly} isFullSize className="mb-1 h-24" />
      <FlyName fly={fly} />
      {slot && (
        <Text variant="caption" color="success">
          {formatSlot(slot)}
        </Text>
      )}
    </Touchable>
  );
}
