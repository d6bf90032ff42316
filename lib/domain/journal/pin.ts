import type { PhotoMetadata } from '../photoMetadata';
import { getPosition, type Position } from '../position';
import type { LocationFields } from '../records/fields';
import type { WaterBody } from '../records/waterBody';
import { isRecent } from './recency';
import { findNearbyWaterId } from './waters';

export interface Pin extends Position {
  /** Set for a GPS fix. */
  accuracyM?: number | null;
  /** Set when the angler took the position from a saved water. */
  waterBodyId?: string;
}

/** Returns false when `location` has the water that its pin proposes, or a deleted one. */
function hasChosenWater(
  location: LocationFields,
  waters: readonly WaterBody[]
): boolean {
  const { waterBodyId } = location;
  const isDeleted =
    waterBodyId !== null && !waters.some(({ id }) => id === waterBodyId);
  return (
    !isDeleted &&
    waterBodyId !== findNearbyWaterId(waters, getPosition(location))
  );
}

/** Moves or removes the pin. A water that the angler chose stays; otherwise the nearby water is proposed. */
export function movePin(
  location: LocationFields,
  pin: Pin | null,
  waters: readonly WaterBody[]
): LocationFields {
  const waterBodyId = hasChosenWater(location, waters)
    ? location.waterBodyId
    : findNearbyWaterId(waters, pin);
  return {
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    accuracyM: pin?.accuracyM ?? null,
    waterBodyId: pin?.waterBodyId ?? waterBodyId,
  };
}

/** Returns false for a gallery photo that has its own position, or is old or undated. */
export function canUseCurrentPosition(
  metadata: PhotoMetadata | null,
  now: number
): boolean {
  if (metadata === null) return true;
  const { position, takenAt } = metadata;
  return (
    position === null && takenAt !== null && isRecent(takenAt.instant, now)
  );
}
