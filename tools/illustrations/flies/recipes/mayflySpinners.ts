import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createRoosterFiber,
  createYarn,
  MATERIALS,
} from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createTail, createTuft } from '../parts/tufts';
import type { Part, RecipeTable } from '../types';

/** Spent wings are drawn from above, since they are edge-on in side view. */
function createSpentWings(
  material: Material,
  position: number,
  length: number
): Part[] {
  const wing = {
    material,
    position,
    length,
    spread: 20,
    count: 90,
    rootWidth: 18,
  };
  return [
    createTuft({ ...wing, angle: -96 }),
    createTuft({ ...wing, angle: 94 }),
  ];
}

function createSpinnerTails(color: string, length: number): Part {
  return createTail({
    material: { ...createRoosterFiber(color), width: 5 },
    angle: 184,
    length,
    count: 3,
    spread: 16,
  });
}

export const MAYFLY_SPINNERS: RecipeTable = {
  'rusty-spinner-rust': {
    hook: HOOKS.dry,
    parts: [
      createSpinnerTails(COLORS.dun, 290),
      createBody({
        texture: 'quill',
        color: COLORS.rust,
        span: [0, 0.68],
        radii: [10, 17, 24],
      }),
      ...createSpentWings(MATERIALS.whiteYarn, 0.76, 245),
      createBody({
        texture: 'dubbing',
        color: COLORS.rust,
        span: [0.62, 0.92],
        radii: [27, 40, 23],
      }),
      createThreadHead(COLORS.rust),
    ],
  },
  'coffin-fly-cream': {
    hook: HOOKS.longShank,
    parts: [
      createSpinnerTails(COLORS.black, 300),
      createBody({
        texture: 'foam',
        color: '#FFFDF4',
        span: [-0.02, 0.7],
        radii: [17, 30, 31],
        rib: { color: '#D9D2BC', turnCount: 8, width: 4 },
      }),
      ...createSpentWings(createRoosterFiber('#77787A', '#1F1E20'), 0.78, 290),
      createBody({
        texture: 'dubbing',
        color: COLORS.black,
        span: [0.66, 0.94],
        radii: [32, 44, 24],
      }),
      createThreadHead(COLORS.black, 0.92),
    ],
  },
  'hi-vis-spinner-gray': {
    hook: HOOKS.dry,
    parts: [
      createSpinnerTails(COLORS.dun, 280),
      createBody({
        texture: 'quill',
        color: '#9A9A94',
        span: [0, 0.68],
        radii: [10, 17, 24],
      }),
      ...createSpentWings(createRoosterFiber('#DADCDD', '#85888C'), 0.74, 240),
      createTuft({
        material: createYarn('#FF6A14'),
        position: 0.76,
        angle: -84,
        spread: 22,
        length: 150,
        count: 70,
      }),
      createBody({
        texture: 'dubbing',
        color: '#6F706F',
        span: [0.62, 0.92],
        radii: [27, 40, 23],
      }),
      createThreadHead('#55565A'),
    ],
  },
  'trico-spinner-black': {
    hook: HOOKS.dry,
    parts: [
      createSpinnerTails(COLORS.dun, 320),
      createBody({
        texture: 'thread',
        color: COLORS.black,
        span: [0, 0.64],
        radii: [10, 14, 20],
      }),
      ...createSpentWings(MATERIALS.whiteYarn, 0.74, 225),
      createBody({
        texture: 'dubbing',
        color: COLORS.black,
        span: [0.56, 0.93],
        radii: [34, 54, 28],
      }),
      createThreadHead(COLORS.black),
    ],
  },
};
