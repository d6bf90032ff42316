import type { Knot } from '../pose';
import { createCoil, createLine, ORANGE, type Waypoint } from '../strand';

const standingLine: Waypoint[] = [
  [-440, 0, 0, -440, 0],
  [-280, 0, 0, -130, 0],
];
const overlap: Waypoint[] = [
  [-110, 0, 0, -44, 0],
  [-76, -6, 0, -27, -3],
  [-30, -42, 0, -12, -12],
  [24, -46, 0, 8, -14],
  [62, -38, 6, 20, -16],
];
const wraps = createCoil({
  turnCount: 4,
  startSide: 'top',
  loose: { fromX: 88, toX: 280, y: 0, radius: 29 },
  tight: { fromX: 27, toX: 97, y: 0, radius: 17 },
});

/** A positive `entryZ` enters the center gap from the front. */
function createTuck(entryZ: number): Waypoint[] {
  return [
    [288, -76, -10, 95, -27],
    [230, -138, 0, 78, -34],
    [110, -146, 0, 44, -35],
    [38, -106, entryZ, 18, -32],
    [20, -46, entryZ, 9, -15],
    [19, 0, 0, 8, 0],
    [20, 46, -entryZ, 8, 18],
    [28, 130, -entryZ, 12, 130],
  ];
}

function rotateHalfTurn(section: Waypoint[]): Waypoint[] {
  return section.map(([x, y, z, tightX, tightY]) => [
    -x,
    -y,
    z,
    -tightX,
    -tightY,
  ]);
}

const blue = createLine([standingLine, overlap, wraps, createTuck(26)]);
const orange = createLine(
  [standingLine, overlap, wraps, createTuck(-26)].map(rotateHalfTurn),
  { color: ORANGE }
);

export const blood: Knot = {
  initialPose: {
    camera: { x: 0, y: 0, zoom: 1.08 },
    strands: [blue.threadSections(1), orange.threadSections(1)],
  },
  steps: [
    [{ strands: [blue.threadSections(2), orange.threadSections(2)] }],
    [{ strands: [blue.threadSections(3), orange.threadSections(2)] }],
    [{ strands: [blue.threadSections(4), orange.threadSections(2)] }],
    [{ strands: [blue.threadSections(4), orange.threadSections(3)] }],
    [{ strands: [blue.threadSections(4), orange.threadSections(4)] }],
    [
      {
        strands: [blue.tight, orange.tight],
        camera: { x: 0, y: 0, zoom: 2.2 },
      },
      { strands: [blue.trimmed, orange.trimmed] },
    ],
  ],
};
