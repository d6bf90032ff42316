import type { Knot } from '../pose';
import { createCoil, createLine, type Waypoint } from '../strand';

const standingLine: Waypoint[] = [
  [-440, 0, 0, -440, 0],
  [-240, 0, 0, 20, 0],
  [-20, 0, 0, 128, 0],
];
const throughEye: Waypoint[] = [
  [20, -8, 0, 150, -3],
  [90, -52, 4, 172, -14],
  [165, -52, 14, 190, -16],
  [208, -24, 16, 206, -12],
  [230, 0, 0, 221, 0],
  [208, 24, -16, 206, 12],
  [165, 56, -6, 188, 17],
  [90, 64, 0, 166, 18],
  [30, 52, -6, 150, 19],
];
const wraps = createCoil({
  turnCount: 5,
  startSide: 'bottom',
  loose: { fromX: -14, toX: -264, y: 0, radius: 30 },
  tight: { fromX: 140, toX: 52, y: 0, radius: 17 },
});
const throughSmallLoop: Waypoint[] = [
  [-272, 80, 14, 54, 27],
  [-205, 150, 10, 72, 34],
  [-60, 172, 10, 112, 35],
  [60, 165, 14, 152, 38],
  [140, 125, -6, 180, 35],
  [160, 58, -30, 187, 18],
  [145, 14, -10, 183, 4],
  [118, 2, 8, 175, 0],
];
const throughBigLoop: Waypoint[] = [
  [92, 18, 22, 167, 5],
  [76, 62, 26, 163, 18],
  [58, 115, 0, 160, 28],
  [38, 168, -16, 156, 40],
  [12, 240, -16, 134, 116],
];

const line = createLine(
  [standingLine, throughEye, wraps, throughSmallLoop, throughBigLoop],
  { tagIndex: 7 }
);
const hook = { x: 230, y: 0, angleDegrees: 72 };

export const improvedClinch: Knot = {
  initialPose: {
    camera: { x: 16, y: 90, zoom: 1.04 },
    hook,
    strands: [line.threadSections(1)],
  },
  steps: [
    [{ strands: [line.threadSections(2)] }],
    [{ strands: [line.threadSections(3)] }],
    [{ strands: [line.threadSections(4)] }],
    [{ strands: [line.threadSections(5)] }],
    [
      {
        strands: [line.tight],
        hook: { ...hook, angleDegrees: 0 },
        camera: { x: 160, y: 14, zoom: 2.05 },
      },
      { strands: [line.trimmed] },
    ],
  ],
};
