import type { Anatomy } from './types';

export const BASS: Anatomy = {
  profile: {
    x: [104, 104, 150, 205, 280, 370, 450, 525, 590, 645, 682, 696, 696],
    back: [0, -42, -28, -40, -78, -100, -105, -94, -72, -43, -20, -10, 0],
    belly: [0, 42, 28, 40, 76, 100, 106, 98, 82, 56, 28, 12, 0],
  },
  tail: { length: 80, halfHeight: 86, forkDepth: 22 },
  dorsalFins: [
    {
      level: -0.92,
      frontX: 478,
      rearX: 334,
      kind: 'spiny',
      edge: [
        [-14, -28],
        [-48, -62],
        [-104, -48],
        [-160, -12],
      ],
    },
    {
      level: -0.92,
      frontX: 338,
      rearX: 218,
      edge: [
        [-18, -42],
        [-56, -66],
        [-126, -44],
        [-162, 2],
        [-140, 26],
      ],
    },
  ],
  ventralFins: [
    {
      level: 0.9,
      frontX: 492,
      rearX: 460,
      edge: [
        [-38, 50],
        [-62, 64],
        [-76, 36],
        [-66, 12],
      ],
    },
    {
      level: 0.9,
      frontX: 306,
      rearX: 222,
      edge: [
        [-26, 44],
        [-70, 70],
        [-118, 30],
        [-106, -12],
      ],
    },
  ],
  pectoralFin: {
    level: 0.32,
    frontX: 514,
    rearX: 500,
    edge: [
      [-52, 46],
      [-88, 52],
      [-102, 16],
      [-76, -6],
    ],
  },
  gillX: 512,
  eye: { x: 634, radius: 13 },
  jawLength: 68,
  scaleSize: 13,
};

export const SUNFISH: Anatomy = {
  profile: {
    x: [176, 176, 215, 255, 305, 380, 450, 515, 570, 608, 632, 644, 644],
    back: [0, -38, -25, -42, -94, -122, -126, -106, -70, -34, -14, -7, 2],
    belly: [0, 38, 25, 42, 90, 118, 122, 106, 76, 46, 22, 11, 2],
  },
  tail: { length: 88, halfHeight: 84, forkDepth: 28 },
  dorsalFins: [
    {
      level: -0.92,
      frontX: 496,
      rearX: 344,
      kind: 'spiny',
      edge: [
        [-12, -30],
        [-50, -64],
        [-116, -64],
        [-178, -50],
      ],
    },
    {
      level: -0.92,
      frontX: 348,
      rearX: 256,
      edge: [
        [-26, -52],
        [-72, -62],
        [-132, -20],
        [-132, 24],
        [-110, 46],
      ],
    },
  ],
  ventralFins: [
    {
      level: 0.9,
      frontX: 492,
      rearX: 462,
      edge: [
        [-44, 58],
        [-68, 74],
        [-64, 40],
        [-60, 18],
      ],
    },
    {
      level: 0.9,
      frontX: 372,
      rearX: 258,
      edge: [
        [-38, 42],
        [-94, 56],
        [-152, 6],
        [-134, -46],
      ],
    },
  ],
  pectoralFin: {
    level: 0.3,
    frontX: 520,
    rearX: 508,
    edge: [
      [-40, 26],
      [-82, 20],
      [-128, -22],
      [-96, -22],
    ],
  },
  gillX: 520,
  eye: { x: 590, radius: 13 },
  jawLength: 26,
  scaleSize: 13,
};
