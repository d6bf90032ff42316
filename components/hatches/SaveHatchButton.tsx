import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { DeferredModal } from '@/components/location/DeferredModal';
import { RecordPinPicker } from '@/components/location/RecordPinPicker';
import { openPaywall } from '@/components/subscription/openPaywall';
import { Button } from '@/components/ui/Button';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useHatchMatches } from '@/hooks/useHatchMatches';
import { useHatchPinPrompt } from '@/hooks/useHatchPinPrompt';
import { useRecord, useRecordsStatus } from '@/hooks/useRecords';
import { isSameMatch } from '@/lib/domain/journal/hatchMatches';
import {
  appendMatch,
  saveHatch,
  type HatchInput,
} from '@/lib/hatches/saveHatch';
import { showSaveError, showToast } from '@/lib/toast';

/** The footer of Match Result. Saving completes on the local write, and the position follows. */
export function SaveHatchButton(
  props: Omit<HatchInput, 'latestMatch'>
): ReactElement {
  const { identification, photo, riseType, result } = props;
  const services = useServices();
  const { records } = useStores();
  const isUnlocked = useEntitlement().canUse('hatchLog');
  const isLoaded = useRecordsStatus().status === 'ready';
  const hatch = useRecord('hatches', identification.id);
  const matches = useHatchMatches(identification.id);
  const { prompt, closePrompt, locateHatch } = useHatchPinPrompt();
  const input = { ...props, latestMatch: matches[0] };

  const saving = useMutation({
    mutationFn: () => saveHatch(services, records, input),
    onSuccess(savedHatch) {
      showToast({ title: 'Saved to your Hatch Log' });
      locateHatch(savedHatch, photo?.metadata ?? null);
    },
    onError: showSaveError,
  });

  const appending = useMutation({
    mutationFn: () => appendMatch(services, records, input),
    onSuccess: () => showToast({ title: 'Match added to this hatch' }),
    onError: showSaveError,
  });

  function getButtonProps(): ComponentProps<typeof Button> {
    if (
      hatch &&
      matches.some((match) => isSameMatch(match, riseType, result))
    ) {
      return {
        label: 'View in Hatch Log',
        icon: 'check-circle',
        variant: 'secondary',
        onPress: () => router.push(`/hatches/${hatch.id}`),
      };
    }
    if (!isUnlocked)
      return {
        label: 'Save to Hatch Log',
        icon: 'lock-outline',
        onPress: () => openPaywall('hatchLog'),
      };
    if (hatch)
      return {
        label: 'Add match to Hatch Log',
        icon: 'plus',
        isLoading: appending.isPending,
        onPress: appending.mutate,
      };
    return {
      label: 'Save to Hatch Log',
      isLoading: saving.isPending,
      isDisabled: !isLoaded,
      onPress: saving.mutate,
    };
  }

  return (
    <>
      <Button {...getButtonProps()} />
      {prompt && hatch?.lat === null && (
        <DeferredModal>
          <RecordPinPicker
            collection="hatches"
            record={hatch}
            prompt={prompt}
            onClose={closePrompt}
          />
        </DeferredModal>
      )}
    </>
  );
}
