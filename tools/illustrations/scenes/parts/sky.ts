import type { Point } from '../../shared/geometry';
import { fillPath } from '../../shared/paths';
import { drawGlow } from '../effects';
import { PALETTE } from '../palette';
import { drawCircle, positionDrawing } from '../svg';

export function drawSun(center: Point, radius: number): string {
  return [
    drawGlow(center, [radius * 9, radius * 2.6], '#FBB36B', 0.7),
    drawGlow(center, [radius * 2.4, radius * 2.4], PALETTE.sun, 0.8),
    drawCircle(center, radius, '#FFEFC9'),
  ].join('');
}

export function drawStreakCloud(
  center: Point,
  scale: number,
  opacity: number
): string {
  const path =
    'M-130,0Q-80,-5 -52,-8Q-30,-19 6,-13Q30,-15 52,-7Q90,-5 130,0Q60,4 20,4Q70,9 96,13Q0,17 -60,11Q-40,7 -36,4Q-80,4 -130,0Z';
  return positionDrawing(fillPath(path, '#F9C497', opacity), center, scale);
}

export function drawCloud(center: Point, scale: number): string {
  return positionDrawing(
    fillPath(
      'M-44,14a15,15 0 0 1 4,-30a26,26 0 0 1 49,-6a19,19 0 0 1 27,12a12,12 0 0 1 4,24Z',
      PALETTE.white,
      0.9
    ),
    center,
    scale
  );
}

export function drawBirds(center: Point, scale: number, color: string): string {
  const bird = fillPath(
    'M-16,-5Q-6,-9 0,-1Q7,-11 18,-8Q7,-6 0,4Q-6,-5 -16,-5Z',
    color
  );
  return positionDrawing(
    bird +
      positionDrawing(bird, [42, -16], 0.7) +
      positionDrawing(bird, [66, 8], 0.55),
    center,
    scale
  );
}
