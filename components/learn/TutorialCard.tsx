import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useStoredVideo } from '@/hooks/useTutorialVideo';
import { parseMediaUrl, type Tutorial } from '@/lib/domain/catalog/tutorial';
import { formatCount } from '@/lib/domain/formatCount';

import { TutorialPoster } from './TutorialPoster';

const FREE_BADGE = { label: 'Free', tone: 'success' } as const;
const PREVIEW_BADGE = {
  label: 'Preview',
  tone: 'accent',
  icon: 'lock',
} as const;

interface Props {
  tutorial: Tutorial;
  hasFullAccess: boolean;
}

function DownloadBadge({ sha256 }: { sha256: string }): ReactElement | null {
  const { data: uri, isPending } = useStoredVideo(sha256);
  if (isPending) return null;
  return uri ? (
    <Badge label="Downloaded" icon="check" tone="success" />
  ) : (
    <Badge label="Download" icon="download" tone="primary" />
  );
}

export function TutorialCard({ tutorial, hasFullAccess }: Props): ReactElement {
  const { id, title, summary, steps, free } = tutorial;
  const media = parseMediaUrl(tutorial.mediaUrl);
  const accessBadge = free ? FREE_BADGE : PREVIEW_BADGE;
  const badge = hasFullAccess
    ? { label: formatCount(steps.length, 'step') }
    : accessBadge;

  return (
    <TouchableCard
      label={`${title}. ${summary} ${badge.label}`}
      onPress={() => router.push(`/learn/${id}`)}
      className="grow p-2"
    >
      <TutorialPoster tutorialId={id} className="aspect-square w-full" />
      <View className="grow gap-1 px-1.5 py-2.5">
        <Text variant="label">{title}</Text>
        <Text variant="detail" color="muted-foreground">
          {summary}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5 px-1 pb-1">
        <Badge {...badge} />
        {media.kind === 'asset' && (hasFullAccess || free) && (
          <DownloadBadge sha256={media.sha256} />
        )}
      </View>
    </TouchableCard>
  );
}
