import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import {
  createWaterFormSchema,
  getWaterFields,
  type WaterFormValues,
} from '@/lib/domain/journal/waterForm';

import { useRecordActions, useRecords } from './useRecords';

interface WaterForm {
  form: UseFormReturn<WaterFormValues>;
  /** Resolves to the ID of the water. */
  saving: UseMutationResult<string, Error, WaterFormValues>;
}

/** Without `existingId`, saving creates a water. */
export function useWaterForm(
  defaultValues: WaterFormValues,
  existingId?: string
): WaterForm {
  const { saveRecord } = useRecordActions();
  const [id] = useState(() => existingId ?? createUuid());
  const otherWaters = useRecords('waterBodies').filter(
    (water) => water.id !== id
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createWaterFormSchema(otherWaters)),
  });

  const saving = useMutation({
    async mutationFn(values: WaterFormValues) {
      await saveRecord('waterBodies', { id, ...getWaterFields(values) });
      return id;
    },
  });
  return { form, saving };
}
