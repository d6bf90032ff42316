import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { openInsectPage } from '@/components/guide/openInsectPage';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getInsect, getStageGuide } from '@/lib/domain/catalog/insectLookup';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';
import { listTraits } from '@/lib/domain/journal/identification';
import type { MatchResult } from '@/lib/domain/matching/matchFlies';
import type { Observation } from '@/lib/domain/matching/observation';

import { getInsectPicture } from './getInsectPicture';

const MAX_PICTURE_HEIGHT = 124;
/** This fraction of the window height keeps "Find in box" above the footer at 640 points. */
const PICTURE_HEIGHT_FRACTION = 0.15;

interface Props {
  observation: Observation;
  probableHatch: NamedHatch | undefined;
  result: MatchResult;
}

export function MatchSummary({
  observation,
  probableHatch,
  result,
}: Props): ReactElement {
  const catalog = useCatalog();
  const isLargeText = useIsLargeText();
  const pictureHeight = Math.min(
    MAX_PICTURE_HEIGHT,
    useWindowDimensions().height * PICTURE_HEIGHT_FRACTION
  );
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
        className={clsx(
          'overflow-hidden rounded-t-card py-1 pl-4 pr-2',
          !isLargeText && 'flex-row items-center gap-2'
        )}
      >
        <Gradient name="illustration" />
        <View className="min-w-[45%] shrink items-start py-1">
          <Text
            variant="title"
            color="illustration-foreground"
            className="max-w-full"
          >
            {name}
          </Text>
          {traits.length > 0 && (
            <Text variant="detail" color="illustration-foreground">
              {traits.join(' · ')}
            </Text>
          )}
          {probableHatch && (
            <View className="mt-2 max-w-full rounded-2xl bg-white px-2.5 py-1">
              <Text variant="tag" color="illustration-foreground">
                Probably {probableHatch.name}
              </Text>
            </View>
          )}
        </View>
        <Image
          source={getInsectPicture(specimen, probableHatch)}
          accessibilityLabel=""
          contentFit="contain"
          style={{ flexGrow: 1, minWidth: 108, height: pictureHeight }}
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
