import { darkenColor, mixColors } from '../../shared/color';
import {
  createCurvePath,
  createOutlinePath,
  interpolatePoint,
  type Point,
} from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { blurDrawing } from '../effects';
import { PALETTE } from '../palette';
import { drawCircle } from '../svg';
import { getBodyRange } from './body';
import type { GetBodyPoint, Species } from './types';

function drawGillCover(
  gillX: number,
  getBodyPoint: GetBodyPoint,
  lineColor: string
): string {
  const createContour = (offsets: number[], levels: number[]): string =>
    createCurvePath(
      offsets.map((offset, index) =>
        getBodyPoint(gillX + offset, levels[index])
      )
    );
  const cover = createContour(
    [24, 6, 0, 12, 46],
    [-0.66, -0.32, 0.1, 0.58, 0.98]
  );
  const cheek = createContour([42, 30, 35, 60], [-0.42, 0.04, 0.46, 0.78]);
  const rim = createContour([10, 4, 16, 40], [-0.32, 0.1, 0.57, 0.86]);
  return [
    blurDrawing(
      strokePath(cover, lineColor, 7, 0.3) +
        strokePath(cheek, PALETTE.white, 16, 0.2),
      4
    ),
    strokePath(rim, PALETTE.white, 3, 0.3),
    strokePath(cover, lineColor, 2, 0.65),
    strokePath(cheek, lineColor, 1.4, 0.35),
  ].join('');
}

function drawJaw(
  { anatomy, bodyColors }: Species,
  getBodyPoint: GetBodyPoint,
  lineColor: string
): string {
  const [, snoutX] = getBodyRange(anatomy);
  const tip = getBodyPoint(snoutX - 1, 0.3);
  const [cornerX, cornerY] = getBodyPoint(snoutX - anatomy.jawLength, 0.36);
  const [middleX, middleY] = interpolatePoint(tip, [cornerX, cornerY], 0.5);
  const thickness = anatomy.jawLength / 7;
  const gape: Point[] = [tip, [middleX, middleY - 1], [cornerX + 5, cornerY]];
  const maxilla = createOutlinePath([
    ...gape,
    [cornerX + 2, cornerY - thickness],
    [middleX, middleY - thickness],
    [tip[0] - 2, tip[1] - 4],
  ]);
  return [
    fillPath(maxilla, mixColors(bodyColors[2], PALETTE.cream, 0.2), 0.8),
    strokePath(maxilla, lineColor, 1.1, 0.45),
    strokePath(createCurvePath(gape), lineColor, 2.2, 0.85),
  ].join('');
}

function drawEye([x, y]: Point, radius: number, irisColor: string): string {
  return [
    drawCircle([x, y], radius + 3.5, PALETTE.ink, 0.16),
    drawCircle([x, y], radius + 1, PALETTE.ink, 0.8),
    drawCircle([x, y], radius - 0.5, irisColor),
    drawCircle([x + 0.8, y], radius * 0.64, '#0A1218'),
    drawCircle([x + 3, y - 3], 2.1, PALETTE.white, 0.95),
  ].join('');
}

export function drawHead(species: Species, getBodyPoint: GetBodyPoint): string {
  const { anatomy, bodyColors, irisColor = '#DDBE6E' } = species;
  const lineColor = darkenColor(bodyColors[0], 0.35);
  return [
    drawGillCover(anatomy.gillX, getBodyPoint, lineColor),
    drawJaw(species, getBodyPoint, lineColor),
    drawEye(getBodyPoint(anatomy.eye.x, -0.36), anatomy.eye.radius, irisColor),
  ].join('');
}
