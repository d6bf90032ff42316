import type { ReactElement } from 'react';

import { useVideoDownload } from '@/hooks/useTutorialVideo';
import type { Tutorial } from '@/lib/domain/catalog/tutorial';

import { NoVideoScreen } from './NoVideoScreen';
import { PlayerScreen } from './PlayerScreen';

interface Props {
  tutorial: Tutorial;
  sha256: string;
}

export function DownloadedTutorialScreen({
  tutorial,
  sha256,
}: Props): ReactElement {
  const video = useVideoDownload(sha256);

  if (video.status === 'ready') {
    return <PlayerScreen tutorial={tutorial} source={video.uri} />;
  }
  return (
    <NoVideoScreen
      tutorial={tutorial}
      reason={video.status}
      onRetry={
        video.status === 'downloadFailed' ? video.retryDownload : undefined
      }
    />
  );
}
