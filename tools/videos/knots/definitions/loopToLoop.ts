import type { Knot } from '../pose';
import type { Point3 } from '../spline';
import { BLUE, createStrand, ORANGE, type Strand } from '../strand';

const SLEEVE_WIDTH = 34;
const SLEEVE_LENGTH = 26;

/**
 * Returns a line that ends in a loop, and the sleeve that closes the loop.
 * `side` runs from the neck to the tip, and is mirrored about `y` 0.
 */
function createLoop(side: Point3[], tail: Point3[], color: string): Strand[] {
  const otherSide = side
    .slice(0, -1)
    .map(([x, y, z]): Point3 => [x, -y, z])
    .reverse();
  const [neckX, , neckZ] = side[0];
  const sleeve: Point3[] = [
    [neckX - SLEEVE_LENGTH / 2, 0, neckZ + 8],
    [neckX + SLEEVE_LENGTH / 2, 0, neckZ + 8],
  ];
  return [
    createStrand([...side, ...otherSide, ...tail], { color }),
    createStrand(sleeve, { color, width: SLEEVE_WIDTH }),
  ];
}

function createFlyLine(side: Point3[]): Strand[] {
  const [neckX] = side[0];
  return createLoop(
    side,
    [
      [neckX - 40, 0, 0],
      [neckX - 300, 0, 0],
    ],
    BLUE
  );
}

const pinchedSide: Point3[] = [
  [-290, 5, 0],
  [-220, 18, 0],
  [-130, 24, 0],
  [40, 28, 0],
  [186, 26, 0],
  [220, 0, 0],
];
const distantFlyLine = createFlyLine(
  pinchedSide.map(([x, y, z]) => [x - 490, y, z])
);
const pinchedFlyLine = createFlyLine(pinchedSide);
const openFlyLine = createFlyLine([
  [-290, 5, 0],
  [-220, 18, 0],
  [-130, 36, 0],
  [40, 108, 0],
  [176, 84, 0],
  [220, 0, 0],
]);
const tightFlyLine = createFlyLine([
  [-170, 8, 0],
  [-100, 10, 0],
  [-46, 9, 0],
  [4, 22, 0],
  [38, 22, 0],
  [50, 0, 0],
]);

// The tip of the leader's loop lies behind the fly line, and its neck in front.
const leaderSide: Point3[] = [
  [20, 5, 24],
  [-26, 26, 24],
  [-80, 60, 24],
  [-150, 80, 0],
  [-214, 54, -24],
  [-234, 0, -24],
];
const [slackLine, slackSleeve] = createLoop(
  leaderSide,
  [
    [56, -8, 24],
    [76, -60, 24],
    [50, -160, 24],
    [92, -230, 24],
    [150, -180, 24],
    [128, -96, 24],
    [146, -24, -4],
    [220, 0, -26],
    [284, 2, -26],
  ],
  ORANGE
);
const unthreadedLeader = [
  { ...slackLine, endIndex: slackLine.endIndex - 5 },
  slackSleeve,
];
const straightLeader = createLoop(
  leaderSide,
  [
    ...[56, 70, 84, 98, 112, 128].map((x): Point3 => [x, 0, 24]),
    [160, 0, -4],
    [220, 0, -26],
    [400, 0, -26],
  ],
  ORANGE
);
const drawnLeader = createLoop(
  [
    [50, 5, -24],
    [-10, 22, 0],
    [-76, 58, 24],
    [-146, 76, 0],
    [-208, 52, -24],
    [-228, 0, -24],
  ],
  [80, 100, 120, 140, 160, 180, 200, 240, 480].map((x) => [x, 0, -24]),
  ORANGE
);
const tightLeader = createLoop(
  [
    [170, 8, -24],
    [48, 11, -24],
    [4, 19, 24],
    [-22, 26, 0],
    [-43, 18, -24],
    [-50, 0, -24],
  ],
  [200, 220, 240, 260, 280, 300, 320, 360, 600].map((x) => [x, 0, -24]),
  ORANGE
);

export const loopToLoop: Knot = {
  initialPose: {
    camera: { x: -10, y: -50, zoom: 1.04 },
    strands: [...distantFlyLine, ...unthreadedLeader],
  },
  steps: [
    [
      { strands: [...pinchedFlyLine, ...unthreadedLeader] },
      { strands: [...openFlyLine, ...unthreadedLeader] },
    ],
    [{ strands: [...openFlyLine, slackLine, slackSleeve] }],
    [
      {
        strands: [...openFlyLine, ...straightLeader],
        camera: { x: -20, y: 0, zoom: 1.04 },
      },
      { strands: [...openFlyLine, ...drawnLeader] },
    ],
    [
      {
        strands: [...tightFlyLine, ...tightLeader],
        camera: { x: 0, y: 0, zoom: 1.6 },
      },
    ],
  ],
};
