import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createRoosterFiber,
  MATERIALS,
} from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createFeatherPair } from '../parts/wings';
import type { RecipeTable } from '../types';

export const SMALL_STONEFLIES: RecipeTable = {
  'yellow-sally-yellow': {
    hook: HOOKS.nymph,
    parts: [
      createBody({
        texture: 'thread',
        color: '#E2362A',
        span: [-0.01, 0.2],
        radii: [19, 26],
      }),
      createBody({
        texture: 'dubbing',
        color: '#F2D53C',
        span: [0.14, 0.92],
        radii: [24, 30, 22],
      }),
      createTuft({
        material: createHair('#E6D29A', '#B3945A'),
        position: 0.72,
        offset: -20,
        angle: 191,
        spread: 8,
        length: 370,
        count: 80,
      }),
      createHackle({
        material: createRoosterFiber('#D9AC55'),
        span: [0.7, 0.88],
        lengths: [155, 150],
        turnCount: 4,
      }),
      createThreadHead('#F2D53C'),
    ],
  },
  'little-black-stone-black': {
    hook: HOOKS.nymph,
    parts: [
      createTail({
        material: MATERIALS.mooseHair,
        length: 150,
        count: 2,
        angle: 178,
        spread: 12,
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.black,
        span: [0, 0.92],
        radii: [16, 27, 22],
      }),
      ...createFeatherPair({
        shape: 'rounded',
        color: '#777C84',
        position: 0.76,
        offset: -22,
        angle: 187,
        separation: 5,
        length: 420,
        width: 56,
      }),
      createHackle({
        material: MATERIALS.blackHackle,
        span: [0.7, 0.87],
        lengths: [140, 140],
        turnCount: 3,
      }),
      createTuft({
        material: MATERIALS.mooseHair,
        position: 0.93,
        angle: -34,
        spread: 14,
        length: 135,
        count: 2,
      }),
      createThreadHead(COLORS.black),
    ],
  },
};
