import { convertFromStored, QUANTITY_UNITS } from '../units/units';
import type { DisplayUnits } from '../user';

/** Returns text such as "3 PM". Both 0 and 24 are "12 AM". */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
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
