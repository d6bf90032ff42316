import { HOOKS } from '../hooks';
import {
  COLORS,
  createPlume,
  createRoosterFiber,
  MATERIALS,
} from '../materials';
import { createBead } from '../parts/beads';
import { createBody, createThreadHead, createWingCase } from '../parts/bodies';
import { createTail, createTuft } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createZebraMidge(color: string): Recipe {
  return {
    hook: HOOKS.scud,
    parts: [
      createBody({
        texture: 'thread',
        color,
        span: [0.02, 0.88],
        radii: [12, 20, 33],
        rib: { color: COLORS.silver, turnCount: 8, width: 8 },
      }),
      createBead({ color: COLORS.silver }),
    ],
  };
}

export const MIDGE_LARVAE_AND_PUPAE: RecipeTable = {
  'zebra-midge-black': createZebraMidge(COLORS.black),
  'zebra-midge-red': createZebraMidge(COLORS.red),
  'ice-cream-cone-black': {
    hook: HOOKS.curvedLongShank,
    rotation: -18,
    parts: [
      createBody({
        texture: 'lacquer',
        color: '#1B1A1E',
        span: [-0.02, 0.92],
        radii: [11, 17, 24, 42],
        rib: { color: '#EC3330', turnCount: 8, width: 9 },
      }),
      createBead({ color: '#FFFFFF', position: 0.925, radius: 48 }),
    ],
  },
  'bloodworm-red': {
    hook: HOOKS.curvedLongShank,
    rotation: -12,
    parts: [
      createTail({
        material: createPlume(COLORS.red, 16),
        length: 135,
        count: 10,
        angle: 168,
      }),
      createBody({
        texture: 'quill',
        color: '#D01E26',
        span: [-0.02, 0.9],
        radii: [15, 22, 22],
      }),
      createBody({
        texture: 'lacquer',
        color: '#9E1219',
        span: [0.85, 1],
        radii: [24, 31, 14],
      }),
    ],
  },
  'wd-40-gray': {
    hook: HOOKS.emerger,
    parts: [
      createTail({
        material: createRoosterFiber('#D2B374', '#5A4326'),
        length: 175,
        count: 14,
        angle: 160,
      }),
      createBody({
        texture: 'thread',
        color: '#77797C',
        span: [0, 0.72],
        radii: [10, 15, 21],
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.gray,
        span: [0.66, 0.93],
        radii: [36, 54, 32],
      }),
      createWingCase({
        texture: 'strands',
        color: '#B79758',
        flecks: ['#5A4326'],
        span: [0.64, 0.94],
        thoraxRadius: 43,
      }),
      createThreadHead('#66686B', 0.91),
    ],
  },
  'top-secret-midge-brown': {
    hook: HOOKS.emerger,
    parts: [
      createBody({
        texture: 'thread',
        color: '#4E2F1B',
        span: [-0.03, 0.78],
        radii: [11, 16, 22],
        rib: { color: '#FFFFFF', turnCount: 8 },
      }),
      createTuft({
        material: MATERIALS.whiteYarn,
        position: 0.8,
        offset: -12,
        angle: -140,
        spread: 17,
        length: 125,
        count: 44,
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.rust,
        span: [0.73, 0.95],
        radii: [30, 42, 25],
      }),
      createThreadHead('#4E2F1B', 0.92),
    ],
  },
};
