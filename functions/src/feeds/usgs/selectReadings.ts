import { millisecondsInHour } from 'date-fns/constants';

import type { FlowPoint } from '@/lib/domain/feeds/flowHistory';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import { getCellId } from '@/lib/domain/feeds/gridCell';
import { findNearestInTime } from '@/lib/domain/feeds/nearest';

import type { Period } from '../period';
import { PARAMETER_CODES } from './query';
import type { Reading } from './readings';
import type { Site } from './sites';

/** Returns the reading nearest to `instant`, preferring one with a value. The lower series ID wins a tie. */
function selectReading(
  readings: Reading[],
  parameterCode: string,
  instant: number,
  maxOffsetMs: number
): Reading | undefined {
  const candidates = readings
    .filter((reading) => reading.parameterCode === parameterCode)
    .sort((left, right) => left.seriesId.localeCompare(right.seriesId));
  const measuredCandidates = candidates.filter(({ value }) => value !== null);
  return (
    findNearestInTime(measuredCandidates, instant, maxOffsetMs) ??
    findNearestInTime(candidates, instant, maxOffsetMs)
  );
}

/** Returns the state at `instant` of each site that has a reading within `maxOffsetMs`. */
export function buildFlowStations(
  sites: Site[],
  readings: Reading[],
  instant: number,
  maxOffsetMs: number
): FlowStation[] {
  return sites.flatMap(({ id, name, lat, lon }) => {
    const siteReadings = readings.filter(({ siteId }) => siteId === id);
    const flow = selectReading(
      siteReadings,
      PARAMETER_CODES.flowCfs,
      instant,
      maxOffsetMs
    );
    const temperature = selectReading(
      siteReadings,
      PARAMETER_CODES.waterTempC,
      instant,
      maxOffsetMs
    );
    const selectedReadings = [flow, temperature].filter(
      (reading) => reading !== undefined
    );
    if (selectedReadings.length === 0) return [];

    return {
      id,
      name,
      lat,
      lon,
      cellId: getCellId({ lat, lon }),
      flowCfs: flow?.value ?? null,
      flowMissingReason: flow?.missingReason ?? null,
      waterTempC: temperature?.value ?? null,
      waterTempMissingReason: temperature?.missingReason ?? null,
      readAt: Math.min(...selectedReadings.map(({ time }) => time)),
      isProvisional: selectedReadings.some(
        ({ isProvisional }) => isProvisional
      ),
      source: 'USGS',
    };
  });
}

/** Samples one site's flow at each hour of `period`, excluding its end. */
export function buildFlowPoints(
  readings: Reading[],
  { startTime, endTime }: Period
): FlowPoint[] {
  const points: FlowPoint[] = [];
  for (let time = startTime; time < endTime; time += millisecondsInHour) {
    const reading = selectReading(
      readings,
      PARAMETER_CODES.flowCfs,
      time,
      millisecondsInHour / 2
    );
    points.push({ time, flowCfs: reading?.value ?? null });
  }
  return points.some(({ flowCfs }) => flowCfs !== null) ? points : [];
}
