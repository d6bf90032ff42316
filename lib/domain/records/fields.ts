import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../position';
import { instantSchema } from '../time';

export const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 4000;
export const MAX_PHOTO_BYTE_COUNT = 900_000;
export const MAX_PHOTO_SIDE_PX = 1600;

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

/** The fields of every user record that is not deleted. */
export const baseRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  updatedAt: instantSchema,
  deletedAt: z.null(),
});

export const tombstoneSchema = baseRecordSchema.extend({
  deletedAt: instantSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const photoFieldsSchema = z.object({
  /** Path relative to the file store, `photos/${photoRemoteKey}.jpg`. */
  photoUri: z
    .string()
    .regex(/^photos\/[\w-]{1,128}\.jpg$/)
    .nullable(),
  photoRemoteKey: idSchema.nullable(),
});
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export const NO_PHOTO: PhotoFields = { photoUri: null, photoRemoteKey: null };

export function getPhotoPath(photoRemoteKey: string): string {
  return `photos/${photoRemoteKey}.jpg`;
}

export const locationFieldsSchema = z.object({
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** Null unless the position is a GPS fix. */
  accuracyM: z.number().min(0).nullable(),
  waterBodyId: idSchema.nullable(),
});
export type LocationFields = z.infer<typeof locationFieldsSchema>;

export const NO_LOCATION: LocationFields = {
  lat: null,
  lon: null,
  accuracyM: null,
  waterBodyId: null,
};
