import {
  getHatchFormValues,
  type HatchFormValues,
} from '@/lib/domain/journal/hatchForm';
import { listHatchMatches } from '@/lib/domain/journal/hatchMatches';
import type { Hatch } from '@/lib/domain/records/hatch';
import type { RecordInput } from '@/lib/storage/recordChanges';
import type { RecordStore } from '@/lib/store/recordStoreTypes';

const HATCH_FIELDS = ['observedAt', 'location', 'note'];
const IDENTIFICATION_FIELDS = ['specimen', 'hookSize', 'color', 'photo'];

/**
 * Writes the hatch or its identification only if `changes` affects it, because
 * an unchanged copy would overwrite another device's edit.
 */
export async function updateHatch(
  records: RecordStore,
  hatch: Hatch,
  changes: Partial<HatchFormValues>
): Promise<void> {
  const { partition, saveRecords } = records.getState();
  const identification = partition.getRecord(
    'identifications',
    hatch.identificationId
  );
  const { specimen, hookSize, color, photo, observedAt, location, note } = {
    ...getHatchFormValues(hatch, identification),
    ...changes,
  };
  const inputs: RecordInput[] = [];

  if (HATCH_FIELDS.some((name) => name in changes)) {
    inputs.push({
      collection: 'hatches',
      fields: { ...hatch, ...location, observedAt, note },
    });
    // Matches never change, and must return with a hatch whose edit wins over a deletion.
    for (const fields of listHatchMatches(
      partition.listRecords('matches'),
      hatch.id
    )) {
      inputs.push({ collection: 'matches', fields });
    }
  }

  if (specimen && IDENTIFICATION_FIELDS.some((name) => name in changes)) {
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
