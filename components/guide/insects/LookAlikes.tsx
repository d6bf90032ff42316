import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import {
  formatSpecimen,
  getStageGuide,
} from '@/lib/domain/catalog/insectLookup';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

import { SpecimenThumbnail } from '../SpecimenThumbnail';

interface Props {
  specimen: Specimen;
  onSelect: (lookAlike: Specimen) => void;
}

export function LookAlikes({ specimen, onSelect }: Props): ReactElement {
  const catalog = useCatalog();
  const { lookAlikes } = getStageGuide(catalog, specimen);

  return (
    <Section title="Look-alikes">
      <Card className="px-3 py-1">
        {lookAlikes.map(({ specimen: lookAlike, difference }) => (
          <ListRow
            key={getSpecimenKey(lookAlike)}
            title={formatSpecimen(catalog, lookAlike)}
            subtitle={difference}
            leading={
              <SpecimenThumbnail specimen={lookAlike} className="h-14 w-16" />
            }
            onPress={() => onSelect(lookAlike)}
          />
        ))}
      </Card>
    </Section>
  );
}
