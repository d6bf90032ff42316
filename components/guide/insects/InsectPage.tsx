import { useState, type ReactElement } from 'react';

import { openRiseReading } from '@/components/identify/openRiseReading';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { formatSpecimen, getInsect } from '@/lib/domain/catalog/insectLookup';
import type { Specimen } from '@/lib/domain/specimen';

import { openInsectPage } from '../openInsectPage';
import { FeatureCard } from './FeatureCard';
import { InsectNotes } from './InsectNotes';
import { LifeCycle } from './LifeCycle';
import { LookAlikes } from './LookAlikes';
import { MatchingFlies } from './MatchingFlies';
import { StageTabs } from './StageTabs';

export function InsectPage({
  initialSpecimen,
}: {
  initialSpecimen: Specimen;
}): ReactElement {
  const catalog = useCatalog();
  const [stage, setStage] = useState(initialSpecimen.stage);
  const insect = getInsect(catalog, initialSpecimen.insectId);
  const specimen = { insectId: insect.id, stage };

  return (
    <Screen
      title="Bug Guide"
      footer={
        <Button
          label="Find a fly for it"
          onPress={() => openRiseReading(specimen)}
        />
      }
    >
      <Text role="heading" variant="title">
        {formatSpecimen(catalog, specimen)}
      </Text>
      {insect.stageGuides.length > 1 && (
        <StageTabs insect={insect} value={stage} onChange={setStage} />
      )}
      <FeatureCard specimen={specimen} />
      <InsectNotes insect={insect} />
      <LifeCycle insect={insect} />
      <LookAlikes specimen={specimen} onSelect={openInsectPage} />
      <MatchingFlies key={stage} specimen={specimen} />
    </Screen>
  );
}
