import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import {
  formatSpecimen,
  getStageGuide,
} from '@/lib/domain/catalog/insectLookup';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

export function ImitatedInsects({
  specimens,
}: {
  specimens: readonly Specimen[];
}): ReactElement | null {
  const catalog = useCatalog();
  if (specimens.length === 0) return null;

  return (
    <Section title="What it imitates">
      <Card className="px-3 py-1">
        {specimens.map((specimen) => (
          <ListRow
            key={getSpecimenKey(specimen)}
            title={formatSpecimen(catalog, specimen)}
            subtitle={getStageGuide(catalog, specimen).features[0]}
            leading={
              <Illustration
                source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
                className="h-[60px] w-20"
              />
            }
            onPress={() =>
              router.push(
                `/insects/${specimen.insectId}?stage=${specimen.stage}`
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}
