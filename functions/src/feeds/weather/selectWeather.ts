import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { FeedConditions } from '@/lib/domain/feeds/conditions';
import {
  findNearestInTime,
  type WithDistance,
} from '@/lib/domain/feeds/nearest';
import {
  conditionsSchema,
  type PressureTrend,
} from '@/lib/domain/records/catch';
import { roundToDigits } from '@/lib/domain/units/units';

import { createFieldResult, NO_DATA } from '../fieldResult';
import type { WeatherReport, WeatherStation } from './weatherStation';

const MAX_REPORT_OFFSET_MS = 90 * millisecondsInMinute;
const TREND_INTERVAL_MS = 3 * millisecondsInHour;
const MAX_TREND_OFFSET_MS = millisecondsInHour;
const MAX_STEADY_CHANGE_HPA = 1;
/** In order of preference. At altitude they differ by up to 10 hPa, so a trend never mixes them. */
const PRESSURE_FIELDS = ['seaLevelPressureHpa', 'altimeterHpa'] as const;

export type WeatherConditions = Omit<FeedConditions, 'flowCfs' | 'waterTempC'>;

interface Measurement<Value> {
  time: number;
  value: Value;
}

function findMeasurement<Field extends keyof WeatherReport>(
  reports: WeatherReport[],
  field: Field,
  instant: number,
  maxOffsetMs = MAX_REPORT_OFFSET_MS
): Measurement<NonNullable<WeatherReport[Field]>> | undefined {
  const measurements = reports.flatMap(({ time, [field]: value }) =>
    value === null ? [] : [{ time, value }]
  );
  return findNearestInTime(measurements, instant, maxOffsetMs);
}

function getPressureTrend(
  reports: WeatherReport[],
  instant: number
): PressureTrend | null {
  for (const field of PRESSURE_FIELDS) {
    const current = findMeasurement(reports, field, instant);
    const earlier =
      current &&
      findMeasurement(
        reports,
        field,
        current.time - TREND_INTERVAL_MS,
        MAX_TREND_OFFSET_MS
      );
    if (!earlier) continue;

    const changeHpa = roundToDigits(current.value - earlier.value, 1);
    if (Math.abs(changeHpa) <= MAX_STEADY_CHANGE_HPA) return 'steady';
    return changeHpa > 0 ? 'rising' : 'falling';
  }
  return null;
}

function getStationWeather(
  station: WithDistance<WeatherStation>,
  instant: number
): WeatherConditions {
  function getValue<Field extends keyof WeatherReport>(
    field: Field
  ): WeatherReport[Field] | null {
    return findMeasurement(station.reports, field, instant)?.value ?? null;
  }

  const schemas = conditionsSchema.shape;
  const pressureHpa =
    getValue('seaLevelPressureHpa') ?? getValue('altimeterHpa');
  return {
    weather: createFieldResult(schemas.weather, getValue('weather'), station),
    airTempC: createFieldResult(
      schemas.airTempC,
      getValue('airTempC'),
      station
    ),
    pressureHpa: createFieldResult(schemas.pressureHpa, pressureHpa, station),
    pressureTrend: createFieldResult(
      schemas.pressureTrend,
      getPressureTrend(station.reports, instant),
      station
    ),
  };
}

/** Takes each field from the first of `stations` that reported it within 90 minutes of `instant`. */
export function selectWeather(
  stations: WithDistance<WeatherStation>[],
  instant: number
): WeatherConditions {
  const candidates = stations.map((station) =>
    getStationWeather(station, instant)
  );
  function findCandidate(
    field: keyof WeatherConditions
  ): WeatherConditions | undefined {
    return candidates.find(
      (candidate) => candidate[field].status === 'available'
    );
  }

  return {
    weather: findCandidate('weather')?.weather ?? NO_DATA,
    airTempC: findCandidate('airTempC')?.airTempC ?? NO_DATA,
    pressureHpa: findCandidate('pressureHpa')?.pressureHpa ?? NO_DATA,
    pressureTrend: findCandidate('pressureTrend')?.pressureTrend ?? NO_DATA,
  };
}
