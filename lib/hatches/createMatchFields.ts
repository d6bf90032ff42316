import { v4 as createUuid } from 'uuid';

import type { RiseType } from '@/lib/domain/angling';
import type { MatchResult } from '@/lib/domain/matching/matchFlies';
import type { Match } from '@/lib/domain/records/hatch';
import { getDeviceUtcOffsetMinutes } from '@/lib/domain/time';
import type { RecordFields } from '@/lib/storage/recordChanges';

export interface MatchInput {
  riseType: RiseType;
  result: MatchResult;
  /** The newest match that the hatch already has. */
  latestMatch: Match | undefined;
}

export function createMatchFields(
  hatchId: string,
  { riseType, result, latestMatch }: MatchInput,
  now: number
): RecordFields<'matches'> {
  // The new match must sort first even when this device's clock is behind.
  const createdAt = Math.max(now, (latestMatch?.createdAt ?? 0) + 1);
  return {
    id: createUuid(),
    hatchId,
    riseType,
    presentation: result.presentation,
    flyIds: result.flies.map(({ fly }) => fly.id),
    flySnapshots: result.flies.map(({ fly: { name, hookSize } }) => ({
      name,
      hookSize,
    })),
    createdAt,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(createdAt),
  };
}
