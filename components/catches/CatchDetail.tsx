import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/journal/DeleteButton';
import { LocationCard } from '@/components/journal/LocationCard';
import { NoteSection } from '@/components/journal/NoteSection';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices, useStores } from '@/hooks/useAppContext';
import { deleteCatch } from '@/lib/catches/deleteCatch';
import { navigateBack } from '@/lib/navigation';
import type { StoredRecord } from '@/lib/storage/storedValues';
import { showToast } from '@/lib/toast';

import { CatchFlyCard } from './CatchFlyCard';
import { CatchSummary } from './CatchSummary';
import { CatchConditions } from './conditions/CatchConditions';
import { WarmWaterBanner } from './WarmWaterBanner';

export function CatchDetail({
  record,
}: {
  record: StoredRecord<'catches'>;
}): ReactElement {
  const { storage } = useServices();
  const { records } = useStores();

  async function handleDelete(): Promise<void> {
    // Leaving first keeps "Catch not found" out of the closing animation.
    navigateBack();
    await deleteCatch(storage, records, record.id);
    showToast({ title: 'Catch deleted' });
  }

  return (
    <Screen
      title="Catch"
      footer={
        <Button
          label="Edit catch"
          icon="pencil-outline"
          onPress={() => router.push(`/catches/${record.id}/edit`)}
        />
      }
    >
      <CatchSummary record={record} />
      <WarmWaterBanner waterTempC={record.waterTempC} />
      {(record.flyName !== null || record.presentation !== null) && (
        <Section title="What it took">
          <CatchFlyCard record={record} />
        </Section>
      )}
      <NoteSection note={record.note} />
      <CatchConditions record={record} />
      <Section title="Where">
        <LocationCard collection="catches" record={record} />
      </Section>
      <DeleteButton
        label="Delete catch"
        title="Delete this catch?"
        message="Its photo and note go with it. This can't be undone."
        onDelete={handleDelete}
      />
    </Screen>
  );
}
