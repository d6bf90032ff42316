import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openPaywall } from '@/components/subscription/openPaywall';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { TutorialPlayback } from '@/hooks/useTutorialPlayer';
import { useTutorialSettings } from '@/hooks/useTutorialSettings';

import { PlayerToggle } from './PlayerToggle';

interface Props {
  playback: TutorialPlayback;
  playableStepCount: number;
  isLocked: boolean;
}

export function PlayerControls({
  playback,
  playableStepCount,
  isLocked,
}: Props): ReactElement {
  const { isLeftHanded, toggleLeftHanded } = useTutorialSettings();
  const { stepIndex, isPlaying, playStep } = playback;
  const isLastStep = stepIndex === playableStepCount - 1;

  return (
    <View className="flex-row items-center gap-1.5">
      <PlayerToggle
        label="Half speed"
        icon="tortoise"
        isOn={playback.isHalfSpeed}
        onPress={playback.toggleHalfSpeed}
      />
      <IconButton
        label="Previous step"
        icon="skip-previous"
        variant="secondary"
        onPress={() => playStep(Math.max(0, stepIndex - 1))}
      />
      <Touchable
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={playback.togglePlayback}
        className="h-16 w-16 items-center justify-center rounded-full bg-primary"
      >
        <Icon
          name={isPlaying ? 'pause' : 'play'}
          size={32}
          color="primary-foreground"
        />
      </Touchable>
      {isLocked && isLastStep ? (
        <IconButton
          label="Unlock the next step"
          icon="lock"
          variant="secondary"
          onPress={() => openPaywall('tutorials')}
        />
      ) : (
        <IconButton
          label="Next step"
          icon="skip-next"
          variant="secondary"
          isDisabled={isLastStep}
          onPress={() => playStep(stepIndex + 1)}
        />
      )}
      <PlayerToggle
        label="Left-handed"
        icon="hand-back-left"
        isOn={isLeftHanded}
        onPress={toggleLeftHanded}
      />
    </View>
  );
}
