import type { ReactElement } from 'react';

import { HatchMap } from '@/components/map/HatchMap';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { TabScreen } from '@/components/ui/TabScreen';
import { useRecordsStatus } from '@/hooks/useRecords';

export default function MapScreen(): ReactElement {
  // The map starts around the journal's latest pin, so it waits for the records.
  if (useRecordsStatus().status === 'ready') return <HatchMap />;
  return (
    <TabScreen title="Hatch Map">
      <RecordsGate subject="your map" isStandalone />
    </TabScreen>
  );
}
