import type { Knot } from '../pose';
import { createCoil, createLine, ORANGE, type Waypoint } from '../strand';

const standingLine: Waypoint[] = [
  [460, 70, 0, 460, 6],
  [300, 48, 0, 170, 21],
];
const alongFlyLine: Waypoint[] = [
  [160, 25, 0, 60, 19],
  [0, 24, 0, 0, 18],
  [-130, 24, 0, -40, 18],
];
const wraps: Waypoint[] = [
  [-166, 34, -6, -54, 21],
  ...createCoil({
    turnCount: 5.5,
    startSide: 'bottom',
    loose: { fromX: -156, toX: 100, y: -6, radius: 60 },
    tight: { fromX: -48, toX: 40, y: 0, radius: 29 },
  }),
];
const throughTube: Waypoint[] = [
  [140, -92, -16, 47, -29],
  [196, -92, -10, 53, -27],
  [216, -58, -4, 56, -23],
  [186, -32, 0, 51, -19],
  [140, -30, 0, 38, -18],
  [-200, -30, 0, -56, -19],
  [-280, -30, 0, -150, -34],
];

const leader = createLine([standingLine, alongFlyLine, wraps, throughTube], {
  color: ORANGE,
  width: 15,
});
const flyLine = createLine(
  [
    [
      [-460, 0, 0, -460, 0],
      [100, 0, 0, 52, 0],
      [250, 0, 0, 130, -4],
    ],
  ],
  { width: 28 }
);
const looseFlyLine = flyLine.threadSections(1);
const tube = { x: -220, y: -30, length: 370 };

export const nail: Knot = {
  initialPose: {
    camera: { x: -10, y: -6, zoom: 1.1 },
    tube,
    strands: [looseFlyLine, leader.threadSections(1)],
  },
  steps: [
    [{ strands: [looseFlyLine, leader.threadSections(2)] }],
    [{ strands: [looseFlyLine, leader.threadSections(3)] }],
    [{ strands: [looseFlyLine, leader.threadSections(4)] }],
    [{ tube: { ...tube, x: -740 } }],
    [
      {
        strands: [flyLine.tight, leader.tight],
        camera: { x: 0, y: 0, zoom: 2.3 },
      },
      { strands: [flyLine.trimmed, leader.trimmed] },
    ],
  ],
};
