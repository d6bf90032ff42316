import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { FormSection } from '@/components/ui/FormSection';
import type { BoxFormValues } from '@/lib/domain/flyBox/boxForm';
import { formatSlotFlies } from '@/lib/domain/flyBox/formatFly';
import {
  listDisplacedSlots,
  type GridSize,
} from '@/lib/domain/flyBox/resizeBox';
import type { Slot } from '@/lib/domain/flyBox/slot';
import { formatCount } from '@/lib/domain/formatCount';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/lib/domain/records/flyBox';

import { Stepper } from '../Stepper';
import { GridPreview } from './GridPreview';

interface Props {
  form: UseFormReturn<BoxFormValues>;
  /** The slots of the box at its saved size. */
  slots: readonly Slot[];
}

export function GridSection({
  form: { control, setValue, trigger },
  slots,
}: Props): ReactElement {
  const {
    field: rowCount,
    fieldState: { error },
  } = useController({ control, name: 'rowCount' });
  const { field: columnCount } = useController({
    control,
    name: 'columnCount',
  });
  const size = { rowCount: rowCount.value, columnCount: columnCount.value };
  const displacedSlots = listDisplacedSlots(slots, size);

  function changeSize(name: keyof GridSize, value: number): void {
    setValue(name, value);
    // The schema reports too few slots on `rowCount`, whichever dimension changed.
    void trigger('rowCount');
  }

  return (
    <FormSection
      title={`Layout · ${formatCount(size.rowCount * size.columnCount, 'slot')}`}
    >
      <Stepper
        label="Rows"
        value={size.rowCount}
        maxValue={MAX_ROW_COUNT}
        onChange={(value) => changeSize('rowCount', value)}
      />
      <Stepper
        label="Slots per row"
        value={size.columnCount}
        maxValue={MAX_COLUMN_COUNT}
        onChange={(value) => changeSize('columnCount', value)}
      />
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Too small"
          message={error.message}
        />
      )}
      {!error && displacedSlots.length > 0 && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={`${formatCount(displacedSlots.length, 'fly', 'flies')} will move`}
          message={`Saving moves ${formatSlotFlies(displacedSlots)} to the first empty ${displacedSlots.length === 1 ? 'slot' : 'slots'}.`}
        />
      )}
      <GridPreview size={size} slots={slots} />
    </FormSection>
  );
}
