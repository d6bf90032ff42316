import { useEffect, useRef, useState } from 'react';

import { canUseCurrentPosition } from '@/lib/domain/journal/pin';
import { isRecent } from '@/lib/domain/journal/recency';
import type { PhotoMetadata } from '@/lib/domain/photoMetadata';
import { PAST_RECORD_PROMPT, type PinPrompt } from '@/lib/location/pinPrompt';
import type { RecordFields } from '@/lib/storage/recordChanges';

import { useServices } from './useAppContext';
import {
  showMissingPinToast,
  useLocationFollowUp,
} from './useLocationFollowUp';

interface HatchPinPrompt {
  /** Set when the saved hatch needs a pin from the angler. */
  prompt: PinPrompt | null;
  closePrompt(): void;
  locateHatch(
    hatch: RecordFields<'hatches'>,
    photoMetadata: PhotoMetadata | null
  ): void;
}

export function useHatchPinPrompt(): HatchPinPrompt {
  const { clock } = useServices();
  const [prompt, setPrompt] = useState<PinPrompt | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const locateRecord = useLocationFollowUp('hatches', (id, result) => {
    if (isMounted.current && result) setPrompt(result);
    else showMissingPinToast('hatches', id);
  });

  return {
    prompt,
    closePrompt: () => setPrompt(null),
    locateHatch(hatch, photoMetadata) {
      if (hatch.lat !== null) return;
      const now = clock.getNow();
      if (
        isRecent(hatch.observedAt, now) &&
        canUseCurrentPosition(photoMetadata, now)
      )
        void locateRecord(hatch.id);
      else setPrompt(PAST_RECORD_PROMPT);
    },
  };
}
