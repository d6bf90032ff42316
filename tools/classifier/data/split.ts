import { computeSha256 } from '@/functions/src/shared/computeSha256';

import type { Photo } from './photoIndex';

const BUCKET_COUNT = 100;
const TEST_BUCKET_COUNT = 15;
export const FOLD_COUNT = 5;

type GroupedPhoto = Pick<Photo, 'specimenGroup'>;

/** Depends only on the group's name, so adding photos moves no other photo. */
function getBucket({ specimenGroup }: GroupedPhoto): number {
  return parseInt(computeSha256(specimenGroup).slice(0, 8), 16) % BUCKET_COUNT;
}

/** Test photos play no part in training, tuning or calibration. */
export function isTestPhoto(photo: GroupedPhoto): boolean {
  return getBucket(photo) < TEST_BUCKET_COUNT;
}

/** Returns the cross-validation fold of a training photo. */
export function getFoldIndex(photo: GroupedPhoto): number {
  return getBucket(photo) % FOLD_COUNT;
}
