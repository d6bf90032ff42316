import { lightenColor } from '../../shared/color';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHenFiber,
  createYarn,
  HARES_MASK,
  MATERIALS,
} from '../materials';
import { createBead } from '../parts/beads';
import { createBody, createThreadHead } from '../parts/bodies';
import { createLoop, createLoopWing } from '../parts/loops';
import { createTail, createTuft } from '../parts/tufts';
import type { Part, Recipe, RecipeTable } from '../types';

function createSparklePupaBody(color: string): Part[] {
  const material = { ...createYarn(lightenColor(color, 0.45)), width: 2.2 };
  return [
    createBody({
      texture: 'dubbing',
      color,
      span: [0.02, 0.74],
      radii: [26, 42, 30],
    }),
    ...[88, 50, -50, -88].map((height) =>
      createLoop({
        material,
        span: [0, 0.74],
        height,
        count: Math.abs(height) > 50 ? 26 : 7,
      })
    ),
  ];
}

function createDeepSparklePupa(color: string): Recipe {
  return {
    hook: HOOKS.nymph,
    parts: [
      ...createSparklePupaBody(color),
      createTuft({
        material: MATERIALS.partridge,
        position: 0.78,
        angle: 128,
        spread: 16,
        length: 190,
        count: 9,
        curl: 28,
      }),
      createBody({
        texture: 'fur',
        color: '#5A3B24',
        span: [0.67, 0.86],
        radii: [36, 42, 36],
      }),
      createBead({ color: COLORS.gold }),
    ],
  };
}

function createEmergentSparklePupa(color: string): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: createYarn(lightenColor(color, 0.3)),
        length: 185,
        count: 16,
        minLengthRatio: 0.6,
      }),
      ...createSparklePupaBody(color),
      createTuft({
        material: MATERIALS.deerHair,
        position: 0.8,
        offset: -22,
        angle: 214,
        spread: 13,
        length: 280,
        count: 48,
        curl: -8,
      }),
      createBody({
        texture: 'dubbing',
        color: '#5A3B24',
        span: [0.71, 0.95],
        radii: [34, 42, 22],
      }),
      createThreadHead(COLORS.brown, 0.92),
    ],
  };
}

export const CADDIS_SUBSURFACE: RecipeTable = {
  'cased-caddis-brown': {
    hook: HOOKS.longShank,
    parts: [
      createBody({
        texture: 'chenille',
        color: '#9CCB3B',
        span: [0.62, 0.82],
        radii: [33, 33],
      }),
      createBody({
        texture: 'gravel',
        color: '#5E4630',
        flecks: ['#A5835A', '#7D6B58', '#C7AE84', '#8A5A34', '#96918A'],
        span: [-0.02, 0.7],
        radii: [32, 50, 60],
      }),
      createTuft({
        material: createHenFiber(COLORS.black),
        position: 0.83,
        angle: 92,
        spread: 36,
        length: 125,
        count: 9,
        curl: 25,
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.black,
        span: [0.78, 0.89],
        radii: [34, 36],
      }),
      createBead({ color: '#3A3A42', position: 0.93, radius: 40 }),
    ],
  },
  'green-rock-worm-green': {
    hook: HOOKS.scud,
    parts: [
      createBody({
        texture: 'dubbing',
        color: COLORS.green,
        flecks: ['#92C846'],
        span: [-0.04, 0.78],
        radii: [19, 34, 33],
        rib: { color: '#3B5A1E', turnCount: 9 },
      }),
      createTuft({
        material: MATERIALS.partridge,
        position: 0.85,
        angle: 112,
        spread: 26,
        length: 115,
        count: 10,
        rootWidth: 30,
      }),
      createBody({
        texture: 'fur',
        color: '#3E2E20',
        span: [0.73, 0.94],
        radii: [31, 36, 25],
      }),
      createThreadHead(COLORS.black),
    ],
  },
  'deep-sparkle-pupa-orange': createDeepSparklePupa('#DF7A22'),
  'deep-sparkle-pupa-green': createDeepSparklePupa(COLORS.green),
  'deep-sparkle-pupa-tan': createDeepSparklePupa('#B48C50'),
  'emergent-sparkle-pupa-green': createEmergentSparklePupa(COLORS.green),
  'emergent-sparkle-pupa-tan': createEmergentSparklePupa('#B48C50'),
  'iris-caddis-tan': {
    hook: HOOKS.dry,
    parts: [
      createTail({ material: MATERIALS.amberYarn, length: 185, count: 34 }),
      createBody({
        texture: 'dubbing',
        color: COLORS.tan,
        span: [0, 0.76],
        radii: [20, 34, 32],
      }),
      createLoopWing(MATERIALS.whiteYarn, 0.78, 330),
      createBody({
        texture: 'fur',
        ...HARES_MASK,
        span: [0.7, 0.95],
        radii: [36, 44, 24],
      }),
      createThreadHead(COLORS.brown, 0.93),
    ],
  },
};
