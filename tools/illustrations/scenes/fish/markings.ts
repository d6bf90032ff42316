import {
  createCurvePath,
  createOutlinePath,
  interpolateNumber,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { blurDrawing } from '../effects';
import { createSeries, drawCircle, drawSeries } from '../svg';
import type { Marking, Range } from './types';

export const SPOT_COLOR = '#20231C';
export const SPOTTED_FINS = {
  dorsalSpotColor: SPOT_COLOR,
  tailSpotColor: SPOT_COLOR,
};

interface Area {
  color: string;
  x: Range;
  level: Range;
}

/** `count` is an upper bound: a spot that would touch an earlier one is dropped. */
export function createSpots(
  options: Area & { count: number; radius: number; haloColor?: string }
): Marking {
  const { color, x, level, count, radius, haloColor } = options;
  const minDistance = radius * 2.6 + (haloColor ? 5 : 1);
  return (getBodyPoint, random) => {
    const centers: Point[] = [];
    return drawSeries(count, () => {
      const center = getBodyPoint(
        random.getNumberInRange(...x),
        random.getNumberInRange(...level)
      );
      if (
        centers.some(
          (other) =>
            Math.hypot(other[0] - center[0], other[1] - center[1]) < minDistance
        )
      )
        return '';
      centers.push(center);
      const size = radius * random.getNumberInRange(0.6, 1.2);
      const outline = createSeries(6, (_, index) =>
        offsetPoint(
          center,
          index * 60,
          size * random.getNumberInRange(0.8, 1.2)
        )
      );
      const halo = haloColor
        ? drawCircle(center, size + 3, haloColor, 0.6)
        : '';
      return halo + fillPath(createOutlinePath(outline), color, 0.92);
    });
  };
}

/** A lens-shaped area of color that follows the body outline. */
export function createPatch(options: Area & { blurRadius: number }): Marking {
  const { color, x, level, blurRadius } = options;
  return (getBodyPoint) => {
    const outline = createSeries(18, (_, index) => {
      const [xRatio, levelRatio] = offsetPoint([0.5, 0.5], index * 20, 0.5);
      return getBodyPoint(
        interpolateNumber(...x, xRatio),
        interpolateNumber(...level, levelRatio)
      );
    });
    return blurDrawing(
      fillPath(createOutlinePath(outline), color, 0.9),
      blurRadius
    );
  };
}

export function createBars(
  options: Area & { count: number; width: number }
): Marking {
  const { color, x, level, count, width } = options;
  return (getBodyPoint, random) => {
    const bars = drawSeries(count, (xRatio) => {
      const levelOffset = random.getJitter(0.08);
      const points = createSeries(5, (ratio) =>
        getBodyPoint(
          interpolateNumber(...x, xRatio) +
            random.getJitter(3 * (level[1] - level[0])),
          interpolateNumber(...level, ratio) + levelOffset
        )
      );
      return strokePath(
        createCurvePath(points),
        color,
        width * random.getNumberInRange(0.75, 1.15),
        0.5
      );
    });
    return blurDrawing(bars, 2);
  };
}

/** The short winding lines on the back of a char. */
export function createVermiculation({ color, x, level }: Area): Marking {
  return (getBodyPoint, random) =>
    drawSeries(4, (rowRatio) =>
      drawSeries(27, (columnRatio) => {
        const center = getBodyPoint(
          interpolateNumber(...x, columnRatio) + random.getJitter(5),
          interpolateNumber(...level, rowRatio)
        );
        const angle = random.getJitter(70);
        const bend = offsetPoint(center, angle + 180, 4);
        const points = [
          offsetPoint(center, angle + random.getJitter(80), 5),
          center,
          bend,
          offsetPoint(bend, angle + 180 + random.getJitter(90), 4),
        ];
        return strokePath(createCurvePath(points), color, 2.6, 0.7);
      })
    );
}
