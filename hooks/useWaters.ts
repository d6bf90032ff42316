import { useMemo } from 'react';

import { countByWaterId } from '@/lib/domain/journal/waters';

import { useRecord, useRecords } from './useRecords';

/** Returns undefined for no water and for a deleted one, whose ID stays on its records. */
export function useWaterName(waterBodyId: string | null): string | undefined {
  return useRecord('waterBodies', waterBodyId)?.name;
}

export function useCountsByWaterId(
  collection: 'hatches' | 'catches'
): Map<string | null, number> {
  const records = useRecords(collection);
  return useMemo(() => countByWaterId(records), [records]);
}
