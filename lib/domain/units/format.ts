import type { DisplayUnits } from '../user';
import {
  convertFromStored,
  convertToStored,
  OUNCES_PER_POUND,
  QUANTITY_UNITS,
  roundToDigits,
  UNITS,
  type Quantity,
  type Unit,
} from './units';

function getRoundedValue(storedValue: number, unit: Unit): number {
  return roundToDigits(
    convertFromStored(storedValue, unit),
    unit.fractionDigits
  );
}

/** Prefers the quarter inch that is stored as `lengthMm`, so that 18.25 is not shown as 18.3. */
function getInches(lengthMm: number): number {
  const nearestQuarter =
    Math.round(convertFromStored(lengthMm, UNITS.inch) * 4) / 4;
  const isExact =
    Math.round(convertToStored(nearestQuarter, UNITS.inch)) === lengthMm;
  return isExact ? nearestQuarter : getRoundedValue(lengthMm, UNITS.inch);
}

export function getPoundsAndOunces(weightG: number): {
  pounds: number;
  ounces: number;
} {
  const totalOunces = getRoundedValue(weightG, UNITS.ounce);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: roundToDigits(
      totalOunces % OUNCES_PER_POUND,
      UNITS.ounce.fractionDigits
    ),
  };
}

function formatPoundsAndOunces(weightG: number): string {
  const { pounds, ounces } = getPoundsAndOunces(weightG);
  if (pounds === 0) return `${ounces} oz`;
  return ounces === 0 ? `${pounds} lb` : `${pounds} lb ${ounces} oz`;
}

/** Returns `storedValue` in `unit`, without the symbol. */
export function formatNumber(storedValue: number, unit: Unit): string {
  const value = getRoundedValue(storedValue, unit);
  switch (unit) {
    case UNITS.inch:
      return String(getInches(storedValue));
    case UNITS.inchOfMercury:
      return value.toFixed(unit.fractionDigits);
    case UNITS.cubicFootPerSecond:
      return value.toLocaleString('en-US');
    default:
      return String(value);
  }
}

/** Returns text such as "18.5 in", "2 lb 4 oz", "8 °C" or "1,250 cfs". */
export function formatMeasurement(
  quantity: Quantity,
  storedValue: number,
  units: DisplayUnits
): string {
  const unit = QUANTITY_UNITS[quantity][units];
  return unit === UNITS.pound
    ? formatPoundsAndOunces(storedValue)
    : `${formatNumber(storedValue, unit)} ${unit.symbol}`;
}

/** Returns whole degrees, such as "50–54 °F" or "-2 to 0 °C". */
export function formatTemperatureRange(
  minC: number,
  maxC: number,
  units: DisplayUnits
): string {
  const unit = QUANTITY_UNITS.temperature[units];
  const [min, max] = [minC, maxC].map((limitC) =>
    Math.round(convertFromStored(limitC, unit))
  );
  return `${min}${min < 0 ? ' to ' : '–'}${max} ${unit.symbol}`;
}
