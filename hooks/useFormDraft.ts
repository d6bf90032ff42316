import pLimit from 'p-limit';
import { useEffect, useMemo, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getChangedValues } from '@/lib/domain/getChangedValues';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { getDraftKey } from '@/lib/storage/storageKeys';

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

/** Returns a function that stores a draft, or removes it for null. Only the latest waiting write runs. */
function createDraftWriter(
  storage: KeyValueStorage,
  storageKey: string
): (draft: object | null) => Promise<void> {
  const enqueue = pLimit(1);
  let latestWriteId = 0;
  return (draft) => {
    const writeId = ++latestWriteId;
    const write = enqueue(async () => {
      if (writeId !== latestWriteId) return;
      if (draft) await storage.setItem(storageKey, JSON.stringify(draft));
      else await storage.removeItem(storageKey);
    });
    // A failed write leaves the form intact, and Save reports a full disk.
    return write.catch(() => undefined);
  };
}

/** Stores the values of a changed form under `draftName`, and restores them on mount. */
export function useFormDraft<Values extends FieldValues, Output>(
  draftName: string,
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  { isEditing = false }: DraftOptions = {}
): FormDraft {
  const { storage } = useServices();
  const storageKey = getDraftKey(useOwnerId(), draftName);
  // Signing in changes `storageKey`, and must not replace the values of an open form.
  const [initialStorageKey] = useState(storageKey);
  const writeDraft = useMemo(
    () => createDraftWriter(storage, storageKey),
    [storage, storageKey]
  );
  const [initialValues] = useState(() => structuredClone(getValues()));
  const [status, setStatus] = useState<FormDraft['status']>('loading');

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const json = await storage.getItem(initialStorageKey);
      if (json !== null)
        reset(
          { ...initialValues, ...JSON.parse(json) },
          { keepDefaultValues: true }
        );
      setStatus(json === null ? 'empty' : 'restored');
    }
    restoreDraft().catch(() => setStatus('empty'));
  }, [initialStorageKey, initialValues, reset, storage]);

  useEffect(() => {
    if (status === 'loading') return;
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // Submit and reset events have no field name, and must not rewrite a cleared draft.
        if (name === undefined) return;
        const changes = getChangedValues(initialValues, values);
        const draft = isEditing ? changes : values;
        void writeDraft(Object.keys(changes).length > 0 ? draft : null);
      },
    });
  }, [initialValues, isEditing, status, subscribe, writeDraft]);

  function clearDraft(): Promise<void> {
    return writeDraft(null);
  }

  function discardDraft(): Promise<void> {
    reset();
    setStatus('empty');
    return clearDraft();
  }

  return { status, clearDraft, discardDraft };
}
