import { useDeferredValue, useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  filterCatches,
  type CatchFilter,
} from '@/lib/domain/catches/catchFilter';
import { getChangedValues } from '@/lib/domain/getChangedValues';
import type { StoredRecord } from '@/lib/storage/storedValues';

import { useEntitlement } from './useEntitlement';
import { useRecords } from './useRecords';

export interface CatchFilterState {
  filter: CatchFilter;
  isFiltered: boolean;
  /** The catches that match, unsorted. */
  catches: StoredRecord<'catches'>[];
  updateFilter: (changes: Partial<CatchFilter>) => void;
  clearFilter: () => void;
}

/** The filter stops applying when the subscription ends, because its controls are then hidden. */
export function useCatchFilter(): CatchFilterState {
  const allCatches = useRecords('catches');
  const waters = useRecords('waterBodies');
  const [chosenFilter, setChosenFilter] = useState(EMPTY_FILTER);
  const filter = useEntitlement().canUse('catchFilters')
    ? chosenFilter
    : EMPTY_FILTER;
  const deferredFilter = useDeferredValue(filter);
  const catches = useMemo(
    () => filterCatches(allCatches, deferredFilter, waters),
    [allCatches, deferredFilter, waters]
  );

  return {
    filter,
    isFiltered:
      Object.keys(getChangedValues(EMPTY_FILTER, deferredFilter)).length > 0,
    catches,
    updateFilter: (changes) => setChosenFilter({ ...filter, ...changes }),
    clearFilter: () => setChosenFilter(EMPTY_FILTER),
  };
}
