import { HOOKS } from '../hooks';
import { COLORS, createYarn, MATERIALS, PEACOCK } from '../materials';
import { createBody, createExtension, createThreadHead } from '../parts/bodies';
import { createHackle, createParachute } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import type { RecipeTable } from '../types';

export const MIDGE_DRIES: RecipeTable = {
  'brooks-sprout-midge-black': {
    hook: HOOKS.klinkhammer,
    parts: [
      createTail({
        material: createYarn('#9A7B52'),
        length: 125,
        count: 12,
        angle: 142,
      }),
      createBody({
        texture: 'thread',
        color: COLORS.black,
        span: [0.02, 0.76],
        radii: [10, 15, 21],
      }),
      createExtension({
        texture: 'foam',
        color: '#FFFFFF',
        position: 0.83,
        curve: [
          [0, 0],
          [1, -150],
        ],
        radii: [12, 24, 46, 36],
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.black,
        span: [0.71, 0.95],
        radii: [26, 36, 22],
      }),
      createParachute(MATERIALS.grizzlyHackle, 0.83, 170),
      createThreadHead(COLORS.black, 0.94),
    ],
  },
  'griffiths-gnat-black': {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0, 0.91],
        radii: [27, 38, 27],
      }),
      createHackle({
        material: MATERIALS.grizzlyHackle,
        span: [0.05, 0.85],
        lengths: [145, 160],
        turnCount: 6,
        fibersPerTurn: 30,
      }),
      createThreadHead(COLORS.black),
    ],
  },
  'matts-midge-black': {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'thread',
        color: COLORS.black,
        span: [0, 0.92],
        radii: [12, 19, 21],
      }),
      createTuft({
        material: MATERIALS.whiteYarn,
        position: 0.7,
        offset: -16,
        angle: 197,
        spread: 10,
        length: 280,
        count: 80,
      }),
      createHackle({
        material: MATERIALS.grizzlyHackle,
        span: [0.68, 0.87],
        lengths: [165, 165],
        turnCount: 4,
      }),
      createThreadHead(COLORS.black),
    ],
  },
};
