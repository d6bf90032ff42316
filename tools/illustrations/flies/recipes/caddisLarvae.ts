import { HOOKS } from '../hooks';
import { COLORS, createHenFiber, MATERIALS } from '../materials';
import { createBead } from '../parts/beads';
import { createBody, createThreadHead } from '../parts/bodies';
import { createTuft } from '../parts/tufts';
import type { RecipeTable } from '../types';

export const CADDIS_LARVAE: RecipeTable = {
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
};
