import { curveBasis, line } from 'd3-shape';

import {
  createCurvePath,
  interpolatePoint,
  type Point,
} from '../../shared/geometry';
import { createRandom } from '../../shared/random';
import { clipDrawing, fillGradient } from '../effects';
import { createPolylinePath, createSeries } from '../svg';

export type RiverStation = [centerX: number, y: number, halfWidth: number];

interface MountainColors {
  peak: string;
  base: string;
  light: string;
}

function roughenPolyline(points: Point[]): Point[] {
  const random = createRandom(points.join());
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const amplitude = Math.hypot(end[0] - start[0], end[1] - start[1]) / 20;
    return createSeries(6, (ratio): Point => {
      const [x, y] = interpolatePoint(start, end, ratio);
      const scale = amplitude * Math.sin(ratio * Math.PI);
      return [x + random.getJitter(scale), y + random.getJitter(scale)];
    });
  });
}

/** Fills from `skyline` down to `baseY`, and lights the side of each peak that faces `sunX`. */
export function drawMountains(
  skyline: Point[],
  baseY: number,
  sunX: number,
  colors: MountainColors
): string {
  const outline = `${createPolylinePath(roughenPolyline(skyline))}V${baseY}H${skyline[0][0]}Z`;
  const peaks = skyline
    .slice(1, -1)
    .filter(
      ([, y], index) => y < skyline[index][1] && y < skyline[index + 2][1]
    );
  const faces = peaks.map(([x, y]) => {
    const height = (baseY - y) * 0.72;
    const reach = Math.sign(sunX - x) * height;
    const spur = roughenPolyline([
      [x, y],
      [x + reach * 0.1, y + height * 0.22],
      [x - reach * 0.04, y + height * 0.4],
      [x + reach * 0.26, y + height * 0.66],
      [x + reach * 0.2, y + height],
    ]);
    const face = createPolylinePath([
      ...spur,
      [x + reach * 1.5, y + height],
      [x + reach * 0.2, y],
    ]);
    return fillGradient(face, [0, colors.light, 0.75], [0.85, colors.light, 0]);
  });
  return (
    fillGradient(outline, [0, colors.peak], [1, colors.base]) +
    clipDrawing(outline, faces)
  );
}

/** Returns the outline of a river in perspective; `stations` run from far to near. */
export function createRiverPath(stations: RiverStation[]): string {
  const leftBank = stations.map(([x, y, halfWidth]): Point => [
    x - halfWidth,
    y,
  ]);
  const rightBank = stations
    .map(([x, y, halfWidth]): Point => [x + halfWidth, y])
    .reverse();
  const createBankPath = line().curve(curveBasis);
  return `${createBankPath(leftBank)}${createBankPath(rightBank)?.replace('M', 'L')}Z`;
}

export function drawHill(
  skyline: Point[],
  baseY: number,
  topColor: string,
  baseColor: string
): string {
  return fillGradient(
    `${createCurvePath(skyline)}V${baseY}H${skyline[0][0]}Z`,
    [0, topColor],
    [1, baseColor]
  );
}
