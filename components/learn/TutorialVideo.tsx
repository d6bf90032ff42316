import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTutorialSettings } from '@/hooks/useTutorialSettings';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

/** Leaves room for the step text on a short screen. */
const MAX_HEIGHT_RATIO = 0.52;

interface Props {
  player: VideoPlayer;
  title: string;
}

export function TutorialVideo({ player, title }: Props): ReactElement {
  const { isLeftHanded } = useTutorialSettings();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SCREEN_PADDING, height * MAX_HEIGHT_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label={`${title} animation`}
      className="self-center overflow-hidden rounded-card bg-illustration-background"
      style={{ transform: [{ scaleX: isLeftHanded ? -1 : 1 }] }}
    >
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView cannot be mirrored or clipped.
        surfaceType="textureView"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
