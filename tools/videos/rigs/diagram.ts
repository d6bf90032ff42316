import { clipDrawing } from '../../illustrations/scenes/effects';
import { PALETTE } from '../../illustrations/scenes/palette';
import {
  createEllipsePath,
  createPolylinePath,
  drawCircle,
  positionDrawing,
} from '../../illustrations/scenes/svg';
import { darkenColor } from '../../illustrations/shared/color';
import {
  interpolateNumber,
  type Point,
} from '../../illustrations/shared/geometry';
import { fillPath, strokePath } from '../../illustrations/shared/paths';
import { getEasedRatio } from '../animation';
import { createPolyline } from '../knots/drawStrand';
import { sampleSpline } from '../knots/spline';
import { BLUE, ORANGE } from '../knots/strand';
import { fadeDrawing, type Scene } from '../scenes/scene';
import {
  drawCenteredSprite,
  drawSprite,
  type SpriteName,
} from '../scenes/sprites';

/** Draws one part of a rig. `ratio` runs from 0 to 1 as the part is added. */
export type Part = (ratio: number) => string;

const LINE_STYLES = {
  flyLine: { color: '#A8B545', startWidth: 18, endWidth: 16 },
  leader: { color: BLUE, startWidth: 12, endWidth: 5.5 },
  tippet: { color: ORANGE, startWidth: 5, endWidth: 5 },
};
const CALLOUT_RADIUS = 74;
/** Each step holds still after this progress. */
const MOTION_END = 0.75;

export function addLine(kind: keyof typeof LINE_STYLES, route: Point[]): Part {
  const { color, startWidth, endWidth } = LINE_STYLES[kind];
  const samples = sampleSpline(route.map(([x, y]) => [x, y, 0]));
  const drawTaper = (
    ratio: number,
    paint: string,
    widthRatio: number
  ): string =>
    samples
      .slice(1, Math.ceil(samples.length * ratio))
      .map((sample, index) =>
        strokePath(
          createPolyline([samples[index], sample]),
          paint,
          widthRatio *
            interpolateNumber(startWidth, endWidth, index / samples.length)
        )
      )
      .join('');
  return (ratio) =>
    drawTaper(ratio, darkenColor(color, 0.4), 1) + drawTaper(ratio, color, 0.7);
}

/** Marks a knot at `position`, and magnifies it at `calloutCenter`. */
export function addKnot(
  knotId: string,
  position: Point,
  calloutCenter: Point
): Part {
  const outline = createEllipsePath(calloutCenter, CALLOUT_RADIUS);
  const callout = [
    strokePath(
      createPolylinePath([position, calloutCenter]),
      PALETTE.navy,
      2,
      0.5
    ),
    drawCircle(position, 7, PALETTE.navy),
    drawCircle(calloutCenter, CALLOUT_RADIUS + 7, PALETTE.sand),
    clipDrawing(outline, [drawCenteredSprite(knotId, calloutCenter, 184)]),
    strokePath(outline, PALETTE.white, 8),
  ].join('');
  return (ratio) => fadeDrawing(callout, ratio);
}

export function addFly(name: SpriteName, [x, y]: Point, width = 280): Part {
  return (ratio) =>
    fadeDrawing(drawSprite(name, [x - 8 - 50 * (1 - ratio), y], width), ratio);
}

/** A drop of floatant falls on `[x, y]` and soaks in. */
export function addFloatant([x, y]: Point): Part {
  const drop =
    fillPath(
      'M0,-30Q18,-4 18,6A18,18 0 0 1 -18,6Q-18,-4 0,-30Z',
      PALETTE.river
    ) + drawCircle([-7, 6], 4, PALETTE.white, 0.8);
  return (ratio) =>
    fadeDrawing(
      positionDrawing(drop, [x, y - 110 * (1 - ratio)]),
      getEasedRatio(ratio, 0, 0.1) - getEasedRatio(ratio, 0.92, 1)
    );
}

/** Returns one scene per step, each of which adds its parts in order. */
export function createDiagramScenes(partsByStep: Part[][]): Scene[] {
  return partsByStep.map((parts, stepIndex) => (progress) => {
    const position = (progress / MOTION_END) * parts.length;
    const earlierParts = partsByStep.slice(0, stepIndex).flat();
    return [
      ...earlierParts.map((drawPart) => drawPart(1)),
      ...parts.map((drawPart, index) =>
        position > index
          ? drawPart(getEasedRatio(position, index, index + 1))
          : ''
      ),
    ].join('');
  });
}
