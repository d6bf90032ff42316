import { drawPineRow } from '../../illustrations/scenes/parts/plants';
import { drawCircle, positionDrawing } from '../../illustrations/scenes/svg';
import { darkenColor } from '../../illustrations/shared/color';
import type { Point } from '../../illustrations/shared/geometry';
import { fillPath, strokePath } from '../../illustrations/shared/paths';
import type { Landscape } from './settings';

const TREES = [
  { x: 168, scale: 0.9 },
  { x: 226, scale: 0.62 },
  { x: 508, scale: 0.7 },
  { x: 570, scale: 1 },
  { x: 56, scale: 0.76 },
  { x: 668, scale: 0.66 },
];
const FOLIAGE_CENTERS: Point[] = [
  [-22, -54],
  [22, -56],
  [-13, -80],
  [14, -82],
  [0, -60],
];

/** A tree without `foliageColor` is bare. */
function drawTree(foliageColor?: string): string {
  const branches = strokePath(
    'M0,0V-88M0,-26L-24,-62M0,-38L24,-72M0,-58L-14,-82',
    '#7A6552',
    4
  );
  if (!foliageColor) return branches;
  const foliage = FOLIAGE_CENTERS.map((center, index) =>
    drawCircle(center, 23, darkenColor(foliageColor, index < 2 ? 0.08 : 0))
  );
  return branches + foliage.join('');
}

export function drawShore(landscape: Landscape): string {
  const { hillColor, pineColor, foliageColors, shoreColor } = landscape;
  return [
    fillPath(
      'M0,170Q80,124 170,172T350,218Q470,214 560,172T720,156V280H0Z',
      hillColor
    ),
    drawPineRow([0, 274], [150, 274], 7, 150, pineColor),
    drawPineRow([720, 274], [600, 274], 6, 132, pineColor),
    ...TREES.map(({ x, scale }, index) =>
      positionDrawing(drawTree(foliageColors[index % 3]), [x, 272], scale)
    ),
    fillPath('M0,262Q180,262 360,272Q540,262 720,262V282H0Z', shoreColor),
  ].join('');
}
