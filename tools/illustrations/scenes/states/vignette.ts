import { createOutlinePath, type Point } from '../../shared/geometry';
import { fillPath } from '../../shared/paths';
import { addShadow, blurDrawing, clipDrawing, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { createEllipsePath, drawCircle, positionDrawing } from '../svg';

const OUTLINE = createOutlinePath([
  [36, 236],
  [96, 88],
  [280, 26],
  [480, 66],
  [564, 210],
  [510, 364],
  [320, 424],
  [116, 384],
]);

const TONES = {
  water: ['#DCECF2', '#B9D9E5'],
  sand: ['#F5EBD5', '#E9D8B4'],
  meadow: ['#E6EEDA', '#C9DCBA'],
  dusk: ['#B4DCF0', '#FFF0D2'],
} as const;

/** Draws the rounded background of a state picture, with `layers` clipped to it. */
export function drawVignette(
  tone: keyof typeof TONES,
  layers: string[] = []
): string {
  const [topColor, bottomColor] = TONES[tone];
  return (
    blurDrawing(fillPath(OUTLINE, bottomColor, 0.4), 6) +
    fillGradient(OUTLINE, [0, topColor], [0.65, bottomColor]) +
    clipDrawing(OUTLINE, layers)
  );
}

/** `symbol` is centered on the origin and fits within a radius of 40. */
export function drawBadge(
  center: Point,
  color: string,
  symbol: string
): string {
  return positionDrawing(
    addShadow(fillPath(createEllipsePath([0, 0], 62), PALETTE.white)) +
      drawCircle([0, 0], 55, color) +
      symbol,
    center
  );
}
