import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { TouchableCard } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import {
  formatSpecimen,
  getStageGuide,
} from '@/lib/domain/catalog/insectLookup';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

import { openRiseReading } from './openRiseReading';

/** One choice in the grid of Manual Selection. */
export function SpecimenCard({
  specimen,
}: {
  specimen: Specimen;
}): ReactElement {
  const catalog = useCatalog();
  const isLargeText = useIsLargeText();
  const name = formatSpecimen(catalog, specimen);
  const [feature] = getStageGuide(catalog, specimen).features;

  return (
    <TouchableCard
      label={name}
      accessibilityHint={feature}
      onPress={() => openRiseReading(specimen)}
      className={clsx('gap-2 p-2', isLargeText ? 'w-full' : 'w-[48.5%]')}
    >
      <Illustration
        source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
        className="h-24"
      />
      <View className="gap-0.5 px-1 pb-1">
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted-foreground">
          {feature}
        </Text>
      </View>
    </TouchableCard>
  );
}
