import { darkenColor } from '../../shared/color';
import {
  createCurvePath,
  createOutlinePath,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { createRange } from './outline';
import {
  clipLayers,
  createElementId,
  fillShape,
  transformLayers,
} from './paint';
import { drawSpeckles } from './plate';
import type { Spine } from './spine';

interface SegmentOptions {
  /** Color of the band on the rear margin of each segment. */
  bandColor?: string;
  /** Radius multipliers at the front, middle and rear of each segment. */
  profile?: [front: number, middle: number, rear: number];
  /** SVG fragments: x is 0 to 40 along a segment, and y is -50 to 50 across. */
  markings?: string[];
}

function drawCylinderShading(
  outline: Point[],
  edges: Point[],
  shadowColor: string
): string {
  const [top, bottom] = [...edges].sort((left, right) => left[1] - right[1]);
  const id = createElementId(edges.join() + shadowColor);
  const stops = [
    [0, shadowColor, 0.5],
    [0.17, shadowColor, 0],
    [0.18, '#FFFBEA', 0],
    [0.3, '#FFFBEA', 0.33],
    [0.48, '#FFFBEA', 0],
    [0.5, shadowColor, 0],
    [0.8, shadowColor, 0.27],
    [1, shadowColor, 0.6],
  ].map(
    ([offset, color, opacity]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`
  );
  const gradient = `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${top[0]}" y1="${top[1]}" x2="${bottom[0]}" y2="${bottom[1]}">${stops.join('')}</linearGradient>`;
  return gradient + fillShape(outline, `url(#${id})`);
}

function drawSegment(
  spine: Spine,
  [start, end]: [number, number],
  color: string,
  {
    bandColor = darkenColor(color, 0.35),
    profile = [0.93, 1.01, 1],
    markings = [],
  }: SegmentOptions
): string {
  const middle = (start + end) / 2;
  const length = spine.length * (end - start);
  const getEdge = (side: number): Point[] =>
    [start, middle, end].map((ratio, index) =>
      spine.getPoint(ratio, side * profile[index])
    );
  const getApex = (ratio: number, direction: number): Point =>
    offsetPoint(
      spine.getPoint(ratio),
      spine.getAngle(ratio),
      direction * spine.getRadius(ratio) * 0.16
    );
  const rearMargin = [
    spine.getPoint(end, -profile[2]),
    getApex(end, 1),
    spine.getPoint(end, profile[2]),
  ];
  const outline = [
    ...getEdge(-1),
    ...rearMargin,
    ...getEdge(1).reverse(),
    getApex(start, -1),
  ];
  const shadowColor = darkenColor(color, 0.72);
  const markingTransform = `translate(${spine.getPoint(middle)}) rotate(${spine.getAngle(middle)}) scale(${length / 40} ${spine.getRadius(middle) / 50}) translate(-20 0)`;
  return [
    fillShape(outline, color),
    clipLayers(outline, [
      transformLayers(markingTransform, ...markings),
      ...[0.25, 0.42, 0.6].map((width) =>
        strokePath(createCurvePath(rearMargin), bandColor, length * width, 0.36)
      ),
      drawSpeckles(outline, shadowColor),
    ]),
    drawCylinderShading(
      outline,
      [spine.getPoint(middle, -1), spine.getPoint(middle, 1)],
      shadowColor
    ),
    strokePath(createOutlinePath(outline), shadowColor, 1.3, 0.7),
  ].join('');
}

/** Draws `count` overlapping segments. `spine` runs from head to tail. */
export function drawSegments(
  spine: Spine,
  count: number,
  color: string,
  options: SegmentOptions = {}
): string {
  return createRange(count, count - 1, 0)
    .map((index) =>
      drawSegment(spine, [index / count, (index + 1) / count], color, options)
    )
    .join('');
}

/**
 * Repeats `layers` at each of `ratios`, at `offset` across `spine`. In
 * `layers`, positive x points to the tail and positive y away from the body.
 */
export function repeatAlongSpine(
  spine: Spine,
  ratios: number[],
  offset: number,
  ...layers: string[]
): string {
  return ratios
    .map((ratio) => {
      const scale = Math.sqrt(
        spine.getRadius(ratio) / spine.getRadius(ratios[0])
      );
      const angle =
        spine.getAngle(ratio) + createRandom(`${ratio} ${offset}`).getJitter(6);
      return transformLayers(
        `translate(${spine.getPoint(ratio, offset)}) rotate(${angle}) scale(${scale} ${scale * Math.sign(offset)})`,
        ...layers
      );
    })
    .reverse()
    .join('');
}
