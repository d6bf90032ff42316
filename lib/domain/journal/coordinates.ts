import type { Position } from '../position';
import {
  getSignedDegrees,
  listAnglePairs,
  parseAngle,
  splitTokens,
  type Angle,
} from './angle';

export const EXAMPLE_COORDINATES = '45.2331, -111.7516';

const MAX_TEXT_LENGTH = 120;
const FORMAT_ERROR = `Enter latitude, then longitude, like ${EXAMPLE_COORDINATES}.`;

/** The dropped pin comes before `@`, which is the center of the visible map. */
const LINK_PATTERNS = [
  /!3D(-?[\d.]+)!4D(-?[\d.]+)/,
  /[?&](?:Q|QUERY|LL|COORDINATE)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/,
  /(?:@|^GEO:(?!0,0))(-?[\d.]+),(-?[\d.]+)/,
];

type CoordinatesResult =
  | { position: Position; error?: undefined }
  | { position?: undefined; error: string };

/** Four decimal places are about 11 m. */
export function formatCoordinates({ lat, lon }: Position): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

function validateAngles(angles: Angle[]): CoordinatesResult {
  if (
    angles.some(
      ({ hasMinusSign, hemisphere }) => hasMinusSign && /[NE]/.test(hemisphere)
    )
  ) {
    return {
      error: 'A minus sign means south or west. Remove it, or the N or E.',
    };
  }
  if (angles.some(({ parts }) => parts.slice(1).some((part) => part >= 60))) {
    return { error: 'Minutes and seconds must be under 60.' };
  }
  const [lat, lon] = angles.map(getSignedDegrees);
  if (Math.abs(lat) > 90)
    return { error: 'Latitude comes first, and runs from -90 to 90.' };
  if (Math.abs(lon) > 180) return { error: 'Longitude runs from -180 to 180.' };
  return { position: { lat, lon } };
}

function parseTypedText(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: FORMAT_ERROR };
  const tokens = splitTokens(text);
  if (parseAngle(tokens)) {
    return {
      error: `That is only one coordinate. Enter both, like ${EXAMPLE_COORDINATES}.`,
    };
  }

  for (const [first, second] of listAnglePairs(tokens)) {
    const isLongitudeFirst =
      /[EW][NS]/.test(first.hemisphere + second.hemisphere) ||
      /(LON|LNG)[^]*LAT/.test(text);
    const [latitude, longitude] = isLongitudeFirst
      ? [second, first]
      : [first, second];
    if (
      !/[EW]/.test(latitude.hemisphere) &&
      !/[NS]/.test(longitude.hemisphere)
    ) {
      return validateAngles([latitude, longitude]);
    }
  }
  return { error: FORMAT_ERROR };
}

function parseLink(link: string): CoordinatesResult {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(
    Boolean
  );
  return match
    ? parseTypedText(`${match[1]}, ${match[2]}`)
    : {
        error:
          'That link has no coordinates in it. Copy the numbers from your map app instead.',
      };
}

/** Reads decimal degrees, degrees with minutes and optional seconds, or a map link. `error` is screen text. */
export function parseCoordinates(text: string): CoordinatesResult {
  const upperCaseText = text.trim().toUpperCase();
  return /HTTPS?:|^GEO:/.test(upperCaseText)
    ? parseLink(upperCaseText)
    : parseTypedText(upperCaseText);
}
