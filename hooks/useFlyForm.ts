import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import {
  createFlyFormSchema,
  getFlyFormValues,
  type FlyFormValues,
} from '@/lib/domain/flyBox/flyForm';
import { createSlotInput } from '@/lib/domain/flyBox/slotChanges';
import { findSlot } from '@/lib/domain/flyBox/slotLookup';
import type { Fly } from '@/lib/domain/records/flyBox';
import { getDraftKey } from '@/lib/storage/storageKeys';
import { showSaveError, showToast } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useFlyInventory } from './useFlyInventory';
import { useFormDraft, type FormDraft } from './useFormDraft';
import { useRecordActions } from './useRecords';
import { useOwnerId } from './useSession';

export interface FlyFormOptions {
  /** A custom fly is edited, and a catalog fly is copied. Without one, the form starts blank. */
  fly?: Fly;
  /** The initial slot of a new fly. */
  slotId?: string;
  onSaved: (flyId: string) => void;
}

interface FlyForm {
  form: UseFormReturn<FlyFormValues>;
  draft: FormDraft;
  isSaving: boolean;
  submitForm: () => void;
}

function getDraftName(flyId: string = 'new'): string {
  return `fly-${flyId}`;
}

export function useFlyForm({
  fly,
  slotId: initialSlotId,
  onSaved,
}: FlyFormOptions): FlyForm {
  const inventory = useFlyInventory();
  const { saveRecords } = useRecordActions();
  const [id] = useState(() => (fly?.owner === 'user' ? fly.id : createUuid()));
  const form = useForm<FlyFormValues>({
    defaultValues: { ...getFlyFormValues(fly), slotId: initialSlotId ?? null },
    resolver: zodResolver(createFlyFormSchema(inventory)),
  });
  // A new fly's draft also holds only changed values, so that it keeps `initialSlotId`.
  const draft = useFormDraft(getDraftName(fly?.id), form, { isEditing: true });

  const saving = useMutation({
    async mutationFn({ slotId, count, ...fields }: FlyFormValues) {
      const slot = findSlot(inventory, slotId);
      await saveRecords([
        { collection: 'flies', fields: { ...fields, id, owner: 'user' } },
        ...(slot ? [createSlotInput({ ...slot, fly: { id }, count })] : []),
      ]);
      await draft.clearDraft();
    },
    onSuccess() {
      onSaved(id);
      showToast({ title: 'Fly saved' });
    },
    onError: showSaveError,
  });

  return {
    form,
    draft,
    isSaving: saving.isPending || saving.isSuccess,
    submitForm: form.handleSubmit(
      (values) => saving.mutate(values),
      // The invalid field can be outside the viewport.
      () => showToast({ tone: 'danger', title: 'Check the marked fields' })
    ),
  };
}

/** Returns a function that deletes a custom fly and the draft of its form. */
export function useDeleteFly(): (flyId: string) => Promise<void> {
  const { storage } = useServices();
  const { deleteRecord } = useRecordActions();
  const ownerId = useOwnerId();

  return async (flyId) => {
    await deleteRecord('flies', flyId);
    await storage.removeItem(getDraftKey(ownerId, getDraftName(flyId)));
  };
}
