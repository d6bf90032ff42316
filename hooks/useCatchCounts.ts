import { useMemo } from 'react';

import { groupCatches } from '@/lib/domain/catches/groupCatches';

import { useRecords } from './useRecords';

/** Returns the number of catches by fly ID. A fly with none has no entry. */
export function useCatchCountsByFly(): Map<string, number> {
  const catches = useRecords('catches');
  return useMemo(() => {
    const groups = groupCatches(catches, ({ flyId }) => flyId);
    return new Map(
      Array.from(groups, ([flyId, group]) => [flyId, group.length])
    );
  }, [catches]);
}
