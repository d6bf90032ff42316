import {
  interpolateBasis,
  interpolateRgbBasis,
  quantize,
} from 'd3-interpolate';
import { scaleLinear } from 'd3-scale';

import { interpolateNumber, type Point } from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import type { Random } from '../../shared/random';
import { blurDrawing } from '../effects';
import { PALETTE } from '../palette';
import {
  createArcPath,
  createPolylinePath,
  createSeries,
  drawSeries,
} from '../svg';
import type { Anatomy, GetBodyPoint, Range } from './types';

const SAMPLE_COUNT = 120;
const COLOR_BAND_COUNT = 56;

export function getBodyRange({ profile }: Anatomy): Range {
  return [Math.min(...profile.x), Math.max(...profile.x)];
}

export function createBodyMapping({ profile }: Anatomy): GetBodyPoint {
  const sampleSpline = (values: number[]): number[] =>
    quantize(interpolateBasis(values), SAMPLE_COUNT);
  const getBackY = scaleLinear(
    sampleSpline(profile.x),
    sampleSpline(profile.back)
  ).clamp(true);
  const getBellyY = getBackY.copy().range(sampleSpline(profile.belly));
  return (x, level) => [
    x,
    interpolateNumber(getBackY(x), getBellyY(x), (level + 1) / 2),
  ];
}

/** Returns the closed path of the flank area within `xRange` and `levelRange`. */
export function createBandPath(
  getBodyPoint: GetBodyPoint,
  xRange: Range,
  levelRange: Range
): string {
  // Cosine spacing concentrates the samples at the rounded ends.
  const sampleEdge = (level: number): Point[] =>
    createSeries(SAMPLE_COUNT / 2, (ratio) =>
      getBodyPoint(
        interpolateNumber(...xRange, (1 - Math.cos(ratio * Math.PI)) / 2),
        level
      )
    );
  return `${createPolylinePath([...sampleEdge(levelRange[0]), ...sampleEdge(levelRange[1]).reverse()])}Z`;
}

/** Paints bands that follow the outline, which a linear gradient cannot do. */
export function drawSkin(
  getBodyPoint: GetBodyPoint,
  xRange: Range,
  colors: string[]
): string {
  const getColor = interpolateRgbBasis(colors);
  return drawSeries(COLOR_BAND_COUNT, (ratio) =>
    fillPath(
      createBandPath(getBodyPoint, xRange, [ratio * 2 - 1.04, 1.1]),
      getColor(ratio)
    )
  );
}

export function drawScales(
  anatomy: Anatomy,
  getBodyPoint: GetBodyPoint,
  random: Random
): string {
  const { scaleSize, gillX, profile } = anatomy;
  const [rearX] = getBodyRange(anatomy);
  const rowCount = Math.round((Math.max(...profile.belly) * 3) / scaleSize);
  const halfHeight = 1.6 / rowCount;
  return drawSeries(rowCount, (rowRatio, rowIndex) =>
    drawSeries(
      Math.floor((gillX - rearX) / scaleSize) - 1,
      (_, columnIndex) => {
        const level = rowRatio * 2 - 1;
        const x = gillX - (columnIndex + (rowIndex % 2) / 2) * scaleSize;
        const start = getBodyPoint(x, level - halfHeight);
        const control = getBodyPoint(x - scaleSize * 0.9, level);
        const end = getBodyPoint(x, level + halfHeight);
        const path = createArcPath(start, control, end);
        return (
          fillPath(path, PALETTE.white, random.getNumberInRange(0, 0.2)) +
          strokePath(path, PALETTE.ink, 0.8, scaleSize / 85)
        );
      }
    )
  );
}

export function drawLighting(
  anatomy: Anatomy,
  getBodyPoint: GetBodyPoint
): string {
  const [rearX, snoutX] = getBodyRange(anatomy);
  const lateralLine = createSeries(24, (ratio) =>
    getBodyPoint(
      interpolateNumber(rearX + 20, anatomy.gillX, ratio),
      -0.24 * ratio ** 2
    )
  );
  const highlight = createBandPath(
    getBodyPoint,
    [rearX + 70, snoutX - 30],
    [-0.62, -0.42]
  );
  const shade = createBandPath(getBodyPoint, [rearX, snoutX], [0.84, 1.2]);
  return (
    blurDrawing(
      fillPath(highlight, PALETTE.white, 0.22) +
        fillPath(shade, PALETTE.ink, 0.2),
      6
    ) + strokePath(createPolylinePath(lateralLine), PALETTE.ink, 1.3, 0.22)
  );
}
