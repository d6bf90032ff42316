import { useEffect, useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import { PinField } from '@/components/location/PinField';
import { PinPickerSheet } from '@/components/location/PinPickerSheet';
import { PinMap } from '@/components/map/PinMap';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useDisplayUnits } from '@/hooks/useSession';
import { getPosition, type Position } from '@/lib/domain/position';
import { ROUNDING_DISTANCE_LABELS } from '@/lib/domain/reports/guideReport';
import type {
  ReportFormInput,
  ReportFormValues,
} from '@/lib/domain/reports/reportForm';
import type { PinPrompt } from '@/lib/location/pinPrompt';

const PRECISION_OPTIONS = [
  { value: 'rounded', label: 'General area' },
  { value: 'exact', label: 'Exact spot' },
] as const;

interface Props {
  form: UseFormReturn<ReportFormInput, unknown, ReportFormValues>;
  /** False while a draft, which can have its own pin, is loading. */
  canLocate: boolean;
}

export function ReportLocationFields({ form, canLocate }: Props): ReactElement {
  const { control, getValues, reset, setValue } = form;
  const roundingDistance = ROUNDING_DISTANCE_LABELS[useDisplayUnits()];
  const { field: position, fieldState } = useController({
    control,
    name: 'position',
  });
  const { field: isExact } = useController({
    control,
    name: 'isExactPosition',
  });
  const [prompt, setPrompt] = useState<PinPrompt>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isPinRemoved, setIsPinRemoved] = useState(false);
  const isLocating =
    canLocate && !position.value && !prompt && !isPickerOpen && !isPinRemoved;

  // Unlike a field change, `reset` stores no draft.
  const setGpsPosition = useLatestCallback((fix: Position | null): void =>
    reset(
      {
        ...getValues(),
        position: fix && getPosition(fix),
        isGpsPosition: fix !== null,
      },
      { keepDefaultValues: true }
    )
  );

  // The fix in a restored draft is stale, because a report is dated when it is posted.
  useEffect(() => {
    if (canLocate && getValues('isGpsPosition')) setGpsPosition(null);
  }, [canLocate, getValues, setGpsPosition]);

  useLocationFix(isLocating, (result) => {
    if (result.status === 'accurate') setGpsPosition(result.fix);
    else setPrompt(result);
  });

  function selectPin(pin: Position | null): void {
    setIsPickerOpen(false);
    setIsPinRemoved(pin === null);
    setValue('isGpsPosition', false);
    position.onChange(pin && getPosition(pin));
  }

  return (
    <>
      <PinField
        position={position.value}
        hint={
          prompt && !position.value
            ? "GPS couldn't place you, so set the pin yourself."
            : undefined
        }
        error={fieldState.error?.message}
        isLocating={isLocating}
        onPress={() => setIsPickerOpen(true)}
      />
      {position.value && <PinMap position={position.value} />}
      <Field
        label="What anglers see"
        hint={
          isExact.value
            ? 'Every subscriber sees this pin exactly where it is.'
            : `The pin moves up to ${roundingDistance}, so your spot stays yours.`
        }
      >
        <SegmentedControl
          label="What anglers see"
          options={PRECISION_OPTIONS}
          value={isExact.value ? 'exact' : 'rounded'}
          onChange={(value) => isExact.onChange(value === 'exact')}
        />
      </Field>
      {isPickerOpen && (
        <PinPickerSheet
          position={position.value}
          prompt={prompt}
          onSelect={selectPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
