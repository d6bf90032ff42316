import { interpolatePoint, type Point } from '../../shared/geometry';
import { fillPath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { createPolylinePath, createSeries, drawSeries } from '../svg';

function drawPine([x, y]: Point, height: number, color: string): string {
  const random = createRandom(`${x},${y}`);
  const tierCount = Math.round(5 + height / 32);
  const createSide = (direction: number): Point[] => [
    ...createSeries(tierCount, (ratio): Point[] => {
      const reach =
        direction *
        height *
        (0.03 + ratio * 0.18) *
        random.getNumberInRange(0.8, 1.15);
      const tierY = y - height * (0.88 - ratio * 0.78 + random.getJitter(0.01));
      return [
        [x + reach * 0.7, tierY - height * 0.018],
        [x + reach, tierY - height * 0.004],
        [x + reach * 0.72, tierY + height * 0.004],
        [x + reach * 0.4, tierY - height * 0.004],
      ];
    }).flat(),
    [x + direction * height * 0.016, y - height * 0.09],
    [x + direction * height * 0.02, y + height * 0.04],
  ];
  return fillPath(
    createPolylinePath([
      [x, y - height],
      ...createSide(1),
      ...createSide(-1).reverse(),
    ]),
    color
  );
}

/** Tree height tapers from `maxHeight` at `start` to 40% of it at `end`. */
export function drawPineRow(
  start: Point,
  end: Point,
  count: number,
  maxHeight: number,
  color: string
): string {
  const random = createRandom(start.join());
  return drawSeries(count, (ratio) => {
    const [x, y] = interpolatePoint(start, end, ratio);
    return drawPine(
      [x + random.getJitter(maxHeight / 12), y],
      maxHeight * (1 - ratio * 0.6) * random.getNumberInRange(0.65, 1),
      color
    );
  });
}

export function drawGrass(
  [x, y]: Point,
  height: number,
  color: string,
  leanRatio = 0
): string {
  const random = createRandom(`${x},${y}`);
  const halfWidth = 1.5 + height / 60;
  return drawSeries(8, (ratio) => {
    const baseX = x + (ratio - 0.5) * height * 0.25;
    const tipX =
      baseX + (ratio - 0.5 + leanRatio + random.getJitter(0.15)) * height * 0.7;
    const bladeHeight = height * random.getNumberInRange(0.55, 1);
    const controlY = y - bladeHeight * 0.7;
    return fillPath(
      `M${baseX - halfWidth},${y}Q${baseX - halfWidth},${controlY} ${tipX},${y - bladeHeight}Q${baseX + halfWidth},${controlY} ${baseX + halfWidth},${y}Z`,
      color
    );
  });
}
