import { distanceBetween } from 'geofire-common';
import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Position = z.infer<typeof positionSchema>;

/** Returns the position of a record, or null when its pin is not set. */
export function getPosition(record: {
  lat: number | null;
  lon: number | null;
}): Position | null {
  const { lat, lon } = record;
  return lat === null || lon === null ? null : { lat, lon };
}

export function getDistanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lon], [to.lat, to.lon]);
}
