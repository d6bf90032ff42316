import type { Animation } from '../animation';
import { createFrame } from '../createFrame';
import { type Crossing, findCrossings } from './crossings';
import {
  createPolyline,
  drawStrand,
  type Layer,
  stackLayers,
} from './drawStrand';
import { drawHook, drawTube } from './drawTackle';
import {
  getKnotFrame,
  type Knot,
  type KnotFrame,
  type StrandFrame,
} from './pose';

const GUIDE_COLOR = '#12222E';
const SHADOW_COLOR = '#E9DFCA';
const CROSSING_SHADOW_SAMPLE_COUNT = 9;

/** Darkens the lower line on both sides of a crossing. */
function drawCrossingShadow(
  { over, under }: Crossing,
  strandFrames: StrandFrame[]
): Layer {
  const { strand, visibleSamples } = strandFrames[under.strandIndex];
  const [x, y, underZ] = under.from;
  const z = (underZ + over.from[2]) / 2;
  const samples = visibleSamples.filter(
    ({ point }, index) =>
      Math.abs(index - under.sampleIndex) <= CROSSING_SHADOW_SAMPLE_COUNT &&
      point[2] < z
  );
  const id = `shadow-${under.strandIndex}-${under.sampleIndex}`;
  return {
    z,
    svg: `<radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="25"><stop offset="0.3" stop-opacity="0.5"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <path d="${createPolyline(samples)}" stroke="url(#${id})" stroke-width="${strand.width}"/>`,
  };
}

function drawShadow({ strand, visibleSamples }: StrandFrame): string {
  return `<path d="${createPolyline(visibleSamples, 7)}" fill="none" stroke="${SHADOW_COLOR}" stroke-width="${strand.width + 2}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** The dots are laid out from the destination, so they stay still. */
function drawRoute({ routeSamples }: StrandFrame): string {
  if (routeSamples.length < 3) return '';
  return `<path d="${createPolyline(routeSamples.toReversed())}" fill="none" stroke="${GUIDE_COLOR}" stroke-opacity="0.35" stroke-width="4" stroke-linecap="round" stroke-dasharray="0.1 11"/>`;
}

function drawArrow({ visibleSamples, isAdvancing }: StrandFrame): string {
  if (!isAdvancing || visibleSamples.length < 2) return '';
  const [[fromX, fromY], [x, y]] = visibleSamples
    .slice(-2)
    .map(({ point }) => point);
  const angleDegrees = (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI;
  return `<path transform="translate(${x} ${y}) rotate(${angleDegrees})" d="M13 -11L35 0L13 11L18 0Z" fill="${GUIDE_COLOR}" stroke="#FFFFFF" stroke-width="1.5" stroke-linejoin="round"/>`;
}

function drawOffcuts({ strand, offcuts }: StrandFrame, ratio: number): string {
  if (offcuts.length === 0) return '';
  const layers = offcuts.flatMap((samples) => drawStrand(strand, samples));
  return `<g opacity="${1 - ratio}" transform="translate(0 ${ratio * 36})">${stackLayers(layers)}</g>`;
}

function drawKnotFrame(frame: KnotFrame): string {
  const { camera, hook, tube, strandFrames, keyframeRatio } = frame;
  const layers = strandFrames.flatMap(({ strand, visibleSamples }) =>
    drawStrand(strand, visibleSamples)
  );
  for (const crossing of findCrossings(strandFrames)) {
    layers.push(drawCrossingShadow(crossing, strandFrames));
  }
  if (hook) layers.push(drawHook(hook));
  if (tube) layers.push(drawTube(tube));
  const content = [
    ...strandFrames.map(drawShadow),
    ...strandFrames.map(drawRoute),
    stackLayers(layers),
    ...strandFrames.map((item) => drawOffcuts(item, keyframeRatio)),
    ...strandFrames.map(drawArrow),
  ];
  return createFrame(camera, content.join(''));
}

export function animateKnot(knot: Knot): Animation {
  const drawFrame = (stepIndex: number, progress: number): string =>
    drawKnotFrame(getKnotFrame(knot, stepIndex, progress));
  return {
    stepCount: knot.steps.length,
    drawFrame,
    // The step before tightening shows the whole structure.
    drawPoster: () => drawFrame(knot.steps.length - 2, 1),
  };
}
