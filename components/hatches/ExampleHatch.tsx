import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useNow } from '@/hooks/useNow';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import { listTraits } from '@/lib/domain/journal/identification';
import { matchFlies, type MatchQuery } from '@/lib/domain/matching/matchFlies';
import { getSpecimenKey } from '@/lib/domain/specimen';
import { createMatchFields } from '@/lib/hatches/createMatchFields';

import { MatchCard } from './MatchCard';

const EXAMPLE_QUERY: MatchQuery = {
  specimen: { insectId: 'mayfly', stage: 'dun' },
  hookSize: 18,
  color: 'olive',
  riseType: 'sipping',
};

/** The preview of the locked Hatch Log: an unsaved entry, matched against the angler's flies. */
export function ExampleHatch(): ReactElement {
  const catalog = useCatalog();
  const inventory = useFlyInventory();
  const now = useNow();
  const { specimen, riseType } = EXAMPLE_QUERY;
  const result = useMemo(
    () => matchFlies(catalog, inventory, EXAMPLE_QUERY),
    [catalog, inventory]
  );
  const match = createMatchFields(
    'example',
    { riseType, result, latestMatch: undefined },
    now
  );

  return (
    <Section title="An example entry">
      <Card className="flex-row items-center gap-3 p-2">
        <Illustration
          source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
          className="h-24 w-28"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{formatSpecimen(catalog, specimen)}</Text>
          <Text variant="tag" color="accent">
            {listTraits(EXAMPLE_QUERY).join(' · ')}
          </Text>
          <Text variant="detail" color="muted-foreground">
            Each entry keeps your photo, pin and note.
          </Text>
        </View>
      </Card>
      <MatchCard match={match} inventory={inventory} hasLatestBadge={false} />
    </Section>
  );
}
