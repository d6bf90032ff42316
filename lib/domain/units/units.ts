import type { DisplayUnits } from '../user';

/** Records store these in mm, g, °C, hPa and cfs. */
export type Quantity =
  'length' | 'weight' | 'temperature' | 'pressure' | 'flow';

export interface Unit {
  symbol: string;
  /** Matches the lower-case ways to type the unit. */
  suffixPattern: RegExp;
  /** The size of the unit, in the stored unit. */
  scale: number;
  /** The value in this unit of a stored 0. */
  offset?: number;
  fractionDigits: number;
  /** The characters that separate thousands when exactly three digits follow. The default is a comma. */
  thousandsSeparators?: string[];
}

export const OUNCES_PER_POUND = 16;

/** For units whose values reach thousands and never have three decimals. */
const ALL_SEPARATORS = [',', '.', ' '];

export const UNITS = {
  millimeter: {
    symbol: 'mm',
    suffixPattern: /^mm$/,
    scale: 1,
    fractionDigits: 0,
    thousandsSeparators: ALL_SEPARATORS,
  },
  centimeter: {
    symbol: 'cm',
    suffixPattern: /^cm$/,
    scale: 10,
    fractionDigits: 1,
  },
  inch: {
    symbol: 'in',
    suffixPattern: /^(ins?|inch|inches|["“”″]|['‘’]{2})$/,
    scale: 25.4,
    fractionDigits: 1,
  },
  gram: {
    symbol: 'g',
    suffixPattern: /^(g|grams?)$/,
    scale: 1,
    fractionDigits: 0,
    thousandsSeparators: ALL_SEPARATORS,
  },
  kilogram: {
    symbol: 'kg',
    suffixPattern: /^(kgs?|kilos?)$/,
    scale: 1000,
    fractionDigits: 3,
    thousandsSeparators: [],
  },
  ounce: {
    symbol: 'oz',
    suffixPattern: /^(oz|ounces?)$/,
    scale: 28.349523125,
    fractionDigits: 1,
  },
  pound: {
    symbol: 'lb',
    suffixPattern: /^(lbs?|pounds?)$/,
    scale: 453.59237,
    fractionDigits: 2,
  },
  celsius: {
    symbol: '°C',
    suffixPattern: /^([°º˚]|deg|degrees)? ?c?$/,
    scale: 1,
    fractionDigits: 1,
  },
  fahrenheit: {
    symbol: '°F',
    suffixPattern: /^([°º˚]|deg|degrees)? ?f?$/,
    scale: 5 / 9,
    offset: 32,
    fractionDigits: 1,
  },
  hectopascal: {
    symbol: 'hPa',
    suffixPattern: /^(hpa|mb|mbar)$/,
    scale: 1,
    fractionDigits: 1,
    thousandsSeparators: ALL_SEPARATORS,
  },
  inchOfMercury: {
    symbol: 'inHg',
    suffixPattern: /^(in ?hg|in|["“”″])$/,
    scale: 33.86389,
    fractionDigits: 2,
  },
  cubicFootPerSecond: {
    symbol: 'cfs',
    suffixPattern: /^cfs$/,
    scale: 1,
    fractionDigits: 2,
    thousandsSeparators: ALL_SEPARATORS,
  },
} satisfies Record<string, Unit>;

/** The displayed unit of each system, and any other that can be typed. */
export const QUANTITY_UNITS: Record<
  Quantity,
  Record<DisplayUnits, Unit> & { others?: Unit[] }
> = {
  length: {
    metric: UNITS.centimeter,
    imperial: UNITS.inch,
    others: [UNITS.millimeter],
  },
  weight: {
    metric: UNITS.kilogram,
    imperial: UNITS.pound,
    others: [UNITS.gram, UNITS.ounce],
  },
  temperature: { metric: UNITS.celsius, imperial: UNITS.fahrenheit },
  pressure: { metric: UNITS.hectopascal, imperial: UNITS.inchOfMercury },
  flow: {
    metric: UNITS.cubicFootPerSecond,
    imperial: UNITS.cubicFootPerSecond,
  },
};

export function convertToStored(
  value: number,
  { scale, offset = 0 }: Unit
): number {
  return (value - offset) * scale;
}

export function convertFromStored(
  storedValue: number,
  { scale, offset = 0 }: Unit
): number {
  return storedValue / scale + offset;
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}
