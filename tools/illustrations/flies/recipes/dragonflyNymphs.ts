import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createHenFiber,
  createPlume,
  MATERIALS,
} from '../materials';
import { createBead } from '../parts/beads';
import { createBody, createWingCase } from '../parts/bodies';
import { createTail, createTuft } from '../parts/tufts';
import type { RecipeTable } from '../types';

export const DRAGONFLY_NYMPHS: RecipeTable = {
  'gomphus-olive': {
    hook: HOOKS.nymph,
    parts: [
      createTail({
        material: createHair('#5F6629'),
        length: 80,
        count: 16,
        spread: 16,
      }),
      createBody({
        texture: 'spunHair',
        color: COLORS.olive,
        flecks: ['#565E24', '#98994A'],
        span: [-0.04, 0.74],
        radii: [44, 122, 48],
      }),
      ...[-136, 128].map((angle) =>
        createTuft({
          material: MATERIALS.pheasantTail,
          position: 0.76,
          angle,
          spread: 10,
          length: 235,
          count: 6,
          curl: Math.sign(angle) * 34,
        })
      ),
      createBody({
        texture: 'spunHair',
        color: '#646C2A',
        span: [0.73, 0.98],
        radii: [44, 54, 30],
      }),
      createBead({
        color: COLORS.black,
        position: 0.89,
        radius: 21,
        offset: -16,
      }),
    ],
  },
  'marabou-damsel-olive': {
    hook: HOOKS.nymph,
    parts: [
      createTail({
        material: createPlume('#8A9A35'),
        length: 340,
        count: 40,
        spread: 9,
        curl: 16,
        minLengthRatio: 0.55,
      }),
      createBody({
        texture: 'herl',
        color: '#8A9A35',
        span: [0, 0.68],
        radii: [16, 20, 24],
        rib: { color: COLORS.gold, turnCount: 7, width: 5 },
      }),
      createTuft({
        material: createHenFiber('#99A04A', '#4C5220'),
        position: 0.82,
        angle: 122,
        spread: 24,
        length: 150,
        count: 10,
        curl: 20,
      }),
      createBody({
        texture: 'dubbing',
        color: '#7C8C2E',
        span: [0.62, 0.99],
        radii: [30, 42, 22],
      }),
      createWingCase({
        texture: 'strands',
        color: '#4E5A1F',
        span: [0.6, 0.9],
        thoraxRadius: 34,
      }),
      createBead({
        color: COLORS.black,
        position: 0.9,
        radius: 23,
        offset: -10,
      }),
    ],
  },
};
