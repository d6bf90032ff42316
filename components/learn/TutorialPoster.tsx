import type { ReactElement } from 'react';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { TUTORIAL_POSTERS } from '@/assets/videos/posters';
import { Illustration } from '@/components/ui/Illustration';

/** For a tutorial that was published after this release. */
const DEFAULT_POSTER = SCENE_ILLUSTRATIONS['empty-water'];

interface Props {
  tutorialId: string;
  /** Sets the size. */
  className: string;
}

export function TutorialPoster({ tutorialId, className }: Props): ReactElement {
  return (
    <Illustration
      source={TUTORIAL_POSTERS[tutorialId] ?? DEFAULT_POSTER}
      className={className}
    />
  );
}
