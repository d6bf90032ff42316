import {
  getHatchFormValues,
  type HatchFormValues,
} from '@/lib/domain/journal/hatchForm';
import type { Hatch } from '@/lib/domain/records/hatch';
import type { RecordInput } from '@/lib/storage/recordChanges';
import type { RecordStore } from '@/lib/store/recordStoreTypes';

/** Writes only `changes`, so that a GPS fix or a synced edit that arrived during editing survives. */
export async function updateHatch(
  records: RecordStore,
  hatch: Hatch,
  changes: Partial<HatchFormValues>
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const { partition, saveRecords } = records.getState();
  const identification = partition.getRecord(
    'identifications',
    hatch.identificationId
  );
  const { specimen, hookSize, color, photo, observedAt, location, note } = {
    ...getHatchFormValues(hatch, identification),
    ...changes,
  };

  const inputs: RecordInput[] = [
    {
      collection: 'hatches',
      fields: { ...hatch, ...location, observedAt, note },
    },
  ];
  if (specimen) {
    inputs.push({
      collection: 'identifications',
      fields: {
        // These defaults replace an identification that another device deleted.
        id: hatch.identificationId,
        method: 'manual',
        candidates: [],
        createdAt: hatch.observedAt,
        utcOffsetMinutes: hatch.utcOffsetMinutes,
        ...identification,
        ...photo,
        chosenInsectId: specimen.insectId,
        chosenStage: specimen.stage,
        hookSize,
        color,
      },
    });
  }
  await saveRecords(inputs);
}
