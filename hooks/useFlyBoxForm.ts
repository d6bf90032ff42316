import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import {
  createBoxFormSchema,
  EMPTY_BOX_FORM,
  type BoxFormValues,
} from '@/lib/domain/flyBox/boxForm';
import { relocateDisplacedFlies } from '@/lib/domain/flyBox/resizeBox';
import type { Slot } from '@/lib/domain/flyBox/slot';
import { createSlotInput } from '@/lib/domain/flyBox/slotChanges';
import type { CustomBox } from '@/lib/domain/records/flyBox';
import { showSaveError, showToast } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useFlyInventory } from './useFlyInventory';
import { useFormDraft, type FormDraft } from './useFormDraft';
import { useRecordActions } from './useRecords';

export interface FlyBoxFormOptions {
  /** Without it, saving creates a box. */
  box?: CustomBox;
  onSaved: (boxId: string) => void;
}

interface FlyBoxForm {
  form: UseFormReturn<BoxFormValues>;
  draft: FormDraft;
  /** The slots of the box at its saved size. */
  slots: Slot[];
  isSaving: boolean;
  submitForm: () => void;
  deleteBox: () => Promise<void>;
}

export function useFlyBoxForm({ box, onSaved }: FlyBoxFormOptions): FlyBoxForm {
  const { clock } = useServices();
  const { boxes } = useFlyInventory();
  const { saveRecords, deleteRecords } = useRecordActions();
  const [boxId] = useState(() => box?.id ?? createUuid());
  const slots = boxes.find(({ id }) => id === boxId)?.slots ?? [];

  const { name, rowCount, columnCount } = box ?? EMPTY_BOX_FORM;
  const form = useForm<BoxFormValues>({
    defaultValues: { name, rowCount, columnCount },
    resolver: zodResolver(createBoxFormSchema(boxes, boxId)),
  });
  const draft = useFormDraft(`box-${box?.id ?? 'new'}`, form, {
    isEditing: box !== undefined,
  });

  const saving = useMutation({
    async mutationFn(values: BoxFormValues) {
      const createdAt = box?.createdAt ?? clock.getNow();
      await saveRecords([
        { collection: 'flyBoxes', fields: { ...values, id: boxId, createdAt } },
        ...relocateDisplacedFlies(slots, values).map(createSlotInput),
      ]);
      await draft.clearDraft();
    },
    onSuccess() {
      onSaved(boxId);
      showToast({ title: 'Box saved' });
    },
    onError: showSaveError,
  });

  async function deleteBox(): Promise<void> {
    await deleteRecords([
      { collection: 'flyBoxes', id: boxId },
      ...slots.map(({ id }) => ({ collection: 'flyInventory' as const, id })),
    ]);
    await draft.clearDraft();
    showToast({ title: 'Box deleted' });
  }

  return {
    form,
    draft,
    slots,
    isSaving: saving.isPending || saving.isSuccess,
    submitForm: form.handleSubmit((values) => saving.mutate(values)),
    deleteBox,
  };
}
