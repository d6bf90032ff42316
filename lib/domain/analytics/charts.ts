import { getCatchYear } from '../catches/dateRange';
import { rankCatchGroups } from '../catches/rankCatchGroups';
import { groupByKey } from '../grouping';
import {
  MOON_PHASE_LABELS,
  moonPhaseSchema,
  type MoonPhase,
} from '../moonPhase';
import {
  PRESSURE_TREND_LABELS,
  pressureTrendSchema,
  type Catch,
  type PressureTrend,
} from '../records/catch';
import { formatHour, getHourAtOffset } from '../time';
import { formatTemperatureRange } from '../units/format';
import type { DisplayUnits } from '../user';

export type BarKey = string | number;

export interface Bar<Key extends BarKey = BarKey> {
  key: Key;
  label: string;
  catches: Catch[];
}

export interface Chart<Key extends BarKey = BarKey> {
  bars: Bar<Key>[];
  /** The number of catches in the largest bar. */
  maxCount: number;
  /** The number of catches that lack the charted value, and so are in no bar. */
  missingCount: number;
}

export interface Charts {
  /** Keyed by name, so that the sizes and colors of a pattern share a bar. */
  fly: Chart<string>;
  /** Keyed by the inclusive lower limit of the band, in °C. */
  waterTemp: Chart<number>;
  pressureTrend: Chart<PressureTrend>;
  moonPhase: Chart<MoonPhase>;
  hour: Chart<number>;
  season: Chart<number>;
}

const BAND_WIDTH_C = 2;
const HOURS = listSteps(0, 23, 1);

/** Lists the values from `first` to `last`, or none when `last` is less. */
function listSteps(first: number, last: number, step: number): number[] {
  return Array.from(
    { length: (last - first) / step + 1 },
    (_, index) => first + index * step
  );
}

function createBars<Key extends BarKey>(
  groups: Map<Key, Catch[]>,
  keys: readonly Key[],
  formatKey: (key: Key) => string
): Bar<Key>[] {
  return keys.map((key) => ({
    key,
    label: formatKey(key),
    catches: groups.get(key) ?? [],
  }));
}

function createFlyBars(catches: readonly Catch[]): Bar<string>[] {
  return rankCatchGroups(catches, ({ flyName }) => flyName).map((group) => ({
    key: group.name,
    label: group.name,
    catches: group.catches,
  }));
}

function createWaterTempBars(
  catches: readonly Catch[],
  units: DisplayUnits
): Bar<number>[] {
  const groups = groupByKey(catches, ({ waterTempC }) =>
    waterTempC === null
      ? null
      : Math.floor(waterTempC / BAND_WIDTH_C) * BAND_WIDTH_C
  );
  const lowerLimits = listSteps(
    Math.min(...groups.keys()),
    Math.max(...groups.keys()),
    BAND_WIDTH_C
  );
  return createBars(groups, lowerLimits, (minC) =>
    formatTemperatureRange(minC, minC + BAND_WIDTH_C, units)
  );
}

function createPressureTrendBars(
  catches: readonly Catch[]
): Bar<PressureTrend>[] {
  const groups = groupByKey(catches, ({ pressureTrend }) => pressureTrend);
  return createBars(
    groups,
    pressureTrendSchema.options,
    (trend) => `${PRESSURE_TREND_LABELS[trend]} pressure`
  );
}

function createMoonPhaseBars(catches: readonly Catch[]): Bar<MoonPhase>[] {
  const groups = groupByKey(catches, ({ moonPhase }) => moonPhase);
  return createBars(
    groups,
    moonPhaseSchema.options,
    (phase) => MOON_PHASE_LABELS[phase]
  );
}

function createHourBars(catches: readonly Catch[]): Bar<number>[] {
  const groups = groupByKey(catches, ({ caughtAt, utcOffsetMinutes }) =>
    getHourAtOffset(caughtAt, utcOffsetMinutes)
  );
  return createBars(groups, HOURS, formatHour);
}

function createSeasonBars(catches: readonly Catch[]): Bar<number>[] {
  const groups = groupByKey(catches, getCatchYear);
  return createBars(
    groups,
    [...groups.keys()].sort((left, right) => right - left),
    String
  );
}

export function createCharts(
  catches: readonly Catch[],
  units: DisplayUnits
): Charts {
  function createChart<Key extends BarKey>(bars: Bar<Key>[]): Chart<Key> {
    const counts = bars.map((bar) => bar.catches.length);
    const chartedCount = counts.reduce((sum, count) => sum + count, 0);
    return {
      bars,
      maxCount: Math.max(0, ...counts),
      missingCount: catches.length - chartedCount,
    };
  }

  return {
    fly: createChart(createFlyBars(catches)),
    waterTemp: createChart(createWaterTempBars(catches, units)),
    pressureTrend: createChart(createPressureTrendBars(catches)),
    moonPhase: createChart(createMoonPhaseBars(catches)),
    hour: createChart(createHourBars(catches)),
    season: createChart(createSeasonBars(catches)),
  };
}
