import type { ReactElement } from 'react';

import { openInsectPage } from '@/components/guide/openInsectPage';
import { SpecimenThumbnail } from '@/components/guide/SpecimenThumbnail';
import { Card } from '@/components/ui/Card';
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
              <SpecimenThumbnail
                specimen={specimen}
                className="h-[60px] w-20"
              />
            }
            onPress={() => openInsectPage(specimen)}
          />
        ))}
      </Card>
    </Section>
  );
}
