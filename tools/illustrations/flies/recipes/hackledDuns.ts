import { HOOKS } from '../hooks';
import { COLORS, createHair, createRoosterFiber } from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createFeatherPair } from '../parts/wings';
import type { RecipeTable } from '../types';

export const HACKLED_DUNS: RecipeTable = {
  'light-cahill-cream': {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: createRoosterFiber('#D8B273'),
        length: 265,
        count: 15,
        spread: 6,
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.cream,
        flecks: ['#D6BA7C'],
        span: [0, 0.9],
        radii: [12, 28, 22],
      }),
      ...createFeatherPair({
        shape: 'rounded',
        color: '#DDBF78',
        barColor: '#6E5430',
        position: 0.75,
        angle: -90,
        separation: 22,
        length: 265,
        width: 72,
      }),
      createHackle({
        material: createRoosterFiber('#D6AE6C'),
        span: [0.65, 0.87],
        lengths: [185, 185],
        turnCount: 5,
      }),
      createThreadHead(COLORS.cream),
    ],
  },
  'gray-wulff-gray': {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: createHair('#8A6A48', '#3A2C1E'),
        length: 250,
        count: 36,
        spread: 7,
        rootWidth: 16,
      }),
      createBody({
        texture: 'dubbing',
        color: '#7D8188',
        span: [0, 0.9],
        radii: [19, 40, 24],
      }),
      createHackle({
        material: createRoosterFiber('#6F7782'),
        span: [0.58, 0.87],
        lengths: [185, 185],
        turnCount: 7,
      }),
      ...[-106, -74].map((angle) =>
        createTuft({
          material: createHair('#9A7650', '#3A2C1E'),
          position: 0.73,
          offset: -18,
          angle,
          spread: 9,
          length: 245,
          count: 44,
        })
      ),
      createThreadHead(COLORS.black),
    ],
  },
};
