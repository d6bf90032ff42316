import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_ILLUSTRATIONS } from '@/assets/illustrations/insects';
import { openInsectPage } from '@/components/guide/openInsectPage';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { getInsect, getStageGuide } from '@/lib/domain/catalog/insectLookup';
import { listTraits } from '@/lib/domain/journal/identification';
import type { MatchResult } from '@/lib/domain/matching/matchFlies';
import type { Observation } from '@/lib/domain/matching/observation';
import { getSpecimenKey } from '@/lib/domain/specimen';

interface Props {
  observation: Observation;
  hatchName: string | undefined;
  result: MatchResult;
}

export function MatchSummary({
  observation,
  hatchName,
  result,
}: Props): ReactElement {
  const catalog = useCatalog();
  const { specimen } = observation;
  const { name } = getInsect(catalog, specimen.insectId);
  const traits = [
    specimen.stage !== 'any' && getStageGuide(catalog, specimen).label,
    ...listTraits(observation),
  ].filter(Boolean);

  return (
    <Card>
      <Touchable
        label={[name, ...traits].join(', ')}
        accessibilityHint="Opens the insect's page"
        onPress={() => openInsectPage(specimen)}
        className="flex-row items-center overflow-hidden rounded-t-card py-1 pl-4 pr-2"
      >
        <Gradient name="illustration" />
        <View className="flex-1 items-start py-2">
          <Text
            variant="title"
            color="illustration-foreground"
            className="max-w-full"
          >
            {name}
          </Text>
          <Text variant="detail" color="illustration-foreground">
            {traits.join(' · ')}
          </Text>
          {hatchName !== undefined && (
            <View className="mt-2 max-w-full rounded-2xl bg-white px-2.5 py-1">
              <Text variant="tag" color="illustration-foreground">
                Probably {hatchName}
              </Text>
            </View>
          )}
        </View>
        <Image
          source={INSECT_ILLUSTRATIONS[getSpecimenKey(specimen)]}
          accessibilityLabel=""
          contentFit="contain"
          style={{ width: '43%', height: 124 }}
        />
      </Touchable>
      <View aria-live="polite" className="gap-1 px-4 py-3">
        <Text variant="subheading">{result.rig.headline}</Text>
        <Text variant="detail" color="muted-foreground">
          {result.reason}
        </Text>
      </View>
    </Card>
  );
}
