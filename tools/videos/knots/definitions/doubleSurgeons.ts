import type { Knot } from '../pose';
import { offsetPath } from '../spline';
import {
  BLUE,
  createLine,
  ORANGE,
  type Strand,
  type Waypoint,
} from '../strand';

const LINE_WIDTH = 15;

const leadIn: Waypoint[] = [
  [-480, 80, 0, -480, 0],
  [-320, 80, 0, -200, 0],
  [-220, 80, 0, -96, 0],
];
const overlap: Waypoint[] = [
  [-110, 80, 0, -39, 4],
  [-24, 80, 0, -5, 0],
  [140, 78, 0, 62, 4],
];
const loop: Waypoint[] = [
  [232, 24, -6, 90, -6],
  [250, -90, -20, 94, -28],
  [160, -190, -40, 62, -42],
  [0, -216, -44, 0, -44],
  [-150, -170, -30, -52, -42],
  [-216, -50, 6, -78, -26],
  [-212, 80, 30, -78, 0],
  [-192, 146, 18, -70, 20],
  [-156, 164, 0, -56, 27],
];
const firstPass: Waypoint[] = [
  [-124, 138, -20, -44, 18],
  [-110, 80, -30, -39, 2],
  [-96, 22, -20, -34, -14],
  [-66, -2, 0, -22, -22],
  [-36, 22, 20, -10, -14],
  [-24, 80, 30, -5, 2],
  [-12, 138, 20, 0, 18],
  [18, 162, 0, 12, 26],
];
const secondPass: Waypoint[] = [
  [48, 138, -20, 24, 18],
  [60, 80, -30, 29, 2],
  [72, 22, -20, 34, -14],
  [102, -2, 0, 46, -22],
  [134, 22, 22, 60, -16],
  [152, 76, 32, 76, -2],
  [186, 140, 30, 98, 6],
  [240, 168, 24, 126, 7],
  [300, 174, 20, 200, 7],
  [480, 174, 20, 480, 7],
];

const centerLine = createLine([leadIn, overlap, loop, firstPass, secondPass], {
  width: LINE_WIDTH,
});

/** Returns the leader and the tippet, side by side along `center`. */
function createPair(center: Strand): Strand[] {
  return [
    {
      ...center,
      path: offsetPath(center.path, -LINE_WIDTH / 2),
      color: BLUE,
      endIndex: center.endIndex - 1,
    },
    {
      ...center,
      path: offsetPath(center.path, LINE_WIDTH / 2),
      color: ORANGE,
      startIndex: 1,
    },
  ];
}

const [leader, tippet] = createPair(centerLine.tight);

export const doubleSurgeons: Knot = {
  initialPose: {
    camera: { x: -110, y: 80, zoom: 1.15 },
    strands: createPair(centerLine.threadSections(1)),
  },
  steps: [
    [{ strands: createPair(centerLine.threadSections(2)) }],
    [
      {
        strands: createPair(centerLine.threadSections(3)),
        camera: { x: -4, y: -14, zoom: 1 },
      },
    ],
    [{ strands: createPair(centerLine.threadSections(4)) }],
    [{ strands: createPair(centerLine.threadSections(5)) }],
    [
      { strands: [leader, tippet], camera: { x: 6, y: -6, zoom: 1.7 } },
      {
        strands: [
          { ...leader, endIndex: leader.endIndex - 0.9 },
          { ...tippet, startIndex: 1.8 },
        ],
      },
    ],
  ],
};
