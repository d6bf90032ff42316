import type { Hook } from './types';

const DRY: Hook = {
  shank: [
    [0, 0],
    [400, 0],
  ],
  bend: [
    [-72, 0],
    [-118, 88],
    [-62, 170],
    [22, 166],
  ],
  spearAngle: -2,
  eyeAngle: 14,
  eyeDistance: 19,
  wireWidth: 11,
};

const SCUD: Hook = {
  shank: [
    [0, 125],
    [10, -40],
    [250, -70],
    [385, 25],
  ],
  bend: [
    [-5, 205],
    [55, 252],
    [135, 244],
  ],
  spearAngle: -8,
  eyeAngle: 30,
  eyeDistance: 19,
  wireWidth: 13,
};

export const HOOKS = {
  dry: DRY,
  nymph: {
    ...DRY,
    shank: [
      [0, 0],
      [430, 0],
    ],
    wireWidth: 13,
  },
  longShank: {
    ...DRY,
    shank: [
      [0, 0],
      [560, 0],
    ],
    wireWidth: 14,
  },
  jig: {
    ...DRY,
    shank: [
      [0, 0],
      [370, 0],
    ],
    eyeAngle: 58,
    eyeDistance: 86,
    wireWidth: 13,
  },
  egg: {
    ...DRY,
    shank: [
      [0, 0],
      [215, 0],
    ],
    spearAngle: -8,
    wireWidth: 13,
  },
  scud: SCUD,
  emerger: {
    ...SCUD,
    shank: [
      [0, 70],
      [60, -20],
      [250, -20],
      [395, 0],
    ],
    bend: [
      [-48, 142],
      [0, 222],
      [90, 216],
    ],
    eyeAngle: 8,
    wireWidth: 11,
  },
  klinkhammer: {
    ...DRY,
    shank: [
      [30, 165],
      [85, 10],
      [190, -5],
      [400, 0],
    ],
    bend: [
      [2, 244],
      [65, 298],
      [140, 276],
    ],
    spearAngle: -18,
  },
  curvedLongShank: {
    ...DRY,
    shank: [
      [0, 45],
      [90, -15],
      [330, -5],
      [540, 0],
    ],
    bend: [
      [-72, 93],
      [-50, 196],
      [50, 196],
    ],
    eyeAngle: 0,
    wireWidth: 13,
  },
} satisfies Record<string, Hook>;
