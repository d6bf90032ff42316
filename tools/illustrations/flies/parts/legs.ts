import { darkenColor } from '../../shared/color';
import { offsetPoint } from '../../shared/geometry';
import { getCurvePoint } from '../drawing/curve';
import { drawPolygon, drawPolyline, drawSeries } from '../drawing/shapes';
import { createTube, drawTubeShading, getBandOutline } from '../drawing/tube';
import type { Part } from '../types';

const BAR_LENGTH = 12;

interface RubberLegOptions {
  color: string;
  position: number;
  /** One leg is drawn for each angle. */
  angles: number[];
  length: number;
  barColor?: string;
}

export function createRubberLegs({
  color,
  position,
  angles,
  length,
  barColor,
}: RubberLegOptions): Part {
  return ({ hook, random }) => {
    const root = getCurvePoint(hook.shank, position);
    const drawLeg = (angle: number): string => {
      // Each leg leaves the body steeply and bends toward the shank's axis.
      const bow =
        Math.sign(Math.sin((angle * Math.PI) / 90)) *
        random.getNumberInRange(14, 30);
      const tip = offsetPoint(
        root,
        angle,
        length * random.getNumberInRange(0.92, 1.05)
      );
      const leg = createTube(
        [root, offsetPoint(root, angle + bow, length / 2), tip],
        [7.5, 7]
      );
      const drawBar = (ratio: number, fill: string): string => {
        const start = 0.12 + ratio * 0.76;
        const end = start + BAR_LENGTH / length;
        return drawPolygon(
          [
            leg.getPoint(start, -1),
            leg.getPoint(end, -1),
            leg.getPoint(end, 1),
            leg.getPoint(start, 1),
          ],
          fill
        );
      };
      return [
        drawPolyline(getBandOutline(leg), darkenColor(color, 0.5), 2, 0.7),
        drawPolygon(getBandOutline(leg), color),
        barColor
          ? drawSeries(length / 32, (ratio) => drawBar(ratio, barColor))
          : '',
        drawTubeShading(leg, 0.3),
      ].join('');
    };
    return { front: angles.map(drawLeg).join('') };
  };
}
