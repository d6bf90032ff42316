// Every value is a function of position and time alone, so all requests agree.
import { millisecondsInDay } from 'date-fns/constants';

import type { Position } from '@/lib/domain/position';

import type { MockGauge } from './montanaSites';

const DAYS_IN_YEAR = 365.25;
const RUNOFF_PEAK_DAY = 155;
const WARMEST_DAY = 200;
const SKY_COVERS_BY_PRESSURE = ['OVC', 'BKN', 'SCT', 'FEW', 'CLR'];

interface SyntheticWeather {
  airTempC: number;
  pressureHpa: number;
  skyCover: string;
  weatherGroup: string | undefined;
}

/** Returns a cosine of `time` that peaks `peakDay` days after the epoch. */
function getWave(time: number, periodDays: number, peakDay: number): number {
  return Math.cos(
    (2 * Math.PI * (time / millisecondsInDay - peakDay)) / periodDays
  );
}

function getAirTempC({ lat, lon }: Position, time: number): number {
  const afternoonDayFraction = 15 / 24 - lon / 360;
  return (
    42 -
    0.78 * lat +
    11 * getWave(time, DAYS_IN_YEAR, WARMEST_DAY) +
    6 * getWave(time, 1, afternoonDayFraction)
  );
}

export function getFlowCfs(
  { meanFlowCfs, lat }: MockGauge,
  time: number
): number {
  const seasonalChange = 0.3 * getWave(time, DAYS_IN_YEAR, RUNOFF_PEAK_DAY);
  const stormChange =
    0.14 * getWave(time, 9, lat * 10) + 0.03 * getWave(time, 2.3, lat);
  return Number(
    (meanFlowCfs * (1 + seasonalChange + stormChange)).toPrecision(3)
  );
}

export function getWaterTempC(gauge: MockGauge, time: number): number {
  return (
    gauge.constantWaterTempC ??
    Math.max(0.5, 5 + 0.5 * getAirTempC(gauge, time))
  );
}

export function getWeather(position: Position, time: number): SyntheticWeather {
  const airTempC = getAirTempC(position, time);
  const pressureWave = getWave(time, 4.3, position.lon / 10);
  const precipitationGroup = airTempC < 0 ? '-SN' : '-RA';
  return {
    airTempC: Number(airTempC.toFixed(1)),
    pressureHpa: Number((1015 + 9 * pressureWave).toFixed(1)),
    skyCover: SKY_COVERS_BY_PRESSURE[Math.round(2 * (pressureWave + 1))],
    weatherGroup: pressureWave < -0.93 ? precipitationGroup : undefined,
  };
}

/** Returns the multiples of `intervalMs` in a period, excluding the future. */
export function listSampleTimes(
  startTime: number,
  endTime: number,
  intervalMs: number
): number[] {
  const firstIndex = Math.ceil(startTime / intervalMs);
  const lastIndex = Math.floor(Math.min(endTime, Date.now()) / intervalMs);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * intervalMs
  );
}
