import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getOwnerKey } from '@/lib/storage/storageKeys';

import { useServices } from './useAppContext';
import { useOwnerId } from './useSession';

export interface FormDraft {
  /** `restored` when a stored draft replaced the form's default values. */
  status: 'loading' | 'empty' | 'restored';
  /** Removes the stored draft, after a save. */
  clearDraft(): Promise<void>;
  /** Removes the stored draft and returns the form to its default values. */
  discardDraft(): Promise<void>;
}

/** A failed draft write leaves the form intact, and Save reports a full disk. */
function ignoreDraftError(): void {}

/** Stores the values of a changed form under `draftName`, and restores them on mount. */
export function useFormDraft<Values extends FieldValues, Output>(
  draftName: string,
  { reset, subscribe }: UseFormReturn<Values, unknown, Output>
): FormDraft {
  const { storage } = useServices();
  const storageKey = getOwnerKey(useOwnerId(), 'drafts', draftName);
  const [status, setStatus] = useState<FormDraft['status']>('loading');

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const json = await storage.getItem(storageKey);
      if (json !== null) reset(JSON.parse(json), { keepDefaultValues: true });
      setStatus(json === null ? 'empty' : 'restored');
    }
    restoreDraft().catch(() => setStatus('empty'));
  }, [reset, storage, storageKey]);

  useEffect(() => {
    if (status === 'loading') return;
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ name, values, isDirty }) => {
        // Submit and reset events have no field name, and must not rewrite a cleared draft.
        if (name === undefined) return;
        const write = isDirty
          ? storage.setItem(storageKey, JSON.stringify(values))
          : storage.removeItem(storageKey);
        write.catch(ignoreDraftError);
      },
    });
  }, [status, storage, storageKey, subscribe]);

  function clearDraft(): Promise<void> {
    return storage.removeItem(storageKey).catch(ignoreDraftError);
  }

  function discardDraft(): Promise<void> {
    reset();
    setStatus('empty');
    return clearDraft();
  }

  return { status, clearDraft, discardDraft };
}
