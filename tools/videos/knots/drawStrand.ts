import {
  darkenColor,
  lightenColor,
  mixColors,
} from '../../illustrations/shared/color';
import { getEasedRatio } from '../animation';
import type { Sample } from './spline';
import { ORANGE, type Strand } from './strand';

/** SVG content that is painted in ascending order of `z`. */
export interface Layer {
  z: number;
  svg: string;
}

const SAMPLES_PER_SEGMENT = 5;

/** Concentric strokes that shade a line as a cylinder lit from above. */
const STROKES = [
  { widthRatio: 1, offsetRatio: 0, lightness: -0.55 },
  { widthRatio: 0.79, offsetRatio: 0, lightness: -0.14 },
  { widthRatio: 0.54, offsetRatio: -0.09, lightness: 0.06 },
  { widthRatio: 0.17, offsetRatio: -0.17, lightness: 0.5 },
];

export function createPolyline(samples: Sample[], offsetY = 0): string {
  const coordinates = samples.map(
    ({ point: [x, y] }) => `${x.toFixed(2)} ${(y + offsetY).toFixed(2)}`
  );
  return `M${coordinates.join(' ')}`;
}

/** Line that is farther from the viewer is darker. */
function getSampleColor(strand: Strand, sample: Sample): string {
  const { color, tagIndex } = strand;
  const tagRatio =
    tagIndex === undefined
      ? 0
      : getEasedRatio(sample.pathIndex, tagIndex - 0.5, tagIndex + 0.5);
  const shadeRatio = 0.12 * (1 - getEasedRatio(sample.point[2], -36, 4));
  return darkenColor(mixColors(color, ORANGE, tagRatio), shadeRatio);
}

function drawSegment(strand: Strand, samples: Sample[], start: number): Layer {
  const end = Math.min(start + SAMPLES_PER_SEGMENT, samples.length - 1);
  const middle = samples[Math.floor((start + end) / 2)];
  const color = getSampleColor(strand, middle);
  const tips = [start, end]
    .filter((index) => index === 0 || index === samples.length - 1)
    .map((index) => samples[index].point);
  // Each stroke extends further than the one below it, which hides the joints.
  const strokes = STROKES.map((stroke, index) => {
    const overlap = index + 1;
    const width = strand.width * stroke.widthRatio;
    const offsetY = strand.width * stroke.offsetRatio;
    const paint =
      stroke.lightness < 0
        ? darkenColor(color, -stroke.lightness)
        : lightenColor(color, stroke.lightness);
    const part = samples.slice(Math.max(0, start - overlap), end + overlap + 1);
    const caps = tips.map(
      ([x, y]) =>
        `<circle cx="${x}" cy="${y + offsetY}" r="${width / 2}" fill="${paint}"/>`
    );
    return `<path d="${createPolyline(part, offsetY)}" stroke="${paint}" stroke-width="${width}"/>${caps.join('')}`;
  });
  return { z: middle.point[2], svg: strokes.join('') };
}

/** Splits a line into short segments, so that depth decides each crossing. */
export function drawStrand(strand: Strand, samples: Sample[]): Layer[] {
  const segmentCount = Math.ceil((samples.length - 1) / SAMPLES_PER_SEGMENT);
  return Array.from({ length: segmentCount }, (_, index) =>
    drawSegment(strand, samples, index * SAMPLES_PER_SEGMENT)
  );
}

export function stackLayers(layers: Layer[]): string {
  const sortedLayers = layers.toSorted((first, second) => first.z - second.z);
  return `<g fill="none" stroke-linejoin="round">${sortedLayers.map(({ svg }) => svg).join('')}</g>`;
}
