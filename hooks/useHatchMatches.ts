import { useMemo } from 'react';

import {
  indexLatestMatches,
  listHatchMatches,
} from '@/lib/domain/journal/hatchMatches';
import type { Match } from '@/lib/domain/records/hatch';

import { useRecords } from './useRecords';

/** Returns the matches of one hatch, newest first. */
export function useHatchMatches(hatchId: string): Match[] {
  const matches = useRecords('matches');
  return useMemo(() => listHatchMatches(matches, hatchId), [hatchId, matches]);
}

export function useLatestMatchesByHatchId(): Map<string, Match> {
  const matches = useRecords('matches');
  return useMemo(() => indexLatestMatches(matches), [matches]);
}
