import { offsetPoint, type Point } from '../../shared/geometry';
import type { Random } from '../../shared/random';
import { createRatios, getCurvePoint } from '../drawing/curve';
import type { Material } from '../drawing/fiber';
import {
  drawPolygon,
  drawPolyline,
  drawSeries,
  pickColor,
  varyColor,
} from '../drawing/shapes';
import { createTube, getBandOutline, type Span } from '../drawing/tube';
import type { Part } from '../types';

interface LoopOptions {
  material: Material;
  span: Span;
  /** A negative value hangs below the shank. */
  height: number;
  count: number;
}

function drawStrand(
  curve: Point[],
  material: Material,
  random: Random
): string {
  const points = createRatios(32).map((ratio) => getCurvePoint(curve, ratio));
  return (
    drawPolyline(points, '#241C14', material.width + 1.4, 0.16) +
    drawPolyline(
      points,
      pickColor(material.colors, random),
      material.width,
      0.85
    )
  );
}

/** Fibers tied down at both ends of `span`. */
export function createLoop({
  material,
  span,
  height,
  count,
}: LoopOptions): Part {
  return ({ hook, random }) => ({
    front: drawSeries(count, () => {
      const offset = -height * random.getNumberInRange(0.65, 1.33);
      const curve = [
        getCurvePoint(hook.shank, span[0]),
        getCurvePoint(
          hook.shank,
          span[0] - random.getNumberInRange(-0.04, 0.14),
          offset
        ),
        getCurvePoint(hook.shank, span[1] + random.getJitter(0.07), offset),
        getCurvePoint(hook.shank, span[1]),
      ];
      return drawStrand(curve, material, random);
    }),
  });
}

/** A low, rearward loop with both ends tied in at `position`. */
export function createLoopWing(
  material: Material,
  position: number,
  length: number
): Part {
  return ({ hook, random }) => {
    const root = getCurvePoint(hook.shank, position, -18);
    const front = drawSeries(60, () => {
      const controlPoints = [170, 218].map((angle) =>
        offsetPoint(
          root,
          angle + random.getJitter(6),
          length * random.getNumberInRange(1.3, 1.55)
        )
      );
      return drawStrand([root, ...controlPoints, root], material, random);
    });
    return { front };
  };
}

/** A translucent shroud of yarn around the parts that precede it. */
export function createVeil(
  material: Material,
  span: Span,
  radii: number[]
): Part {
  return ({ hook, random }) => {
    const tube = createTube(hook.shank, radii, span);
    const drawSide = (opacity: number): string =>
      drawPolygon(getBandOutline(tube), material.colors[0], opacity) +
      drawSeries(70, (step) => {
        const lateral = Math.cos(step * Math.PI) * 1.04;
        const drift = random.getJitter(0.4);
        const lengthRatio = random.getNumberInRange(0.7, 1);
        const points = createRatios(48).map((ratio) =>
          tube.getPoint(
            1 - ratio ** 2 * lengthRatio,
            lateral + drift * ratio ** 4
          )
        );
        return drawPolyline(
          points,
          varyColor(pickColor(material.colors, random), 0.2, random),
          1.2,
          opacity + 0.3
        );
      });
    return { back: drawSide(0.45), front: drawSide(0.16) };
  };
}
