import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getChangedValues } from '@/lib/domain/getChangedValues';
import { getOwnerKey } from '@/lib/storage/storageKeys';

import { useServices } from './useAppContext';
import { useOwnerId } from './useSession';

export interface FormDraft {
  /** `restored` when a stored draft replaced some of the form's default values. */
  status: 'loading' | 'empty' | 'restored';
  /** Removes the stored draft, after a save. */
  clearDraft(): Promise<void>;
  /** Removes the stored draft and returns the form to its default values. */
  discardDraft(): Promise<void>;
}

interface DraftOptions {
  /** Stores only the changed values, so that the draft cannot revert a later change to its record. */
  isEditing?: boolean;
}

/** A failed draft write leaves the form intact, and Save reports a full disk. */
function ignoreDraftError(): void {}

/** Stores the values of a changed form under `draftName`, and restores them on mount. */
export function useFormDraft<Values extends FieldValues, Output>(
  draftName: string,
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  { isEditing = false }: DraftOptions = {}
): FormDraft {
  const { storage } = useServices();
  const storageKey = getOwnerKey(useOwnerId(), 'drafts', draftName);
  const [initialValues] = useState(() => structuredClone(getValues()));
  const [status, setStatus] = useState<FormDraft['status']>('loading');

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const json = await storage.getItem(storageKey);
      if (json !== null)
        reset(
          { ...initialValues, ...JSON.parse(json) },
          { keepDefaultValues: true }
        );
      setStatus(json === null ? 'empty' : 'restored');
    }
    restoreDraft().catch(() => setStatus('empty'));
  }, [initialValues, reset, storage, storageKey]);

  useEffect(() => {
    if (status === 'loading') return;
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // Submit and reset events have no field name, and must not rewrite a cleared draft.
        if (name === undefined) return;
        const changes = getChangedValues(initialValues, values);
        const write =
          Object.keys(changes).length === 0
            ? storage.removeItem(storageKey)
            : storage.setItem(
                storageKey,
                JSON.stringify(isEditing ? changes : values)
              );
        write.catch(ignoreDraftError);
      },
    });
  }, [initialValues, isEditing, status, storage, storageKey, subscribe]);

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
