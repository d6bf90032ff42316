import { getMonthKey } from '@/lib/domain/subscription/usage';
import { USAGE_STORAGE_KEY } from '@/lib/store/usageStore';

/** The `storedValues` of a device that used `usedCount` free identifications in the month of `now`. */
export function createUsageValues(usedCount: number, now = Date.now()) {
  return {
    [USAGE_STORAGE_KEY]: { countsByMonth: { [getMonthKey(now)]: usedCount } },
  };
}
