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
  createEllipsePath,
  createSeries,
  drawCircle,
  drawRectangle,
  drawSeries,
  positionDrawing,
} from '../svg';

const RIVER =
  'M-20,168C40,196 80,170 130,154C180,138 230,120 290,144S400,160 428,112S520,40 560,58S600,62 620,48V72C590,92 570,84 546,76C500,62 474,98 452,136C420,196 350,200 290,178S200,152 164,188S50,226 -20,198Z';
const PIN =
  'M0,0C-12,-24 -36,-42 -36,-68A36,36 0 0 1 36,-68C36,-42 12,-24 0,0Z';

function drawContours([x, y]: Point, radius: number): string {
  const random = createRandom(`${x},${y}`);
  const radiusRatios = createSeries(10, () =>
    random.getNumberInRange(0.78, 1.1)
  );
  return drawSeries(6, (ratio) => {
    const contour = createOutlinePath(
      radiusRatios.map((radiusRatio, index) => {
        const [offsetX, offsetY] = offsetPoint(
          [0, 0],
          index * 36,
          radius * radiusRatio * (1 - ratio * 0.84)
        );
        return [x + offsetX * 1.35, y + offsetY];
      })
    );
    return (
      fillPath(contour, PALETTE.sage, 0.15) +
      strokePath(contour, PALETTE.moss, 1.8, 0.38)
    );
  });
}

/** Draws a topographic map of 600 by 240 units. */
export function drawTopographicMap(): string {
  return [
    drawRectangle([0, 0, 600, 240], 0, '#EAEFDC'),
    drawContours([104, 48], 112),
    drawContours([552, 214], 100),
    drawContours([372, -8], 78),
    drawContours([250, 270], 74),
    strokePath(
      'M262,-10C246,30 272,56 250,90S232,126 226,148',
      PALETTE.river,
      5
    ),
    strokePath(RIVER, PALETTE.shallows, 6),
    fillPath(RIVER, PALETTE.river),
  ].join('');
}

export function drawPin(tip: Point, scale: number): string {
  const layers = [
    fillPath(createEllipsePath([0, 1], 20, 6), PALETTE.night, 0.25),
    strokePath(PIN, PALETTE.white, 7),
    fillGradient(PIN, [0, PALETTE.orange], [1, PALETTE.rust]),
    drawCircle([0, -68], 14, PALETTE.white),
  ];
  return positionDrawing(layers.join(''), tip, scale);
}
