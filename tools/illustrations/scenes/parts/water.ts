import { darkenColor, lightenColor } from '../../shared/color';
import {
  createOutlinePath,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { fillGradient } from '../effects';
import { PALETTE } from '../palette';
import {
  type Bounds,
  createEllipsePath,
  createSeries,
  drawCircle,
  drawSeries,
  positionDrawing,
} from '../svg';

export function drawRiseRings(
  center: Point,
  radius: number,
  color: string,
  lineWidth: number
): string {
  return drawSeries(3, (ratio) => {
    const ringRadius = radius * (0.3 + ratio * 0.7);
    return strokePath(
      createEllipsePath(center, ringRadius, ringRadius * 0.2),
      color,
      lineWidth * (1 - ratio * 0.4),
      1 - ratio * 0.5
    );
  });
}

export function drawRipples(
  bounds: Bounds,
  count: number,
  color: string,
  maxLength: number
): string {
  const [x, y, width, height] = bounds;
  const random = createRandom(bounds.join());
  return drawSeries(count, (ratio) => {
    const center: Point = [
      x + random.getNumberInRange(0, width),
      y + ratio * height,
    ];
    const radius =
      maxLength * random.getNumberInRange(0.2, 0.5) * (0.5 + ratio / 2);
    return fillPath(
      createEllipsePath(center, radius, 1.2 + ratio * 1.4),
      color,
      random.getNumberInRange(0.3, 0.75)
    );
  });
}

export function drawStone(
  [x, y]: Point,
  radius: number,
  color: string
): string {
  const random = createRandom(`${x},${y}`);
  const outline = createSeries(7, (_, index): Point => {
    const [offsetX, offsetY] = offsetPoint(
      [0, 0],
      index * 51 + random.getJitter(12),
      radius * random.getNumberInRange(0.88, 1.1)
    );
    return [x + offsetX, y + offsetY * 0.66];
  });
  return fillGradient(
    createOutlinePath(outline),
    [0, lightenColor(color, 0.2)],
    [0.5, color],
    [1, darkenColor(color, 0.2)]
  );
}

export function drawBubble([x, y]: Point, radius: number): string {
  return [
    drawCircle([x, y], radius, PALETTE.white, 0.22),
    strokePath(
      createEllipsePath([x, y], radius),
      PALETTE.white,
      1 + radius / 8,
      0.75
    ),
    drawCircle([x - radius / 3, y - radius / 3], radius / 4, PALETTE.white),
  ].join('');
}

export function drawBubbles(bounds: Bounds, count: number): string {
  const [x, y, width, height] = bounds;
  const random = createRandom(bounds.join());
  return drawSeries(count, () =>
    drawBubble(
      [
        x + random.getNumberInRange(0, width),
        y + random.getNumberInRange(0, height),
      ],
      random.getNumberInRange(2, 7)
    )
  );
}

/** Draws droplets that fan upward from the origin, up to `radius` away. */
export function drawSpray(radius: number, count: number): string {
  const random = createRandom(`spray ${radius}`);
  return drawSeries(count, (ratio, index) => {
    const angle = -162 + ratio * 144;
    const droplet = fillPath(
      'M-16,0Q-4,-7 2,-7A7,7 0 0 1 2,7Q-4,7 -16,0Z',
      index % 3 === 0 ? PALETTE.blue : PALETTE.river
    );
    return positionDrawing(
      droplet,
      offsetPoint([0, 0], angle, radius * random.getNumberInRange(0.68, 1)),
      random.getNumberInRange(0.5, 1.2),
      angle
    );
  });
}

/** Draws a crown of water that is 300 units wide, with its base on the origin. */
export function drawSplash(height: number): string {
  const random = createRandom(`splash ${height}`);
  const jets = drawSeries(10, (ratio) => {
    const side = ratio * 2 - 1;
    const baseX = side * 62;
    const tipX = side * 150;
    const tipY =
      -height * (1 - side ** 2 * 0.5) * random.getNumberInRange(0.75, 1.05);
    const path = `M${baseX - 26},4Q${baseX + side * 14 - 12},${tipY * 0.6} ${tipX},${tipY}Q${baseX + side * 14 + 12},${tipY * 0.6} ${baseX + 26},4Z`;
    return fillGradient(
      path,
      [0, PALETTE.river],
      [0.55, PALETTE.shallows],
      [1, PALETTE.white]
    );
  });
  const foam = drawSeries(26, (ratio) =>
    drawCircle(
      [ratio * 190 - 95, 4 + random.getJitter(5)],
      random.getNumberInRange(5, 12),
      PALETTE.white
    )
  );
  return jets + foam;
}
