import { interpolate } from 'd3-interpolate';

import { interpolateNumber } from '../../illustrations/shared/geometry';
import { type Camera, getEasedRatio } from '../animation';
import { type Sample, sampleSpline } from './spline';
import type { Strand } from './strand';

/** The center of the eye, and the shank's angle. The hook lies at `z` 0. */
export interface Hook {
  x: number;
  y: number;
  angleDegrees: number;
}

/** The center of the left opening of a horizontal tube. */
export interface Tube {
  x: number;
  y: number;
  length: number;
}

export interface Pose {
  camera: Camera;
  strands: Strand[];
  hook?: Hook;
  tube?: Tube;
}

export interface Knot {
  initialPose: Pose;
  /** The keyframes of each step. A keyframe holds the fields that change. */
  steps: Partial<Pose>[][];
}

export interface StrandFrame {
  strand: Strand;
  visibleSamples: Sample[];
  /** The route that the tag end has yet to follow in this keyframe. */
  routeSamples: Sample[];
  /** The ends that this keyframe trims off. */
  offcuts: Sample[][];
  isAdvancing: boolean;
}

export interface KnotFrame extends Omit<Pose, 'strands'> {
  strandFrames: StrandFrame[];
  keyframeRatio: number;
}

/** Each step holds still after this progress. */
const MOTION_END = 0.76;

function getStrandFrame(from: Strand, to: Strand, ratio: number): StrandFrame {
  const samples = sampleSpline(interpolate(from.path, to.path)(ratio));
  const getDistanceAt = (index: number): number =>
    samples.findLast(({ pathIndex }) => pathIndex <= index)?.distance ?? 0;
  const sliceSamples = (start: number, end: number): Sample[] =>
    samples.filter(({ distance }) => distance >= start && distance <= end);

  const start = getDistanceAt(to.startIndex);
  const fromEnd = getDistanceAt(from.endIndex);
  const toEnd = getDistanceAt(to.endIndex);
  const isAdvancing = toEnd > fromEnd;
  const end = isAdvancing ? interpolateNumber(fromEnd, toEnd, ratio) : toEnd;
  return {
    strand: to,
    visibleSamples: sliceSamples(start, end),
    routeSamples: sliceSamples(end, toEnd),
    offcuts: [
      sliceSamples(getDistanceAt(from.startIndex), start),
      sliceSamples(toEnd, fromEnd),
    ].filter((offcut) => offcut.length > 1),
    isAdvancing,
  };
}

function applyKeyframes(pose: Pose, keyframes: Partial<Pose>[]): Pose {
  return Object.assign({}, pose, ...keyframes);
}

/** Returns the geometry of `knot` at `progress`, from 0 to 1, through a step. */
export function getKnotFrame(
  knot: Knot,
  stepIndex: number,
  progress: number
): KnotFrame {
  const keyframes = knot.steps[stepIndex];
  const position = (progress / MOTION_END) * keyframes.length;
  const index = Math.min(Math.floor(position), keyframes.length - 1);
  const ratio = getEasedRatio(position, index, index + 1);
  const from = applyKeyframes(knot.initialPose, [
    ...knot.steps.slice(0, stepIndex).flat(),
    ...keyframes.slice(0, index),
  ]);
  const { strands, ...props } = applyKeyframes(from, [keyframes[index]]);
  return {
    ...interpolate(from, props)(ratio),
    keyframeRatio: ratio,
    strandFrames: strands.map((strand, strandIndex) =>
      getStrandFrame(from.strands[strandIndex], strand, ratio)
    ),
  };
}
