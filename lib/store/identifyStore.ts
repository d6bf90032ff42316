import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Classification } from '@/lib/classifier/candidates';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';
import type { ImportedPhoto } from '@/lib/photos/importPhoto';
import type { CropRect } from '@/lib/services/imageEditor';

export interface IdentifyState {
  photo: ImportedPhoto | null;
  /** The crop that the angler chose. Null accepts the model's proposal. */
  crop: CropRect | null;
  /** The result that the angler last saw for `photo`. */
  classification: Classification | null;
  /** The counted identifications, by `getIdentificationKey`. Returning to one does not count it again. */
  identificationIds: Partial<Record<string, string>>;
}

export type IdentifyStore = StoreApi<IdentifyState>;

/** Holds one pass through the identify screens. */
export function createIdentifyStore(): IdentifyStore {
  return createStore<IdentifyState>(() => ({
    photo: null,
    crop: null,
    classification: null,
    identificationIds: {},
  }));
}

/**
 * A photo shows one specimen, so another stage corrects its identification.
 * Without a photo, another stage is another specimen.
 */
export function getIdentificationKey(
  photo: ImportedPhoto | null,
  specimen: Specimen
): string {
  return photo ? specimen.insectId : getSpecimenKey(specimen);
}
