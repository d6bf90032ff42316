import { darkenColor } from '../../shared/color';
import { offsetPoint } from '../../shared/geometry';
import type { Random } from '../../shared/random';
import { getCurvePoint } from '../drawing/curve';
import type { Material } from '../drawing/fiber';
import {
  drawPolygon,
  drawPolyline,
  drawSeries,
  varyColor,
} from '../drawing/shapes';
import { createTube, getBandOutline, type Tube } from '../drawing/tube';
import type { Part } from '../types';
import { createTuft } from './tufts';

/** Bezier control values for the half width, as ratios of the width. */
const FEATHER_PROFILES = {
  rounded: [0.06, 0.35, 0.75, 0.36],
  pointed: [0.2, 0.7, 0.65, 0.02],
  biot: [0.5, 0.55, 0.3, 0.01],
};

interface FeatherOptions {
  shape: keyof typeof FEATHER_PROFILES;
  color: string;
  position: number;
  angle: number;
  length: number;
  width: number;
  /** Angle between the root's direction and the chord, in degrees. */
  curl?: number;
  offset?: number;
  barColor?: string;
  stripeColor?: string;
}

function drawBarring(vane: Tube, color: string, random: Random): string {
  return drawSeries(vane.length / 21, (ratio) =>
    drawSeries(vane.maxRadius, (step) => {
      const lateral = step * 1.9 - 0.95;
      const start =
        0.1 +
        ratio * 0.82 +
        (Math.abs(lateral) * 12 + random.getJitter(3)) / vane.length;
      const points = [
        start,
        start + random.getNumberInRange(1, 9) / vane.length,
      ].map((value) => vane.getPoint(value, lateral));
      return drawPolyline(points, color, 2.4, 0.8);
    })
  );
}

/** A whole feather or a slip of one: a hackle tip, quill wing or biot. */
export function createFeather(options: FeatherOptions): Part {
  const {
    color,
    angle,
    length,
    width,
    curl = 0,
    barColor,
    stripeColor,
  } = options;
  return ({ hook, random }) => {
    const root = getCurvePoint(hook.shank, options.position, options.offset);
    const stem = [
      root,
      offsetPoint(root, angle - curl, length / 2),
      offsetPoint(root, angle, length),
    ];
    const vane = createTube(
      stem,
      FEATHER_PROFILES[options.shape].map((ratio) => ratio * width)
    );
    const outline = getBandOutline(vane);
    const barbs = drawSeries(length / 4, (ratio) => {
      const tipRatio = Math.min(1, ratio + (width * 0.7) / length);
      const points = [
        vane.getPoint(tipRatio, -1),
        vane.getPoint(ratio, 0),
        vane.getPoint(tipRatio, 1),
      ];
      return drawPolyline(points, varyColor(color, 0.26, random), 1.5, 0.75);
    });
    const front = [
      drawPolyline(outline, darkenColor(color, 0.5), 3, 0.7),
      drawPolygon(outline, color),
      barbs,
      barColor ? drawBarring(vane, barColor, random) : '',
      stripeColor
        ? drawPolygon(getBandOutline(vane, -0.3, 0.3), stripeColor, 0.85)
        : '',
      drawPolygon(getBandOutline(vane, 0, 1), '#000000', 0.08),
      drawPolygon(
        getBandOutline(vane, -0.04, 0.04),
        darkenColor(color, 0.45),
        0.6
      ),
    ].join('');
    return { front };
  };
}

/** Two feathers whose angles differ by `separation` degrees. */
export function createFeatherPair(
  options: FeatherOptions & { separation: number }
): Part[] {
  const { color, angle, separation } = options;
  return [
    createFeather({
      ...options,
      color: darkenColor(color, 0.14),
      angle: angle + separation / 2,
    }),
    createFeather({ ...options, angle: angle - separation / 2 }),
  ];
}

export function createBiotTails(color: string, angle = 182): Part[] {
  return createFeatherPair({
    shape: 'biot',
    color,
    position: 0.05,
    angle,
    separation: 32,
    length: 185,
    width: 24,
  });
}

export function createPost(material: Material, position: number): Part {
  return createTuft({
    material,
    position,
    angle: -90,
    spread: 12,
    length: 240,
    count: 100,
    rootWidth: 12,
  });
}
