import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TUTORIAL_VIDEOS } from '@/assets/videos';
import { DownloadedTutorialScreen } from '@/components/learn/DownloadedTutorialScreen';
import { NoVideoScreen } from '@/components/learn/NoVideoScreen';
import { PlayerScreen } from '@/components/learn/PlayerScreen';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useTutorial } from '@/hooks/useTutorial';
import { parseMediaUrl } from '@/lib/domain/catalog/tutorial';

export default function TutorialScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tutorial = useTutorial(id);
  const { canUse } = useEntitlement();

  if (!tutorial) {
    return (
      <Screen title="Learn">
        <StateView
          scene="empty-search"
          title="Tutorial not found"
          message="It may have been replaced. The other knots, rigs and seasons are still here."
          action={{
            label: 'See all tutorials',
            onPress: () => router.dismissTo('/learn'),
          }}
        />
      </Screen>
    );
  }

  const isLocked = !tutorial.free && !canUse('tutorials');
  const media = parseMediaUrl(tutorial.mediaUrl);
  if (media.kind === 'asset') {
    // The server gives a paid video only to subscribers, so its preview is text.
    return isLocked ? (
      <NoVideoScreen tutorial={tutorial} reason="locked" isLocked />
    ) : (
      <DownloadedTutorialScreen tutorial={tutorial} sha256={media.sha256} />
    );
  }

  // A refreshed catalog can name a video that only a newer release bundles.
  return media.videoId in TUTORIAL_VIDEOS ? (
    <PlayerScreen
      tutorial={tutorial}
      source={TUTORIAL_VIDEOS[media.videoId]}
      isLocked={isLocked}
    />
  ) : (
    <NoVideoScreen
      tutorial={tutorial}
      reason="updateRequired"
      isLocked={isLocked}
    />
  );
}
