import { offsetPoint, type Point } from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { createRange, getBounds, parsePoints } from './outline';
import { fillShape } from './paint';

/** Returns an irregular rounded outline of about `radius` around `center`. */
export function createBlob(center: Point, radius: number): Point[] {
  const random = createRandom(center.join());
  return createRange(7, 0, 308).map((angle) =>
    offsetPoint(
      center,
      angle + random.getJitter(16),
      radius * random.getNumberInRange(0.72, 1.2)
    )
  );
}

/** Scatters `count` blotches in the rectangle between the two `corners`. */
export function drawMottling(
  corners: string,
  color: string,
  count: number,
  maxRadius: number
): string {
  const { left, top, width, height } = getBounds(parsePoints(corners));
  const random = createRandom(corners + color);
  return Array.from({ length: count }, () => {
    const center: Point = [
      left + random.getNumberInRange(0, width),
      top + random.getNumberInRange(0, height),
    ];
    return fillShape(
      createBlob(center, maxRadius * random.getNumberInRange(0.3, 1)),
      color,
      random.getNumberInRange(0.12, 0.5)
    );
  }).join('');
}

/** Draws a fan of filaments, such as a gill tuft, centered on `angleDegrees`. */
export function drawTuft(
  root: Point,
  angleDegrees: number,
  length: number,
  color: string
): string {
  const random = createRandom(root.join());
  const pathData = createRange(15, -42, 42)
    .map(
      (spread) =>
        `M${root}Q${offsetPoint(root, angleDegrees + spread * 0.4, length * 0.5)} ${offsetPoint(root, angleDegrees + spread, length * random.getNumberInRange(0.7, 1))}`
    )
    .join('');
  return (
    strokePath(pathData, '#4A4030', 3.2, 0.5) + strokePath(pathData, color, 1.7)
  );
}
