/** One coordinate as it was typed, before its range is checked. */
export interface Angle {
  /** Degrees, then optional minutes and seconds. */
  parts: number[];
  hasMinusSign: boolean;
  /** `N`, `S`, `E`, `W` or empty. */
  hemisphere: string;
}

const ANGLE_PATTERN =
  /^(?:([NSEW]) )?([+-]?)((?:\d+ ){0,2}\d+(?:\.\d+)?)(?: ([NSEW]))?(?: ,)?$/;
/** Invisible Unicode marks that text copied from a web page can contain. */
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

/** Splits upper-case `text` into numbers, hemisphere letters, commas and any other characters. */
export function splitTokens(text: string): string[] {
  // A comma between digits is a decimal separator only where no number has a point.
  const decimalText = /\d\.\d/.test(text)
    ? text
    : text.replace(/(\d+),(\d+)/g, '$1.$2');
  const plainText = decimalText
    .replace(/(LATITUDE|LONGITUDE|LAT|LONG?|LNG)\.?/g, ' ')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0])
    .replace(/([NSEW])\.|\.$/g, '$1')
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(/DEG|[°º˚'‘’′"“”″:=()[\]]/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/[;/]/g, ',');
  return plainText.match(/[+-]?\d+(?:\.\d+)?|\S/g) ?? [];
}

export function parseAngle(tokens: string[]): Angle | null {
  const match = ANGLE_PATTERN.exec(tokens.join(' '));
  if (!match) return null;
  const [, prefix = '', sign, numbers, suffix = ''] = match;
  if (prefix && suffix) return null;
  return {
    parts: numbers.split(' ').map(Number),
    hasMinusSign: sign === '-',
    hemisphere: prefix + suffix,
  };
}

/** Returns each way to read `tokens` as two angles with the same number of parts. */
export function listAnglePairs(tokens: string[]): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  for (let index = 1; index < tokens.length; index++) {
    const first = parseAngle(tokens.slice(0, index));
    const second = parseAngle(tokens.slice(index));
    if (first && second && first.parts.length === second.parts.length)
      pairs.push([first, second]);
  }
  return pairs;
}

export function getSignedDegrees({
  parts,
  hasMinusSign,
  hemisphere,
}: Angle): number {
  const [degrees, minutes = 0, seconds = 0] = parts;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = hasMinusSign || /[SW]/.test(hemisphere);
  // Subtracting from 0 avoids the -0 that negation returns.
  return isNegative ? 0 - magnitude : magnitude;
}
