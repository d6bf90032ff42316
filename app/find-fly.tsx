import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FindFlyView } from '@/components/flyBox/FindFlyView';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';
import { idSchema } from '@/lib/domain/records/fields';

export default function FindFlyScreen(): ReactElement {
  const { data: slotId } = idSchema.safeParse(useLocalSearchParams().slotId);
  return (
    <Screen title="Fly Box" isScrollable={false}>
      <RecordsGate subject="your fly box" isStandalone>
        <FindFlyView key={slotId} slotId={slotId} />
      </RecordsGate>
    </Screen>
  );
}
