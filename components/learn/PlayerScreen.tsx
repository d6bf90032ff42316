import type { VideoSource } from 'expo-video';
import { useState, type ReactElement } from 'react';

import { openPaywall } from '@/components/subscription/openPaywall';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useTutorialPlayer } from '@/hooks/useTutorialPlayer';
import type { Tutorial } from '@/lib/domain/catalog/tutorial';
import { getPlayableStepCount } from '@/lib/learn/playback';

import { NoVideoScreen } from './NoVideoScreen';
import { PlayerControls } from './PlayerControls';
import { StepCaption } from './StepCaption';
import { StepList } from './StepList';
import { TutorialVideo } from './TutorialVideo';

interface Props {
  tutorial: Tutorial;
  source: VideoSource;
  isLocked?: boolean;
}

function Player({
  tutorial,
  source,
  isLocked = false,
  onRetry,
}: Props & { onRetry: () => void }): ReactElement {
  const playback = useTutorialPlayer(tutorial, source, isLocked);
  const { title, steps } = tutorial;

  if (playback.hasFailed) {
    return (
      <NoVideoScreen
        tutorial={tutorial}
        isLocked={isLocked}
        reason="playbackFailed"
        onRetry={onRetry}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <PlayerControls
          playback={playback}
          playableStepCount={getPlayableStepCount(tutorial, isLocked)}
          isLocked={isLocked}
        />
      }
    >
      <TutorialVideo player={playback.player} title={title} />
      <StepCaption
        steps={steps}
        stepIndex={playback.stepIndex}
        progress={playback.progress}
        isPreview={isLocked}
      />
      {isLocked ? (
        <Button
          label="Unlock all tutorials"
          icon="lock-open-variant-outline"
          variant="accent"
          onPress={() => openPaywall('tutorials')}
        />
      ) : (
        <StepList
          title="All steps"
          steps={steps}
          currentStepIndex={playback.stepIndex}
        />
      )}
    </Screen>
  );
}

/** A retry remounts `Player`, which replaces the failed native player. */
export function PlayerScreen(props: Props): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Player
      key={retryCount}
      {...props}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
