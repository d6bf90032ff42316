import { movePin } from '@/lib/domain/journal/pin';
import { NO_LOCATION, NO_PHOTO } from '@/lib/domain/records/fields';
import type { WaterBody } from '@/lib/domain/records/waterBody';
import type { ImportedPhoto } from '@/lib/photos/importPhoto';
import { storePhoto } from '@/lib/photos/storePhoto';
import type { Services } from '@/lib/services/services';
import type { RecordFields } from '@/lib/storage/recordChanges';
import type { RecordStore } from '@/lib/store/recordStoreTypes';

import { createMatchFields, type MatchInput } from './createMatchFields';

export interface HatchInput extends MatchInput {
  identification: RecordFields<'identifications'>;
  photo: ImportedPhoto | null;
}

type HatchServices = Pick<Services, 'clock' | 'files' | 'imageEditor'>;

function createHatchFields(
  { identification, photo }: HatchInput,
  waters: readonly WaterBody[]
): RecordFields<'hatches'> {
  const { takenAt = null, position = null } = photo?.metadata ?? {};
  // A later time than the identification comes from a wrong camera clock.
  const hasPhotoTime =
    takenAt !== null && takenAt.instant <= identification.createdAt;
  return {
    id: identification.id,
    identificationId: identification.id,
    observedAt: hasPhotoTime ? takenAt.instant : identification.createdAt,
    utcOffsetMinutes: hasPhotoTime
      ? takenAt.utcOffsetMinutes
      : identification.utcOffsetMinutes,
    note: '',
    ...movePin(NO_LOCATION, position, waters),
  };
}

/**
 * Stores the photo, then the identification, hatch and match in one write. The
 * three share one ID, so a repeated call creates no duplicate. Resolves to the hatch.
 */
export async function saveHatch(
  services: HatchServices,
  records: RecordStore,
  input: HatchInput
): Promise<RecordFields<'hatches'>> {
  const { partition, saveRecords } = records.getState();
  const hatch = createHatchFields(input, partition.listRecords('waterBodies'));
  const match = createMatchFields(hatch.id, input, services.clock.getNow());
  const photoFields = input.photo
    ? await storePhoto(services, input.photo.image)
    : NO_PHOTO;

  try {
    await saveRecords([
      {
        collection: 'identifications',
        fields: { ...input.identification, ...photoFields },
      },
      { collection: 'hatches', fields: hatch },
      {
        collection: 'matches',
        fields: { ...match, id: hatch.id },
      },
    ]);
  } catch (error) {
    if (photoFields.photoUri)
      await services.files.deleteFile(photoFields.photoUri);
    throw error;
  }
  return hatch;
}

/** Adds a match to the hatch of `input.identification`, and updates its stage, size and color. */
export function appendMatch(
  { clock }: HatchServices,
  records: RecordStore,
  input: HatchInput
): Promise<void> {
  const { partition, saveRecords } = records.getState();
  const { id, chosenInsectId, chosenStage, hookSize, color } =
    input.identification;
  const identification =
    partition.getRecord('identifications', id) ?? input.identification;

  return saveRecords([
    {
      collection: 'identifications',
      fields: {
        ...identification,
        chosenInsectId,
        chosenStage,
        hookSize,
        color,
      },
    },
    {
      collection: 'matches',
      fields: createMatchFields(id, input, clock.getNow()),
    },
  ]);
}
