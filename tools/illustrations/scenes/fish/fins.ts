import { interpolateBasis } from 'd3-interpolate';

import { darkenColor, lightenColor } from '../../shared/color';
import { interpolatePoint, type Point } from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { blurDrawing, clipDrawing } from '../effects';
import { PALETTE } from '../palette';
import {
  createPolylinePath,
  createSeries,
  drawCircle,
  drawSeries,
} from '../svg';
import { getBodyRange } from './body';
import type { Fin, GetBodyPoint, Species } from './types';

interface FinColors {
  color: string;
  spotColor?: string;
  leadingEdgeColor?: string;
  freeEdgeColor?: string;
}

const EDGE_SAMPLE_COUNT = 21;

function drawFinSpots(
  base: [Point, Point],
  edge: Point[],
  color: string
): string {
  const random = createRandom(color);
  return drawSeries(edge.length, (ratio, index) =>
    index % 2 === 0
      ? ''
      : drawSeries(3, (rowRatio) =>
          drawCircle(
            interpolatePoint(
              interpolatePoint(...base, ratio),
              edge[index],
              0.36 + rowRatio * 0.48 + random.getJitter(0.09)
            ),
            random.getNumberInRange(1.6, 2.8),
            color,
            0.85
          )
        )
  );
}

function drawMembrane(
  base: [Point, Point],
  controlPoints: Point[],
  colors: FinColors,
  kind?: Fin['kind']
): string {
  const { color, spotColor, leadingEdgeColor, freeEdgeColor } = colors;
  const getX = interpolateBasis(controlPoints.map(([x]) => x));
  const getY = interpolateBasis(controlPoints.map(([, y]) => y));
  const edge = createSeries(EDGE_SAMPLE_COUNT, (ratio, index) => {
    const isNotch = kind === 'spiny' && index % 2 === 1;
    return interpolatePoint(
      interpolatePoint(...base, ratio),
      [getX(ratio), getY(ratio)],
      isNotch ? 0.76 : 1
    );
  });
  const outline = createPolylinePath([base[0], ...edge, base[1]]);
  const leadingEdge = createPolylinePath([base[0], ...edge.slice(0, 4)]);
  const rayColor = darkenColor(color, 0.45);
  const rays = drawSeries(edge.length, (ratio, index) =>
    strokePath(
      createPolylinePath([interpolatePoint(...base, ratio), edge[index]]),
      rayColor,
      1.3,
      index % 2 === 0 ? 0.45 : 0.12
    )
  );
  return (
    clipDrawing(outline, [
      fillPath(outline, color),
      blurDrawing(
        strokePath(createPolylinePath(edge), lightenColor(color, 0.4), 22, 0.6),
        8
      ),
      freeEdgeColor && kind !== 'adipose'
        ? strokePath(createPolylinePath(edge), freeEdgeColor, 9, 0.85)
        : '',
      kind === 'adipose' ? '' : rays,
      spotColor && kind !== 'adipose'
        ? drawFinSpots(base, edge, spotColor)
        : '',
      leadingEdgeColor
        ? strokePath(leadingEdge, PALETTE.ink, 15, 0.6) +
          strokePath(leadingEdge, leadingEdgeColor, 10)
        : '',
    ]) + strokePath(outline, rayColor, 1.2, 0.6)
  );
}

export function drawFin(
  fin: Fin,
  getBodyPoint: GetBodyPoint,
  colors: FinColors
): string {
  const front = getBodyPoint(fin.frontX, fin.level);
  const rear = getBodyPoint(fin.rearX, fin.level);
  const edge = fin.edge.map(([x, y]): Point => [front[0] + x, front[1] + y]);
  return drawMembrane([front, rear], edge, colors, fin.kind);
}

export function drawTail({
  anatomy,
  finColor,
  tailSpotColor,
}: Species): string {
  const { length, halfHeight, forkDepth } = anatomy.tail;
  const [rearX] = getBodyRange(anatomy);
  const tipX = rearX - length;
  const upperLobe: Point[] = [
    [tipX + 26, 10 - halfHeight],
    [tipX - 14, -halfHeight - 6],
    [tipX + forkDepth * 0.3, -halfHeight * 0.5],
  ];
  const lowerLobe = upperLobe.map(([x, y]): Point => [x, -y]).reverse();
  return drawMembrane(
    [
      [rearX + 46, -22],
      [rearX + 46, 22],
    ],
    [...upperLobe, [tipX + forkDepth, 0], ...lowerLobe],
    { color: finColor, spotColor: tailSpotColor }
  );
}
