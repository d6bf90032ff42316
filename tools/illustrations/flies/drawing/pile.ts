import { lightenColor, mixColors } from '../../shared/color';
import { offsetPoint } from '../../shared/geometry';
import { getAngle } from './curve';
import { drawPolyline, drawSeries, pickColor, varyColor } from './shapes';
import { drawTubeShading, type Texture } from './tube';

interface PileOptions {
  /** Fibers per 100 square units. */
  density: number;
  length: number;
  width: number;
  /** Largest deviation from the radial direction, in degrees. */
  scatter: number;
}

/** The highlight is above the axis; both edges darken, outlining pale bodies. */
function shadeFiber(color: string, lateral: number): string {
  const shade =
    lateral < -0.4 ? (-0.4 - lateral) * 0.55 : (lateral + 0.4) * 0.46;
  return mixColors(lightenColor(color, 0.06), '#1F1408', shade ** 1.35);
}

/** A surface of short fibers that stand out from the tube. */
export function createPileTexture({
  density,
  length,
  width,
  scatter,
}: PileOptions): Texture {
  return (tube, colors, random) => {
    const fiberCount = (tube.length * tube.maxRadius * 2 * density) / 100;
    const fibers = drawSeries(fiberCount, () => {
      const ratio = random.getNumberInRange(0, 1);
      const lateral = Math.sin(random.getJitter(1.4));
      const root = tube.getPoint(ratio, lateral * 0.94);
      const axisPoint = tube.getPoint(
        0.5 + (ratio - 0.5) * Math.max(0, 1 - tube.maxRadius / tube.length),
        0
      );
      const angle = getAngle(axisPoint, root) + random.getJitter(scatter);
      const halfLength = (length / 2) * random.getNumberInRange(0.4, 1);
      const middle = offsetPoint(root, angle, halfLength);
      const tip = offsetPoint(
        middle,
        angle + random.getJitter(scatter / 2),
        halfLength
      );
      const color = varyColor(pickColor(colors, random), 0.2, random);
      return drawPolyline(
        [root, middle, tip],
        shadeFiber(color, lateral),
        width,
        0.8
      );
    });
    return drawTubeShading(tube, 0) + fibers;
  };
}
