import { PALETTE } from '../../illustrations/scenes/palette';
import { drawRiseRings } from '../../illustrations/scenes/parts/water';
import {
  interpolatePoint,
  type Point,
} from '../../illustrations/shared/geometry';
import { getEasedRatio } from '../animation';
import { SURFACE_Y } from './river';
import { fadeDrawing, getOscillation } from './scene';
import { drawSprite, type SpriteName } from './sprites';

/** The progress at which a feeding trout reaches its food. */
export const TAKE_PROGRESS = 0.72;
const TROUT_WIDTH = 290;

interface Take {
  species?: SpriteName;
  /** The position of the trout's mouth before it moves. */
  restPosition: Point;
  getFoodPosition(progress: number): Point;
  drawFood(position: Point): string;
}

export function drawRestingTrout(
  species: SpriteName,
  [x, y]: Point,
  width: number,
  progress: number
): string {
  const position: Point = [
    x + 5 * getOscillation(progress, 1, x),
    y + 3 * getOscillation(progress, 2, y),
  ];
  return drawSprite(species, position, width, getOscillation(progress, 3, x));
}

function drawRings(x: number, progress: number): string {
  if (progress < TAKE_PROGRESS) return '';
  const ratio = (progress - TAKE_PROGRESS) / (1 - TAKE_PROGRESS);
  return fadeDrawing(
    drawRiseRings([x, SURFACE_Y], 30 + ratio * 110, PALETTE.white, 5),
    1 - ratio * 0.7
  );
}

/** Draws a trout that intercepts its food and then carries it down. */
export function drawTake(take: Take, progress: number): string {
  const { species = 'fish/brown-trout', restPosition } = take;
  const [takeX, takeY] = take.getFoodPosition(TAKE_PROGRESS);
  const approachRatio = getEasedRatio(progress, 0.36, TAKE_PROGRESS);
  const descentRatio = getEasedRatio(progress, TAKE_PROGRESS, 1);
  const [x, y] = interpolatePoint(restPosition, [takeX, takeY], approachRatio);
  const mouth: Point = [x - 14 * descentRatio, y + 44 * descentRatio];
  const pitchDegrees = Math.max(-32, (takeY - restPosition[1]) / 5);
  const angleDegrees =
    pitchDegrees *
      getEasedRatio(progress, 0.32, 0.58) *
      (1 - 0.8 * descentRatio) +
    getOscillation(progress, 4);
  return [
    take.drawFood(
      progress < TAKE_PROGRESS ? take.getFoodPosition(progress) : mouth
    ),
    drawSprite(species, mouth, TROUT_WIDTH, angleDegrees),
    takeY < SURFACE_Y + 40 ? drawRings(takeX, progress) : '',
  ].join('');
}

/** Hides `food` as the trout's mouth closes on it. */
export function hideAfterTake(food: string, progress: number): string {
  return fadeDrawing(
    food,
    1 - getEasedRatio(progress, TAKE_PROGRESS - 0.02, TAKE_PROGRESS + 0.03)
  );
}
