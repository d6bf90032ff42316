import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createYarn,
  DEER_HAIR,
  MATERIALS,
  PHEASANT,
} from '../materials';
import { createBead } from '../parts/beads';
import { createBack, createBody, createExtension } from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createRubberLegs } from '../parts/legs';
import { createLoop } from '../parts/loops';
import { createTail } from '../parts/tufts';
import { createFeather } from '../parts/wings';
import type { RecipeTable } from '../types';

export const HOPPERS: RecipeTable = {
  'daves-hopper-yellow': {
    hook: HOOKS.longShank,
    parts: [
      createTail({
        material: createHair(COLORS.red),
        length: 165,
        count: 26,
        angle: 180,
      }),
      createLoop({
        material: createYarn('#EDC72F'),
        span: [-0.08, 0.08],
        height: 52,
        count: 30,
      }),
      createBody({
        texture: 'dubbing',
        color: '#EDC72F',
        span: [0, 0.72],
        radii: [30, 40, 36],
      }),
      createHackle({
        material: { ...MATERIALS.brownHackle, tipRatio: 0.9 },
        span: [0.06, 0.62],
        lengths: [58, 64],
        turnCount: 6,
        fibersPerTurn: 24,
      }),
      createFeather({
        shape: 'rounded',
        color: '#A98455',
        barColor: '#513822',
        position: 0.76,
        offset: -26,
        angle: 185,
        length: 470,
        width: 76,
      }),
      createExtension({
        texture: 'strands',
        ...PHEASANT,
        position: 0.14,
        curve: [
          [-115, 60],
          [-70, -20],
          [2, -162],
        ],
        radii: [4, 8, 9],
      }),
      createExtension({
        texture: 'strands',
        color: '#C99A35',
        flecks: ['#8A5A24'],
        position: 0.14,
        curve: [
          [-6, -160],
          [320, 8],
        ],
        radii: [9, 16, 34, 14],
      }),
      createHackle({
        material: MATERIALS.deerHair,
        span: [0.73, 0.77],
        lengths: [160, 150],
        turnCount: 2,
        sweep: 42,
      }),
      createBody({
        texture: 'spunHair',
        ...DEER_HAIR,
        span: [0.71, 0.98],
        radii: [64, 68, 52],
      }),
    ],
  },
  'morrish-hopper-tan': {
    hook: HOOKS.longShank,
    parts: [
      createBack({
        texture: 'foam',
        color: '#E6D2A0',
        span: [-0.16, 0.98],
        heights: [34, 0, 0, 8],
        radii: [10, 46, 36, 34],
      }),
      createBack({
        texture: 'foam',
        color: '#B98C52',
        span: [-0.22, 1],
        heights: [54, 50, 46, 50],
        radii: [8, 50, 26, 42],
      }),
      createBack({
        texture: 'foam',
        color: '#FF6A14',
        span: [0.58, 0.79],
        heights: [96, 76, 88],
        radii: [19, 13, 17],
      }),
      createExtension({
        texture: 'strands',
        color: COLORS.brown,
        position: 0.7,
        curve: [
          [0, -100],
          [1, 38],
        ],
        radii: [8, 8],
      }),
      createExtension({
        texture: 'lacquer',
        color: '#C9482C',
        position: 0.14,
        curve: [
          [-130, 40],
          [2, -172],
        ],
        radii: [6, 7],
      }),
      createExtension({
        texture: 'strands',
        color: '#D9B672',
        position: 0.14,
        curve: [
          [-8, -172],
          [312, -14],
        ],
        radii: [13, 15],
        rib: { color: '#4A3018', turnCount: 7, width: 8 },
      }),
      createRubberLegs({
        color: '#D9B672',
        barColor: '#4A3018',
        position: 0.7,
        angles: [48, 122],
        length: 185,
      }),
      createBead({
        color: COLORS.black,
        position: 0.9,
        radius: 19,
        offset: -52,
      }),
    ],
  },
};
