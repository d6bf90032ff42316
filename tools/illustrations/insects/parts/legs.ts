import { darkenColor } from '../../shared/color';
import {
  interpolatePoint,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { drawTube, type LimbStyle } from './limbs';
import { createRange, parsePoints, parseTuples } from './outline';
import { createSpine } from './spine';

/** Radius multipliers along one leg segment. */
const SEGMENT_PROFILE = [0.62, 0.94, 1, 0.84, 0.58];

interface LegStyle extends LimbStyle {
  /** Draws an undivided tarsus with one claw, not a divided one with two. */
  hasSingleClaw?: boolean;
}

function drawLegSegment(
  from: Point,
  to: Point,
  radius: number,
  style: LimbStyle
): string {
  const nodes = createRange(SEGMENT_PROFILE.length).map(
    (ratio, index) =>
      `${interpolatePoint(from, to, ratio)},${radius * SEGMENT_PROFILE[index]}`
  );
  return drawTube(nodes.join(' '), style);
}

function drawTarsus(
  [root, tip]: Point[],
  radius: number,
  { color, hasSingleClaw }: LegStyle
): string {
  const jointRatios = hasSingleClaw ? [0, 1] : [0, 0.45, 0.75, 1];
  const joints = jointRatios.map((ratio) => interpolatePoint(root, tip, ratio));
  const segments = joints.slice(1).map((joint, index) =>
    drawLegSegment(joints[index], joint, radius * (1 - index * 0.12), {
      color: darkenColor(color, 0.15),
    })
  );
  const angle = createSpine(`${root} ${tip}`).getAngle(1);
  const claws = (hasSingleClaw ? [16] : [-30, 30]).map(
    (spread) =>
      `M${tip}Q${offsetPoint(tip, angle, radius * 1.5)} ${offsetPoint(tip, angle + spread, radius * 2.3)}`
  );
  return (
    strokePath(claws.join(''), darkenColor(color, 0.7), 1.6) +
    segments.reverse().join('')
  );
}

function drawLeg(nodes: string, style: LegStyle): string {
  const joints = parsePoints(nodes);
  const radii = parseTuples(nodes).map(([, , radius]) => radius);
  const segments = joints
    .slice(0, -2)
    .map((joint, index) =>
      drawLegSegment(joint, joints[index + 1], radii[index], style)
    );
  return (
    drawTarsus(joints.slice(-2), radii[radii.length - 2], style) +
    segments.reverse().join('')
  );
}

/**
 * Draws jointed legs. Each of `legs` lists its joints from the body outward as
 * `"x,y,radius"`, with the radius of the segment that starts at that joint.
 */
export function drawLegs(style: LegStyle, ...legs: string[]): string {
  return legs.map((nodes) => drawLeg(nodes, style)).join('');
}
