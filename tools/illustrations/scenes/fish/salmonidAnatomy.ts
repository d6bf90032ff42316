import type { Anatomy, Fin } from './types';

const ADIPOSE_FIN: Fin = {
  level: -0.9,
  frontX: 226,
  rearX: 192,
  kind: 'adipose',
  edge: [
    [-14, -14],
    [-36, -20],
    [-50, -10],
    [-40, 0],
  ],
};

export const TROUT: Anatomy = {
  profile: {
    x: [92, 92, 135, 190, 270, 360, 440, 520, 590, 645, 682, 697, 697],
    back: [0, -38, -24, -36, -61, -80, -85, -77, -60, -39, -17, -2, 7],
    belly: [0, 38, 24, 35, 62, 80, 85, 79, 66, 48, 29, 17, 7],
  },
  tail: { length: 70, halfHeight: 80, forkDepth: 24 },
  dorsalFins: [
    {
      level: -0.92,
      frontX: 436,
      rearX: 340,
      edge: [
        [-40, -56],
        [-56, -72],
        [-80, -44],
        [-112, -20],
        [-108, -10],
      ],
    },
    ADIPOSE_FIN,
  ],
  ventralFins: [
    {
      level: 0.88,
      frontX: 384,
      rearX: 352,
      edge: [
        [-44, 42],
        [-72, 56],
        [-72, 26],
        [-66, 6],
      ],
    },
    {
      level: 0.88,
      frontX: 258,
      rearX: 196,
      edge: [
        [-48, 48],
        [-70, 62],
        [-74, 24],
        [-88, -4],
      ],
    },
  ],
  pectoralFin: {
    level: 0.6,
    frontX: 570,
    rearX: 558,
    edge: [
      [-40, 38],
      [-76, 52],
      [-102, 46],
      [-82, 14],
      [-58, -2],
    ],
  },
  gillX: 560,
  eye: { x: 648, radius: 11 },
  jawLength: 68,
  scaleSize: 8,
};

/** Returns the trout anatomy with its body depth multiplied by `depthRatio`. */
export function createSalmonid(options: {
  depthRatio: number;
  forkDepth: number;
  jawLength: number;
}): Anatomy {
  const { depthRatio, forkDepth, jawLength } = options;
  const { x, back, belly } = TROUT.profile;
  return {
    ...TROUT,
    profile: {
      x,
      back: back.map((y) => y * depthRatio),
      belly: belly.map((y) => y * depthRatio),
    },
    tail: { ...TROUT.tail, forkDepth },
    jawLength,
  };
}

export const WHITEFISH: Anatomy = {
  ...createSalmonid({ depthRatio: 0.85, forkDepth: 66, jawLength: 28 }),
  scaleSize: 14,
};

export const GRAYLING: Anatomy = {
  ...WHITEFISH,
  jawLength: 42,
  dorsalFins: [
    {
      level: -0.92,
      frontX: 504,
      rearX: 334,
      edge: [
        [-18, -56],
        [-56, -98],
        [-150, -108],
        [-246, -82],
        [-262, -40],
        [-216, -10],
      ],
    },
    ADIPOSE_FIN,
  ],
};
