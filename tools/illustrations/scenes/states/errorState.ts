import {
  createCurvePath,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { PALETTE } from '../palette';
import { drawDryFly } from '../parts/flyBox';
import { drawPineRow } from '../parts/plants';
import { drawCloud } from '../parts/sky';
import { createSeries, positionDrawing } from '../svg';
import { drawVignette } from './vignette';

const BRANCH =
  'M600,108C500,124 440,160 350,160S220,150 140,176C220,162 270,182 350,182S510,158 600,150Z';
const TWIGS =
  'M450,154Q410,110 360,96M470,156Q460,200 424,226M256,162Q226,126 190,116';
const LEAVES: [x: number, y: number, rotationDegrees: number][] = [
  [144, 175, 165],
  [180, 168, 115],
  [192, 117, 200],
  [220, 130, -90],
  [362, 97, 195],
  [392, 109, -90],
  [420, 126, -50],
  [426, 225, 125],
  [454, 196, 50],
  [500, 136, -75],
  [508, 156, 60],
];

function drawLeaf(color: string): string {
  return (
    fillPath('M0,0C14,-22 42,-18 60,0C42,18 14,22 0,0Z', color) +
    strokePath(
      'M0,0H48M16,0l10,-9M16,0l10,9M30,0l8,-7M30,0l8,7',
      PALETTE.meadow,
      1.3,
      0.6
    )
  );
}

export function drawError(): string {
  const random = createRandom('tangle');
  const coils = createSeries(30, (_, index) =>
    offsetPoint(
      [304 + random.getJitter(22), 186 + random.getJitter(12)],
      130 + index * 87,
      random.getNumberInRange(28, 58)
    )
  );
  const points: Point[] = [
    [50, 350],
    [150, 330],
    [226, 276],
    ...coils,
    [330, 262],
    [332, 300],
  ];
  const leader = createCurvePath(points);
  return drawVignette('water', [
    drawCloud([130, 256], 0.7),
    drawPineRow([540, 420], [380, 440], 7, 170, '#93BAC2'),
    drawPineRow([80, 440], [260, 446], 7, 120, '#93BAC2'),
    strokePath(TWIGS, PALETTE.bark, 7),
    fillPath(BRANCH, PALETTE.bark),
    strokePath('M570,124C500,136 440,166 360,166', PALETTE.wood, 4),
    ...LEAVES.map(([x, y, rotationDegrees], index) =>
      positionDrawing(
        drawLeaf(index % 2 === 0 ? PALETTE.moss : PALETTE.pine),
        [x, y],
        1,
        rotationDegrees
      )
    ),
    strokePath(leader, PALETTE.rust, 4.5),
    strokePath(leader, PALETTE.orange, 2.5),
    positionDrawing(drawDryFly(PALETTE.pine), [330, 340], 1.35, -88),
  ]);
}
