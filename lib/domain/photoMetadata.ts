import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { positionSchema, type Position } from './position';
import { getInstant, instantSchema, utcOffsetMinutesSchema } from './time';

/** Every UTC offset is a multiple of this, and a GPS timestamp lags by far less. */
const OFFSET_STEP_MINUTES = 15;

const captureTimeSchema = z.object({
  instant: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

type ExifTags = Record<string, unknown>;

/** The EXIF time and position of a gallery photo. Each field is null when unknown. */
export interface PhotoMetadata {
  takenAt: z.infer<typeof captureTimeSchema> | null;
  position: Position | null;
}

/** Parses `YYYY:MM:DD HH:mm:ss`. An empty `zone` means the device's time zone. Invalid text gives NaN. */
function parseExifTime(text: string, zone: string): number {
  return parseISO(
    text.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') + zone
  ).getTime();
}

/** Uses the offset tag (iOS only), else the GPS clock, else the device's time zone. */
function parseCaptureTime(exif: ExifTags): PhotoMetadata['takenAt'] {
  const { DateTimeOriginal, OffsetTimeOriginal, GPSDateStamp, GPSTimeStamp } =
    exif;
  if (typeof DateTimeOriginal !== 'string') return null;

  const wallClockTime = parseExifTime(DateTimeOriginal, 'Z');
  const instantEstimates = [
    typeof OffsetTimeOriginal === 'string'
      ? parseExifTime(DateTimeOriginal, OffsetTimeOriginal)
      : NaN,
    parseExifTime(`${GPSDateStamp} ${GPSTimeStamp}`, 'Z'),
    parseExifTime(DateTimeOriginal, ''),
  ];

  for (const estimate of instantEstimates) {
    const differenceMinutes = (wallClockTime - estimate) / millisecondsInMinute;
    const utcOffsetMinutes =
      Math.round(differenceMinutes / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES;
    const instant = getInstant(wallClockTime, utcOffsetMinutes);
    const captureTime = captureTimeSchema.safeParse({
      instant,
      utcOffsetMinutes,
    });
    if (captureTime.success) return captureTime.data;
  }
  return null;
}

/** iOS reports unsigned coordinates and Android signed ones. Android redacts them to 0,0. */
function parsePosition(exif: ExifTags): Position | null {
  const { data } = positionSchema.safeParse({
    lat: exif.GPSLatitude,
    lon: exif.GPSLongitude,
  });
  if (!data || (data.lat === 0 && data.lon === 0)) return null;
  return {
    lat: exif.GPSLatitudeRef === 'S' ? -Math.abs(data.lat) : data.lat,
    lon: exif.GPSLongitudeRef === 'W' ? -Math.abs(data.lon) : data.lon,
  };
}

export function parsePhotoMetadata(exif: ExifTags): PhotoMetadata {
  return { takenAt: parseCaptureTime(exif), position: parsePosition(exif) };
}

/** Returns true when the photo was taken more than a week before `now`. */
export function isOldPhoto(
  metadata: PhotoMetadata | null,
  now: number
): boolean {
  const takenAt = metadata?.takenAt?.instant ?? now;
  return now - takenAt > millisecondsInWeek;
}
