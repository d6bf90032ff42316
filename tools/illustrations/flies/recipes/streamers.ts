import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createPlume,
  createRoosterFiber,
  DEER_HAIR,
  MATERIALS,
} from '../materials';
import { createBead } from '../parts/beads';
import { createBody } from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createFeather, createFeatherPair } from '../parts/wings';
import type { Recipe, RecipeTable } from '../types';

function createWoollyBugger(color: string, hackle: Material): Recipe {
  return {
    hook: HOOKS.longShank,
    rotation: -12,
    parts: [
      createTail({
        material: createPlume(color, 36),
        length: 430,
        count: 110,
        spread: 12,
        rootWidth: 44,
        angle: 198,
        curl: -14,
        minLengthRatio: 0.5,
      }),
      createTail({
        material: MATERIALS.flash,
        length: 380,
        count: 3,
        angle: 196,
        curl: -10,
      }),
      createBody({
        texture: 'chenille',
        color,
        span: [0, 0.87],
        radii: [38, 46, 44],
      }),
      createHackle({
        material: hackle,
        span: [0.07, 0.83],
        lengths: [125, 185],
        turnCount: 7,
        fibersPerTurn: 26,
        sweep: 18,
        curl: 20,
      }),
      createBead({ color: COLORS.gold, position: 0.915, radius: 49 }),
    ],
  };
}

const MOTTLED_TURKEY = {
  shape: 'pointed',
  color: '#B99463',
  barColor: '#5A3E26',
} as const;

export const STREAMERS: RecipeTable = {
  'woolly-bugger-olive': createWoollyBugger(
    '#69762A',
    createRoosterFiber('#7F8436', '#3A3F18')
  ),
  'woolly-bugger-black': createWoollyBugger(
    COLORS.black,
    createRoosterFiber('#34333A')
  ),
  'muddler-minnow-tan': {
    hook: HOOKS.longShank,
    parts: [
      createFeather({
        ...MOTTLED_TURKEY,
        position: 0.04,
        angle: 184,
        length: 215,
        width: 52,
      }),
      createBody({
        texture: 'tinsel',
        color: COLORS.gold,
        span: [0, 0.74],
        radii: [17, 21],
      }),
      createTuft({
        material: createHair('#6B5A48', '#F0EADC'),
        position: 0.72,
        offset: -14,
        angle: 186,
        spread: 5,
        length: 470,
        count: 30,
      }),
      ...createFeatherPair({
        ...MOTTLED_TURKEY,
        position: 0.74,
        offset: -18,
        angle: 195,
        separation: 5,
        curl: -12,
        length: 530,
        width: 90,
      }),
      createHackle({
        material: MATERIALS.deerHair,
        span: [0.72, 0.77],
        lengths: [205, 195],
        turnCount: 3,
        sweep: 42,
      }),
      createBody({
        texture: 'spunHair',
        ...DEER_HAIR,
        span: [0.7, 0.99],
        radii: [84, 68, 22],
      }),
    ],
  },
};
