import { offsetPoint } from '../../shared/geometry';
import { getCurveAngle, getCurvePoint } from '../drawing/curve';
import { drawFiber, type Material } from '../drawing/fiber';
import { drawSeries } from '../drawing/shapes';
import { createHenFiber } from '../materials';
import type { Part } from '../types';

const GOLDEN_RATIO_CONJUGATE = 0.618034;
const MAX_EVENLY_SPACED_COUNT = 6;

interface TuftOptions {
  material: Material;
  position: number;
  angle: number;
  /** Largest deviation from `angle`, in degrees. */
  spread: number;
  length: number;
  count: number;
  curl?: number;
  /** Distance of the roots below the shank. */
  offset?: number;
  rootWidth?: number;
  /** Length of the shortest fiber as a ratio of `length`. */
  minLengthRatio?: number;
}

/** A bunch of fibers tied in at one point: a wing, post, beard or legs. */
export function createTuft(options: TuftOptions): Part {
  const {
    material,
    angle,
    spread,
    length,
    count,
    curl = 0,
    rootWidth = 14,
    minLengthRatio = 0.84,
  } = options;
  return ({ hook, random }) => {
    const origin = getCurvePoint(hook.shank, options.position, options.offset);
    const front = drawSeries(count, (ratio, index) => {
      // A low-discrepancy order interleaves the fibers of a dense tuft.
      const fanRatio =
        count > MAX_EVENLY_SPACED_COUNT
          ? (index * GOLDEN_RATIO_CONJUGATE) % 1
          : ratio;
      const lateral = fanRatio * 2 - 1;
      const fiber = {
        root: offsetPoint(origin, angle + 90, (lateral * rootWidth) / 2),
        angle: angle + spread * (lateral * 0.8 + random.getJitter(0.15)),
        length: length * random.getNumberInRange(minLengthRatio, 1),
        curl:
          curl +
          lateral * spread * 0.4 +
          random.getJitter(5 + (material.crimp ?? 0)),
      };
      return drawFiber(fiber, material, random);
    });
    return { front };
  };
}

/** A tuft that continues the shank rearward, unless `angle` is given. */
export function createTail(
  options: Pick<TuftOptions, 'material' | 'length' | 'count'> &
    Partial<TuftOptions>
): Part {
  return (context) => {
    const angle = getCurveAngle(context.hook.shank, 0.1) + 185;
    return createTuft({
      position: 0.04,
      angle,
      spread: 9,
      rootWidth: 10,
      ...options,
    })(context);
  };
}

export function createSplitTails(color: string): Part {
  return createTail({
    material: createHenFiber(color),
    length: 240,
    count: 4,
    spread: 13,
  });
}

/** Moves all of `part` to the far side of the hook. */
export function moveBehindHook(part: Part): Part {
  return (context) => {
    const { back = '', front = '' } = part(context);
    return { back: back + front };
  };
}
