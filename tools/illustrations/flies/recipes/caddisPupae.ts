import { lightenColor } from '../../shared/color';
import { HOOKS } from '../hooks';
import { COLORS, createYarn, HARES_MASK, MATERIALS } from '../materials';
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

export const CADDIS_PUPAE: RecipeTable = {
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
