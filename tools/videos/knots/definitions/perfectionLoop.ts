import type { Knot } from '../pose';
import { createLine, type Line, type Waypoint } from '../strand';

const standingLine: Waypoint[] = [
  [0, 480, 0, 0, 480],
  [0, 270, 0, 0, 150],
  [2, 185, 0, 0, 52],
];
const firstLoop: Waypoint[] = [
  [32, 112, 0, 7, 28],
  [112, 14, 0, 21, 6],
  [142, -110, 0, 26, -14],
  [92, -212, 0, 18, -30],
  [0, -244, 0, 0, -35],
  [-92, -212, 0, -18, -30],
  [-142, -110, 0, -26, -14],
  [-120, 10, 0, -22, 6],
  [-56, 88, -14, -11, 20],
  [32, 118, -26, 8, 26],
  [90, 120, -12, 24, 27],
];
const secondLoopEntry: Waypoint[] = [
  [116, 84, 20, 29, 17],
  [104, 30, 44, 18, 5],
  [88, -34, 48, 10, -12],
];
const secondLoopExit: Waypoint[] = [
  [-88, -34, 48, -9, -12],
  [-106, 46, 44, -14, 10],
  [-108, 122, 18, -21, 29],
  [-70, 176, -14, -15, 42],
  [2, 188, -26, 2, 44],
  [100, 180, -14, 26, 43],
];
const betweenLoops: Waypoint[] = [
  [182, 136, 0, 43, 28],
  [198, 50, 14, 44, 6],
  [134, -22, 24, 29, -9],
  [60, -34, 22, 10, -12],
  [-60, -34, 22, -10, -12],
  [-136, -34, 24, -30, -12],
  [-236, -34, 22, -140, -12],
];

/** The tip of the second loop, lying in front of the first loop. */
const laidTip: Waypoint[] = [
  [78, -72, 44, 9, -36],
  [62, -106, 44, 46, -112],
  [34, -132, 44, 48, -186],
  [0, -142, 44, 0, -222],
  [-34, -132, 44, -48, -186],
  [-62, -106, 44, -46, -112],
  [-78, -72, 44, -9, -36],
];
/** The same tip, pushed back through the opening of the first loop. */
const insertedTip = laidTip.map(([x, y, , tightX, tightY]): Waypoint => [
  x * 0.8,
  y - 48,
  -30,
  tightX,
  tightY,
]);
/** The same tip, drawn up behind the top of the first loop. */
const pulledTip: Waypoint[] = [
  [52, -220, -30, 9, -36],
  [72, -310, -30, 46, -112],
  [54, -376, -30, 48, -186],
  [0, -402, -30, 0, -222],
  [-54, -376, -30, -48, -186],
  [-72, -310, -30, -46, -112],
  [-52, -220, -30, -9, -36],
];

function createLineWithTip(tip: Waypoint[]): Line {
  const secondLoop = [...secondLoopEntry, ...tip, ...secondLoopExit];
  return createLine([standingLine, firstLoop, secondLoop, betweenLoops], {
    tagIndex: 12,
  });
}

const laid = createLineWithTip(laidTip);
const inserted = createLineWithTip(insertedTip);
const pulled = createLineWithTip(pulledTip);

export const perfectionLoop: Knot = {
  initialPose: {
    camera: { x: -10, y: 10, zoom: 1.15 },
    strands: [laid.threadSections(1)],
  },
  steps: [
    [{ strands: [laid.threadSections(2)] }],
    [{ strands: [laid.threadSections(3)] }],
    [{ strands: [laid.threadSections(4)] }],
    [
      { strands: [inserted.threadSections(4)] },
      {
        strands: [pulled.threadSections(4)],
        camera: { x: -10, y: -84, zoom: 0.98 },
      },
    ],
    [
      { strands: [pulled.tight], camera: { x: 0, y: -62, zoom: 1.85 } },
      { strands: [pulled.trimmed] },
    ],
  ],
};
