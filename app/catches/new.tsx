import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewCatchForm } from '@/components/catches/form/NewCatchForm';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';
import { useRecordsStatus } from '@/hooks/useRecords';
import { presentationSchema } from '@/lib/domain/angling';
import { idSchema } from '@/lib/domain/records/fields';

export default function NewCatchScreen(): ReactElement {
  const { flyId, presentation } = useLocalSearchParams();
  const { status } = useRecordsStatus();

  if (status !== 'ready') {
    return (
      <Screen title="Log a catch">
        <RecordsGate subject="your catches" />
      </Screen>
    );
  }
  return (
    <NewCatchForm
      flyId={idSchema.safeParse(flyId).data}
      presentation={presentationSchema.safeParse(presentation).data}
    />
  );
}
