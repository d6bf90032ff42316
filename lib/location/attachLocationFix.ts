import { movePin } from '@/lib/domain/journal/pin';
import { isRecent } from '@/lib/domain/journal/recency';
import type { Services } from '@/lib/services/services';
import type { RecordStore } from '@/lib/store/recordStoreTypes';

import { getLocationFix, type LocationResult } from './getLocationFix';

export type LocatedCollection = 'hatches' | 'catches';

/**
 * Gives an accurate fix to a record that was just saved, unless it has gained
 * a pin meanwhile. Rejects when the write fails.
 */
export async function attachLocationFix(
  services: Pick<Services, 'location' | 'clock'>,
  records: RecordStore,
  { collection, id }: { collection: LocatedCollection; id: string }
): Promise<LocationResult> {
  const savedAt = services.clock.getNow();
  const result = await getLocationFix(services);
  // A permission prompt can stay unanswered until the angler is somewhere else.
  if (result.status !== 'accurate' || !isRecent(savedAt, result.fix.fixedAt))
    return result;

  const { applyAutomaticWrite, partition } = records.getState();
  await applyAutomaticWrite(collection, id, (record) =>
    record.lat === null
      ? movePin(record, result.fix, partition.listRecords('waterBodies'))
      : null
  );
  return result;
}
