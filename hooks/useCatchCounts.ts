import { useMemo } from 'react';

import { countByKey } from '@/lib/domain/grouping';

import { useRecords } from './useRecords';

/** Returns the number of catches by fly ID. A fly with none has no entry. */
export function useCatchCountsByFly(): Map<string, number> {
  const catches = useRecords('catches');
  return useMemo(() => countByKey(catches, ({ flyId }) => flyId), [catches]);
}
