import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RisePicker } from '@/components/identify/RisePicker';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useServices } from '@/hooks/useAppContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useHatchInsect } from '@/hooks/useHatchInsect';
import { useHatchMatches } from '@/hooks/useHatchMatches';
import { useRecordActions } from '@/hooks/useRecords';
import type { RiseType } from '@/lib/domain/angling';
import { matchFlies, type MatchQuery } from '@/lib/domain/matching/matchFlies';
import type { Hatch } from '@/lib/domain/records/hatch';
import { createMatchFields } from '@/lib/hatches/createMatchFields';
import { navigateBack } from '@/lib/navigation';
import { showSaveError, showToast } from '@/lib/toast';

export function RematchForm({ hatch }: { hatch: Hatch }): ReactElement {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const catalog = useCatalog();
  const inventory = useFlyInventory();
  const { observation } = useHatchInsect(hatch);
  const [latestMatch] = useHatchMatches(hatch.id);
  const [riseType, setRiseType] = useState<RiseType | null>(null);

  const saving = useMutation({
    async mutationFn(query: MatchQuery) {
      const result = matchFlies(catalog, inventory, query);
      const input = { riseType: query.riseType, result, latestMatch };
      await saveRecord(
        'matches',
        createMatchFields(hatch.id, input, clock.getNow())
      );
      return result;
    },
    onSuccess({ rig }) {
      navigateBack();
      showToast({ title: 'New match added', message: rig.headline });
    },
    onError: showSaveError,
  });

  if (!observation) {
    return (
      <Screen title="Re-match">
        <StateView
          scene="empty-search"
          title="Which insect was it?"
          message="This hatch has no insect on this phone. Choose one, and we'll match it."
          action={{
            label: 'Choose the insect',
            onPress: () => router.push(`/hatches/${hatch.id}/edit`),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Re-match"
      footer={
        <Button
          label="Show my flies"
          isDisabled={riseType === null}
          isLoading={saving.isPending}
          onPress={() =>
            riseType && saving.mutate({ ...observation, riseType })
          }
        />
      }
    >
      <RisePicker value={riseType} onChange={setRiseType} />
    </Screen>
  );
}
