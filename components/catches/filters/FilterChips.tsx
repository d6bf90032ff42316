import type { ReactElement } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';
import type { CatchFilterState } from '@/hooks/useCatchFilter';
import { useWaterName } from '@/hooks/useWaters';

import { DateRangeSheet } from './DateRangeSheet';
import {
  FIELD_FILTERS,
  FieldFilterSheet,
  type FilterField,
} from './FieldFilterSheet';
import { FilterChip } from './FilterChip';

interface Props extends Pick<CatchFilterState, 'filter' | 'updateFilter'> {
  /** The filters that follow the date filter. */
  fields: FilterField[];
}

export function FilterChips({
  fields,
  filter,
  updateFilter,
}: Props): ReactElement {
  const waterName = useWaterName(filter.waterBodyId) ?? 'Deleted water';
  const selectedLabels = {
    ...filter,
    waterBodyId: filter.waterBodyId && waterName,
  };

  return (
    <ChipRow>
      <FilterChip
        placeholder="All time"
        selectedLabel={filter.dateRange?.label}
        renderSheet={(closeSheet) => (
          <DateRangeSheet
            range={filter.dateRange}
            onSelect={(dateRange) => updateFilter({ dateRange })}
            onClose={closeSheet}
          />
        )}
      />
      {fields.map((field) => (
        <FilterChip
          key={field}
          placeholder={FIELD_FILTERS[field].placeholder}
          selectedLabel={selectedLabels[field]}
          renderSheet={(closeSheet) => (
            <FieldFilterSheet
              field={field}
              value={filter[field]}
              onSelect={(value) => updateFilter({ [field]: value })}
              onClose={closeSheet}
            />
          )}
        />
      ))}
    </ChipRow>
  );
}
