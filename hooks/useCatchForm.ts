import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import {
  getCatchDraftName,
  NEW_CATCH_DRAFT_NAME,
} from '@/lib/catches/catchDraft';
import { applyCatchChanges } from '@/lib/domain/catches/applyCatchChanges';
import {
  createCatchFormSchema,
  getCatchFormValues,
  type CatchFormValues,
  type ParsedCatchValues,
} from '@/lib/domain/catches/catchForm';
import {
  canShareConditions,
  fillConditions,
} from '@/lib/domain/catches/conditions';
import { getChangedValues } from '@/lib/domain/getChangedValues';
import type { CatchFields } from '@/lib/domain/records/catch';
import type { LocationFields } from '@/lib/domain/records/fields';

import { useServices } from './useAppContext';
import { useConditions, type AutoFill } from './useConditions';
import { useFormDraft, type FormDraft } from './useFormDraft';
import { useRecords } from './useRecords';

interface CatchFormState {
  form: UseFormReturn<CatchFormValues, unknown, ParsedCatchValues>;
  draft: FormDraft;
  autoFill: AutoFill;
  /** Sets the location from GPS, which alone is no reason to keep a draft. */
  applyFix: (location: LocationFields) => void;
  /** Returns the catch to store, with the readings that have arrived so far. */
  buildRecord: (values: ParsedCatchValues) => CatchFields;
}

export function useCatchForm(
  record: CatchFields,
  isNew: boolean
): CatchFormState {
  const { clock } = useServices();
  const waters = useRecords('waterBodies');
  const [defaultValues] = useState(() => getCatchFormValues(record));
  // The stored time stays valid when it came from a device whose clock is ahead.
  const schema = createCatchFormSchema(() =>
    Math.max(clock.getNow(), record.caughtAt)
  );
  const form = useForm<CatchFormValues, unknown, ParsedCatchValues>({
    defaultValues,
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const draft = useFormDraft(
    isNew ? NEW_CATCH_DRAFT_NAME : getCatchDraftName(record.id),
    form,
    { isEditing: !isNew }
  );

  const [time, location, manualFields] = useWatch({
    control: form.control,
    name: ['time', 'location', 'manualFields'],
  });
  const unfilledRecord = useMemo(() => {
    const changes = getChangedValues(defaultValues, {
      ...defaultValues,
      time,
      location,
      manualFields,
    });
    return applyCatchChanges(record, changes, waters);
  }, [defaultValues, location, manualFields, record, time, waters]);
  const autoFill = useConditions(unfilledRecord);

  const applyFix = useLatestCallback((fix: LocationFields): void => {
    const changes = getChangedValues<CatchFormValues>(
      defaultValues,
      form.getValues()
    );
    form.setValue('location', fix);
    if (Object.keys(changes).length === 0) void draft.clearDraft();
  });

  function buildRecord(values: ParsedCatchValues): CatchFields {
    const changedRecord = applyCatchChanges(
      record,
      getChangedValues(defaultValues, values),
      waters
    );
    return autoFill.feed &&
      canShareConditions(unfilledRecord, changedRecord, waters)
      ? fillConditions(changedRecord, autoFill.feed)
      : changedRecord;
  }

  return { form, draft, autoFill, applyFix, buildRecord };
}
