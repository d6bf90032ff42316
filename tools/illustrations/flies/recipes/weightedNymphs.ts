import { HOOKS } from '../hooks';
import { COLORS, MATERIALS, PEACOCK, PEARL, PHEASANT } from '../materials';
import { createBead } from '../parts/beads';
import { createBack, createBody, createWingCase } from '../parts/bodies';
import { createTail, createTuft } from '../parts/tufts';
import { createBiotTails } from '../parts/wings';
import type { Recipe, RecipeTable } from '../types';

function createCopperJohn(wireColor: string): Recipe {
  return {
    hook: HOOKS.nymph,
    parts: [
      ...createBiotTails('#6B3E1F'),
      createBody({
        texture: 'wire',
        color: wireColor,
        span: [0, 0.58],
        radii: [15, 24, 33],
      }),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.52, 0.85],
        radii: [38, 48, 38],
      }),
      createWingCase({
        texture: 'lacquer',
        color: '#1C1A1C',
        span: [0.49, 0.88],
        thoraxRadius: 46,
      }),
      createBack({
        texture: 'tinsel',
        ...PEARL,
        span: [0.52, 0.85],
        heights: [32, 62, 62, 32],
        radii: [3, 7, 3],
      }),
      createTuft({
        material: MATERIALS.partridge,
        position: 0.82,
        angle: 146,
        spread: 17,
        length: 155,
        count: 11,
      }),
      createBead({ color: COLORS.gold }),
    ],
  };
}

export const WEIGHTED_NYMPHS: RecipeTable = {
  'copper-john-red': createCopperJohn(COLORS.red),
  'copper-john-black': createCopperJohn('#3B3B44'),
  'frenchie-brown': {
    hook: HOOKS.jig,
    parts: [
      createTail({
        material: MATERIALS.coqDeLeon,
        length: 195,
        count: 9,
        spread: 7,
      }),
      createBody({
        texture: 'featherFiber',
        ...PHEASANT,
        span: [0, 0.76],
        radii: [12, 20, 31],
        rib: { color: COLORS.copper, turnCount: 6 },
      }),
      createBody({
        texture: 'dubbing',
        color: '#FA6F94',
        flecks: ['#FFA9BE', '#FF8A7A'],
        span: [0.68, 0.95],
        radii: [40, 46, 42],
      }),
      createBead({ color: COLORS.gold, position: 0.99, radius: 48, offset: 8 }),
    ],
  },
  'perdigon-olive': {
    hook: HOOKS.jig,
    parts: [
      createTail({
        material: MATERIALS.coqDeLeon,
        length: 205,
        count: 6,
        spread: 5,
      }),
      createBody({
        texture: 'lacquer',
        color: '#FF5A14',
        span: [0.6, 0.98],
        radii: [30, 41],
      }),
      createBody({
        texture: 'tinsel',
        color: '#6E8226',
        flecks: ['#566B1C'],
        span: [0, 0.8],
        radii: [9, 20, 36],
      }),
      createBead({
        color: COLORS.silver,
        position: 0.99,
        radius: 48,
        offset: 8,
      }),
      createBack({
        texture: 'lacquer',
        color: '#141416',
        span: [0.68, 1.02],
        heights: [24, 30, 34, 26],
        radii: [5, 24, 9],
      }),
    ],
  },
};
