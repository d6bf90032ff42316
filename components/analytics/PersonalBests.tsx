import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSpeciesPicture } from '@/components/catches/getSpeciesPicture';
import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import type { PersonalBest } from '@/lib/domain/analytics/personalBests';
import {
  formatCatchSize,
  formatCatchTime,
} from '@/lib/domain/catches/formatCatch';

const CATEGORY_LABELS: Record<PersonalBest['category'], string> = {
  length: 'Longest',
  weight: 'Heaviest',
  both: 'Biggest',
};

function PersonalBestCard({ record, category }: PersonalBest): ReactElement {
  const size = formatCatchSize(record, useDisplayUnits());
  const date = formatCatchTime(record, 'MMM d, yyyy');
  return (
    <TouchableCard
      label={`${CATEGORY_LABELS[category]} ${record.species}, ${size}, ${date}`}
      onPress={() => router.push(`/catches/${record.id}`)}
      className="my-1 w-52 p-2"
    >
      <RecordPhoto
        photoRemoteKey={record.photoRemoteKey}
        placeholder={getSpeciesPicture(record.species)}
        className="h-24"
      />
      <View className="gap-0.5 px-1 pb-1 pt-2">
        <Text variant="heading">{size}</Text>
        <Text variant="label" numberOfLines={2}>
          {record.species}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="caption" color="muted-foreground">
            {date}
          </Text>
          <Badge
            label={CATEGORY_LABELS[category]}
            icon="trophy"
            tone="warning"
          />
        </View>
      </View>
    </TouchableCard>
  );
}

export function PersonalBests({
  bests,
}: {
  bests: PersonalBest[];
}): ReactElement {
  return (
    <Section title="Personal bests">
      {bests.length === 0 ? (
        <Text color="muted-foreground">
          Add a length or weight to a catch, and your biggest fish show up here.
        </Text>
      ) : (
        <ChipRow>
          {bests.map((best) => (
            <PersonalBestCard key={best.record.id} {...best} />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}
