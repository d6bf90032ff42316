import type { Knot } from '../pose';
import { createLine, type Waypoint } from '../strand';

const standingLine: Waypoint[] = [
  [-440, -20, 0, -440, 0],
  [-240, -20, 0, 20, 0],
  [-140, -40, 0, 82, -2],
];
const throughEye: Waypoint[] = [
  [-30, -92, 0, 120, -13],
  [100, -88, 4, 152, -17],
  [178, -26, 16, 175, -12],
  [198, 0, 0, 191, 0],
  [178, 26, -16, 175, 13],
  [100, 86, -2, 152, 18],
  [-20, 100, 0, 125, 19],
];
const overhand: Waypoint[] = [
  [-130, 78, 0, 100, 21],
  [-196, 24, 14, 84, 14],
  [-212, -22, 22, 80, -2],
  [-200, -90, 10, 87, -21],
  [-150, -108, -6, 102, -26],
  [-116, -52, -22, 111, -12],
  [-98, 16, 0, 114, 3],
  [-80, 92, 22, 117, 19],
  [-62, 144, 12, 122, 32],
];
const secondPass: Waypoint[] = [
  [-18, 172, 0, 132, 37],
  [24, 146, -12, 141, 32],
  [36, 98, -22, 144, 19],
  [36, 10, 4, 143, 1],
  [32, -98, 26, 141, -18],
  [30, -165, 26, 136, -116],
];

const line = createLine([standingLine, throughEye, overhand, secondPass], {
  tagIndex: 6,
});
const hook = { x: 200, y: 0, angleDegrees: 72 };

export const davy: Knot = {
  initialPose: {
    camera: { x: 10, y: 40, zoom: 1.1 },
    hook,
    strands: [line.threadSections(1)],
  },
  steps: [
    [{ strands: [line.threadSections(2)] }],
    [{ strands: [line.threadSections(3)] }],
    [{ strands: [line.threadSections(4)] }],
    [
      {
        strands: [line.tight],
        hook: { ...hook, angleDegrees: 0 },
        camera: { x: 148, y: 0, zoom: 2.3 },
      },
      { strands: [line.trimmed] },
    ],
  ],
};
