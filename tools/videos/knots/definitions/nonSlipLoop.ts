import type { Knot } from '../pose';
import { createCoil, createLine, type Waypoint } from '../strand';

const standingLine: Waypoint[] = [
  [-460, 30, 0, -460, 24],
  [-280, 30, 0, -90, 24],
  [-70, 30, 0, 0, 24],
];
const overhand: Waypoint[] = [
  [-24, 28, 18, 26, 24],
  [18, 32, 2, 41, 26],
  [50, 62, -18, 53, 35],
  [98, 88, 0, 69, 41],
  [130, 36, 18, 80, 25],
  [128, -30, 0, 81, 4],
  [106, -98, 0, 73, -17],
  [50, -126, 0, 54, -24],
  [-6, -98, 0, 35, -17],
  [-28, -30, 0, 27, 4],
  [-30, 34, -18, 27, 24],
  [2, 88, 0, 37, 41],
  [50, 62, 18, 53, 36],
  [84, 32, 0, 65, 26],
  [128, 32, -18, 81, 25],
  [172, 48, -8, 130, 42],
];
const throughEye: Waypoint[] = [
  [220, 52, 6, 205, 54],
  [258, 32, 16, 256, 32],
  [278, 8, 0, 274, 8],
  [258, -14, -16, 256, -14],
  [205, -28, -16, 195, -24],
];
const backThroughOverhand: Waypoint[] = [
  [128, -20, -24, 82, 8],
  [50, -14, 0, 54, 9],
  [-28, -12, 24, 27, 8],
  [-58, -6, 16, 14, 7],
];
const wraps = createCoil({
  turnCount: 4,
  startSide: 'top',
  loose: { fromX: -78, toX: -274, y: 30, radius: 29 },
  tight: { fromX: 8, toX: -62, y: 24, radius: 17 },
});
const lastPass: Waypoint[] = [
  [-280, -40, -10, -60, -3],
  [-220, -92, 0, -44, -10],
  [-110, -92, 12, -10, -11],
  [-18, -72, 26, 31, -8],
  [50, -64, 0, 54, -7],
  [116, -78, -26, 78, -11],
  [185, -122, -22, 150, -72],
];

const line = createLine(
  [standingLine, overhand, throughEye, backThroughOverhand, wraps, lastPass],
  { tagIndex: 21 }
);
const hook = { x: 280, y: 8, angleDegrees: 80 };

export const nonSlipLoop: Knot = {
  initialPose: {
    camera: { x: 18, y: 66, zoom: 1.05 },
    hook,
    strands: [line.threadSections(1)],
  },
  steps: [
    [{ strands: [line.threadSections(2)] }],
    [
      { strands: [line.threadSections(3)] },
      { strands: [line.threadSections(4)] },
    ],
    [{ strands: [line.threadSections(5)] }],
    [{ strands: [line.threadSections(6)] }],
    [
      {
        strands: [line.tight],
        hook: { ...hook, angleDegrees: 0 },
        camera: { x: 122, y: 14, zoom: 1.5 },
      },
      { strands: [line.trimmed] },
    ],
  ],
};
