import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useTutorial } from '@/hooks/useTutorial';

import { TutorialPoster } from './TutorialPoster';

interface Props {
  tutorialId: string;
  /** Defaults to the title of the tutorial. */
  title?: string;
  subtitle: string;
}

export function TutorialRow({
  tutorialId,
  title,
  subtitle,
}: Props): ReactElement | null {
  const tutorial = useTutorial(tutorialId);
  if (!tutorial) return null;
  return (
    <ListRow
      title={title ?? tutorial.title}
      subtitle={subtitle}
      leading={<TutorialPoster tutorialId={tutorialId} className="h-14 w-14" />}
      onPress={() => router.push(`/learn/${tutorialId}`)}
    />
  );
}
