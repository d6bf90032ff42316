import {
  getDistance,
  interpolateNumber,
  type Point,
} from '../../shared/geometry';
import { getAngle, getCurveAngle, getCurvePoint } from '../drawing/curve';
import { drawFiber, type Material } from '../drawing/fiber';
import { drawSeries } from '../drawing/shapes';
import type { Span } from '../drawing/tube';
import type { Part } from '../types';

/** Foreshortening of the parachute's disc, which is seen from slightly above. */
const PARACHUTE_TILT = 0.24;

interface HackleOptions {
  material: Material;
  span: Span;
  /** Fiber length at the start of `span` and at its end. */
  lengths: [start: number, end: number];
  turnCount: number;
  fibersPerTurn?: number;
  /** Rearward lean at the root, in degrees. */
  sweep?: number;
  /** Further rearward bend from root to tip, in degrees. */
  curl?: number;
}

/** A feather wound on the shank: a collar if `span` is short, else palmered. */
export function createHackle(options: HackleOptions): Part {
  const {
    material,
    span,
    lengths,
    turnCount,
    fibersPerTurn = 36,
    sweep = 0,
    curl = 4,
  } = options;
  return ({ hook, random }) => {
    const pitch = (span[1] - span[0]) / turnCount;
    const drawTurn = (ratio: number, fiberCount: number): string =>
      drawSeries(fiberCount, (step, index) => {
        const side = index % 2 === 0 ? 1 : -1;
        const projection = Math.cos(random.getNumberInRange(0, 0.95));
        const position =
          interpolateNumber(...span, ratio) + (0.5 - step) * pitch * 0.55;
        const flare = (0.5 - ratio) * 20 + (step - 0.5) * 18;
        const lean = 90 + sweep + flare + random.getJitter(5);
        const fiber = {
          root: getCurvePoint(
            hook.shank,
            position,
            side * random.getNumberInRange(-4, 16)
          ),
          angle: getCurveAngle(hook.shank, position) + side * lean + 3,
          length: interpolateNumber(...lengths, ratio) * projection,
          curl: side * curl,
        };
        return drawFiber(fiber, material, random);
      });
    return {
      back: drawSeries(turnCount, (ratio) =>
        drawTurn(ratio, fibersPerTurn * 0.7)
      ),
      front: drawSeries(turnCount, (ratio) =>
        drawTurn(ratio, fibersPerTurn * 0.3)
      ),
    };
  };
}

/** A sparse game bird feather whose fibers cup the body on every side. */
export function createSoftHackle(
  material: Material,
  position: number,
  length: number,
  fibersPerSide = 14
): Part {
  return ({ hook, random }) => {
    const drawHalf = (): string =>
      drawSeries(fibersPerSide, (ratio) => {
        const lateral = Math.cos(ratio * Math.PI + random.getJitter(0.1));
        const fiber = {
          root: getCurvePoint(hook.shank, position, lateral * 16),
          angle: 180 - lateral * random.getNumberInRange(52, 84),
          length:
            length *
            (0.62 + Math.abs(lateral) * random.getNumberInRange(0.2, 0.38)),
          curl: lateral * 42,
        };
        return drawFiber(fiber, material, random);
      });
    return { back: drawHalf(), front: drawHalf() };
  };
}

/** A hackle wound horizontally around a post at `position`. */
export function createParachute(
  material: Material,
  position: number,
  length: number,
  fibersPerSide = 46
): Part {
  return ({ hook, random }) => {
    const drawHalf = (side: number): string =>
      drawSeries(fibersPerSide, (ratio) => {
        const azimuth = ratio * Math.PI;
        const root = getCurvePoint(
          hook.shank,
          position,
          -random.getNumberInRange(34, 58)
        );
        const tip: Point = [
          root[0] +
            Math.cos(azimuth) * length * random.getNumberInRange(0.85, 1),
          root[1] +
            side * Math.sin(azimuth) * length * PARACHUTE_TILT +
            random.getJitter(9),
        ];
        const fiber = {
          root,
          angle: getAngle(root, tip),
          length: getDistance(root, tip),
          curl: random.getJitter(6),
        };
        return drawFiber(fiber, material, random);
      });
    return { back: drawHalf(-1), front: drawHalf(0.8) };
  };
}
