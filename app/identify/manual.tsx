import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InsectKeyCard } from '@/components/identify/InsectKeyCard';
import { SpecimenCard } from '@/components/identify/SpecimenCard';
import { StepLabel } from '@/components/identify/StepLabel';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { getInsect } from '@/lib/domain/catalog/insectLookup';
import { ALL_SPECIMENS, getSpecimenKey } from '@/lib/domain/specimen';

export default function ManualSelectionScreen(): ReactElement {
  const catalog = useCatalog();
  return (
    <Screen title="Manual Selection" trailing={<StepLabel step={1} />}>
      <Text role="heading" variant="title">
        What did you find?
      </Text>
      <InsectKeyCard />
      {catalog.insectGroups.map((group) => (
        <Section key={group.id} title={group.label}>
          <View className="flex-row flex-wrap justify-between gap-y-2.5">
            {ALL_SPECIMENS.filter(
              ({ insectId }) => getInsect(catalog, insectId).group === group.id
            ).map((specimen) => (
              <SpecimenCard
                key={getSpecimenKey(specimen)}
                specimen={specimen}
              />
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}
