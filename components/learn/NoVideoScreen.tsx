import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LockedCard } from '@/components/subscription/LockedCard';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useColors } from '@/hooks/useColors';
import type { Tutorial } from '@/lib/domain/catalog/tutorial';
import { getPlayableStepCount } from '@/lib/learn/playback';

import { StepList } from './StepList';

const NOTICES = {
  loading: {
    scene: 'empty-water',
    title: 'Getting the animation',
    message: 'It downloads once, then plays with no signal.',
  },
  offline: {
    scene: 'offline',
    title: 'Not downloaded yet',
    message:
      'Open this tutorial once with a signal to keep its animation. You can read the steps now.',
  },
  downloadFailed: {
    scene: 'error',
    title: "The download didn't finish",
    message: 'Check your signal and the free space on your phone.',
  },
  playbackFailed: {
    scene: 'error',
    title: "The animation won't play",
    message: 'Try again, or follow the steps below.',
  },
  locked: {
    scene: 'locked',
    title: 'For subscribers',
    message: 'Subscribe to watch the animation and read every step.',
  },
  updateRequired: {
    scene: 'empty-search',
    title: 'Update to watch',
    message:
      'This animation comes with the latest version of Riseform. You can read the steps now.',
  },
};

interface Props {
  tutorial: Tutorial;
  reason: keyof typeof NOTICES;
  isLocked?: boolean;
  onRetry?: () => void;
}

/** The written steps of a tutorial whose video cannot be shown. */
export function NoVideoScreen({
  tutorial,
  reason,
  isLocked = false,
  onRetry,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Screen title={tutorial.title}>
      <Card>
        <StateView
          {...NOTICES[reason]}
          action={onRetry && { label: 'Try again', onPress: onRetry }}
        >
          {reason === 'loading' && (
            <ActivityIndicator
              aria-label="Downloading"
              color={colors.primary}
            />
          )}
        </StateView>
      </Card>
      <StepList
        title={isLocked ? 'How it starts' : 'All steps'}
        steps={tutorial.steps.slice(
          0,
          getPlayableStepCount(tutorial, isLocked)
        )}
      />
      {isLocked && <LockedCard feature="tutorials" />}
    </Screen>
  );
}
