import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatHookSizeRange } from '@/lib/domain/catalog/hookSize';
import type { Insect } from '@/lib/domain/catalog/insect';

import { SpecimenThumbnail } from '../SpecimenThumbnail';

/** A whole row for an insect with several stages, and half of a row otherwise. */
export function InsectCard({
  insect: { id, name, hookSizeRange, stageGuides },
}: {
  insect: Insect;
}): ReactElement {
  const hasStages = stageGuides.length > 1;
  const summary = hasStages
    ? stageGuides.map(({ label }) => label).join(' · ')
    : stageGuides[0].cue;

  return (
    <TouchableCard
      label={`${name}, ${summary}`}
      onPress={() => router.push(`/insects/${id}`)}
      className={clsx('gap-2 p-2', hasStages ? 'w-full' : 'w-[48.5%]')}
    >
      <View className="flex-row gap-1 rounded-xl bg-illustration-background p-1">
        {stageGuides.map(({ stage }) => (
          <SpecimenThumbnail
            key={stage}
            specimen={{ insectId: id, stage }}
            className="h-20 flex-1"
          />
        ))}
      </View>
      <View className="gap-0.5 px-1 pb-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="max-w-full">
            {name}
          </Text>
          {hasStages && (
            <Text variant="caption" color="muted-foreground">
              {formatHookSizeRange(hookSizeRange)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted-foreground">
          {summary}
        </Text>
      </View>
    </TouchableCard>
  );
}
