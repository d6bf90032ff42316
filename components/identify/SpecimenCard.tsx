import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { TouchableCard } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import {
  formatSpecimen,
  getStageGuide,
} from '@/lib/domain/catalog/insectLookup';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

import { openRiseReading } from './openRiseReading';

/** Half of a row in Manual Selection. */
export function SpecimenCard({
  specimen,
}: {
  specimen: Specimen;
}): ReactElement {
  const catalog = useCatalog();
  const name = formatSpecimen(catalog, specimen);
  const [feature] = getStageGuide(catalog, specimen).features;

  return (
    <TouchableCard
      label={name}
      accessibilityHint={feature}
      onPress={() => openRiseReading(specimen)}
      className="w-[48.5%] gap-2 p-2"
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
