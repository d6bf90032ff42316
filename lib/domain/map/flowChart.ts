import { scaleLinear, scaleTime } from 'd3-scale';
import { area } from 'd3-shape';
import { millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { FlowPoint } from '../feeds/flowHistory';
import { formatNumber } from '../units/format';
import { UNITS } from '../units/units';

/** The axis extends this far beyond the flows, so that noise on a steady river looks flat. */
const DOMAIN_PADDING_RATIO = 0.08;

interface Tick {
  offset: number;
  label: string;
}

interface FlowChartGeometry {
  linePath: string;
  areaPath: string;
  flowTicks: Tick[];
  dayTicks: Tick[];
}

export function getFlowRange(points: FlowPoint[]): {
  minCfs: number;
  maxCfs: number;
} {
  const flows = points.flatMap(({ flowCfs }) => flowCfs ?? []);
  return { minCfs: Math.min(...flows), maxCfs: Math.max(...flows) };
}

/** Plots the 7 days that end at the last of `points`, which must not be empty. A null flow is a gap. */
export function plotFlowChart(
  points: FlowPoint[],
  width: number,
  height: number
): FlowChartGeometry {
  const { minCfs, maxCfs } = getFlowRange(points);
  const paddingCfs = Math.abs(maxCfs) * DOMAIN_PADDING_RATIO || 1;
  // Only a tidal river has a negative flow.
  const lowestCfs = minCfs < 0 ? minCfs : Math.max(minCfs - paddingCfs, 0);
  const endTime = points[points.length - 1].time;

  const getX = scaleTime([endTime - millisecondsInWeek, endTime], [0, width]);
  const getY = scaleLinear([lowestCfs, maxCfs + paddingCfs], [height, 0]);
  const createAreaPath = area<FlowPoint>()
    .defined(({ flowCfs }) => flowCfs !== null)
    .x(({ time }) => getX(time))
    .y0(height)
    .y1(({ flowCfs }) => getY(flowCfs ?? 0));

  return {
    linePath: createAreaPath.lineY1()(points) ?? '',
    areaPath: createAreaPath(points) ?? '',
    flowTicks: getY.ticks(3).map((flowCfs) => ({
      offset: getY(flowCfs),
      label: formatNumber(flowCfs, UNITS.cubicFootPerSecond),
    })),
    dayTicks: getX
      .ticks(7)
      .map((date) => ({ offset: getX(date), label: format(date, 'EEE') })),
  };
}
