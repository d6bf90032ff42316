import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/journal/DeleteButton';
import { LocationCard } from '@/components/journal/LocationCard';
import { NoteSection } from '@/components/journal/NoteSection';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useEntitlement } from '@/hooks/useEntitlement';
import { deleteHatch } from '@/lib/hatches/deleteHatch';
import { navigateBack } from '@/lib/navigation';
import type { StoredRecord } from '@/lib/storage/storedValues';
import { showToast } from '@/lib/toast';

import { HatchSummary } from './HatchSummary';
import { MatchHistory } from './MatchHistory';

export function HatchDetail({
  hatch,
}: {
  hatch: StoredRecord<'hatches'>;
}): ReactElement {
  const { storage } = useServices();
  const { records } = useStores();
  const isUnlocked = useEntitlement().canUse('hatchLog');

  async function handleDelete(): Promise<void> {
    // Leaving first keeps "Hatch not found" out of the closing animation.
    navigateBack();
    await deleteHatch(storage, records, hatch);
    showToast({ title: 'Hatch deleted' });
  }

  return (
    <Screen
      title="Hatch"
      trailing={
        <IconButton
          label="Edit hatch"
          icon="pencil-outline"
          onPress={() => router.push(`/hatches/${hatch.id}/edit`)}
        />
      }
      footer={
        <Button
          label="Re-match"
          icon={isUnlocked ? 'refresh' : 'lock-outline'}
          onPress={() => router.push(`/hatches/${hatch.id}/rematch`)}
        />
      }
    >
      <HatchSummary hatch={hatch} />
      <MatchHistory hatchId={hatch.id} />
      <Section title="Where">
        <LocationCard collection="hatches" record={hatch} />
      </Section>
      <NoteSection note={hatch.note} />
      <DeleteButton
        label="Delete hatch"
        title="Delete this hatch?"
        message="Its photo, note and matches go with it. This can't be undone."
        onDelete={handleDelete}
      />
    </Screen>
  );
}
