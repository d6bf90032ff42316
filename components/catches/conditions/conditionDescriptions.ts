import type { IconName } from '@/components/ui/Icon';
import { formatDistance } from '@/lib/domain/journal/distance';
import { MOON_PHASE_LABELS } from '@/lib/domain/moonPhase';
import {
  PRESSURE_TREND_LABELS,
  type CatchFields,
  type ConditionField,
  type PressureTrend,
} from '@/lib/domain/records/catch';
import { formatMeasurement } from '@/lib/domain/units/format';
import type { DisplayUnits } from '@/lib/domain/user';

export const CONDITION_LABELS: Record<ConditionField, string> = {
  waterTempC: 'Water temp',
  flowCfs: 'Flow',
  weather: 'Weather',
  airTempC: 'Air temp',
  pressureHpa: 'Pressure',
  pressureTrend: 'Pressure trend',
  moonPhase: 'Moon phase',
};

export const CONDITION_QUANTITIES = {
  waterTempC: 'temperature',
  flowCfs: 'flow',
  airTempC: 'temperature',
  pressureHpa: 'pressure',
} as const;
export type MeasuredCondition = keyof typeof CONDITION_QUANTITIES;

export const MEASURED_CONDITION_ICONS: Record<MeasuredCondition, IconName> = {
  waterTempC: 'coolant-temperature',
  flowCfs: 'waves',
  airTempC: 'thermometer',
  pressureHpa: 'gauge',
};

export const PRESSURE_TREND_ICONS: Record<PressureTrend, IconName> = {
  rising: 'trending-up',
  steady: 'trending-neutral',
  falling: 'trending-down',
};

/** In order of precedence. */
const WEATHER_ICONS: [RegExp, IconName][] = [
  [/thunder/i, 'weather-lightning'],
  [/snow|sleet|hail/i, 'weather-snowy'],
  [/rain|drizzle|shower|precipitation/i, 'weather-rainy'],
  [/fog|mist|obscured/i, 'weather-fog'],
  [/partly|mostly/i, 'weather-partly-cloudy'],
  [/clear|sun/i, 'weather-sunny'],
  [/wind/i, 'weather-windy'],
];

export function getWeatherIcon(weather: string | null): IconName {
  return (
    WEATHER_ICONS.find(([pattern]) => pattern.test(weather ?? ''))?.[1] ??
    'weather-cloudy'
  );
}

export function formatCondition(
  record: CatchFields,
  field: ConditionField,
  units: DisplayUnits
): string | null {
  if (field === 'weather') return record.weather;
  if (field === 'pressureTrend')
    return record.pressureTrend && PRESSURE_TREND_LABELS[record.pressureTrend];
  if (field === 'moonPhase')
    return record.moonPhase && MOON_PHASE_LABELS[record.moonPhase];
  const value = record[field];
  return value === null
    ? null
    : formatMeasurement(CONDITION_QUANTITIES[field], value, units);
}

/** Names the station of an `auto` field, or says that no station had a reading. */
export function describeConditionSource(
  record: CatchFields,
  field: ConditionField,
  units: DisplayUnits
): string | undefined {
  const station = record.fieldStations[field];
  if (station)
    return `${station.name} · ${formatDistance(station.distanceKm, units)} away`;
  return record.fieldSources[field] === 'auto' && record[field] === null
    ? 'No reading nearby'
    : undefined;
}
