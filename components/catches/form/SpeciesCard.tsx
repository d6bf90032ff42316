import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import {
  formatCatchFly,
  formatCatchTime,
} from '@/lib/domain/catches/formatCatch';

import { getSpeciesPicture } from '../getSpeciesPicture';
import { SpeciesSheet } from './SpeciesSheet';

/** The top of the form: the species, and the time and fly that Save will store. */
export function SpeciesCard(): ReactElement {
  const { field } = useController<CatchFormValues, 'species'>({
    name: 'species',
  });
  const time = useWatch<CatchFormValues, 'time'>({ name: 'time' });
  const flyText = formatCatchFly(
    useWatch<CatchFormValues, 'fly'>({ name: 'fly' })
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <TouchableCard
        label={`Species: ${field.value}`}
        onPress={() => setIsPickerOpen(true)}
      >
        <View className="h-32 overflow-hidden rounded-t-card">
          <Gradient name="illustration" />
          <Image
            source={getSpeciesPicture(field.value)}
            accessibilityLabel=""
            contentFit="contain"
            style={{ flex: 1 }}
          />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
          <View className="shrink">
            <Text variant="heading">{field.value}</Text>
            <Text variant="detail" color="muted-foreground">
              {formatCatchTime(time, 'EEE, MMM d · h:mm a')}
            </Text>
            {flyText !== null && (
              <Text variant="tag" color="accent">
                {flyText}
              </Text>
            )}
          </View>
          <View>
            <Badge label="Change" icon="swap-horizontal" tone="primary" />
          </View>
        </View>
      </TouchableCard>
      {isPickerOpen && (
        <SpeciesSheet
          species={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
