import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHenFiber,
  createYarn,
  MATERIALS,
  PEACOCK,
} from '../materials';
import { createBack, createBody, createThreadHead } from '../parts/bodies';
import { createParachute, createSoftHackle } from '../parts/hackles';
import { createRubberLegs } from '../parts/legs';
import { createTuft, moveBehindHook } from '../parts/tufts';
import { createPost } from '../parts/wings';
import type { Recipe, RecipeTable } from '../types';

function createParachuteAnt(color: string, hackle: Material): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createBody({ texture: 'thread', color, span: [0.3, 1], radii: [11, 11] }),
      createBody({
        texture: 'dubbing',
        color,
        span: [-0.04, 0.42],
        radii: [40, 72, 38],
      }),
      createPost(MATERIALS.whiteYarn, 0.72),
      createBody({
        texture: 'dubbing',
        color,
        span: [0.66, 0.95],
        radii: [30, 46, 28],
      }),
      createParachute(hackle, 0.72, 175, 34),
    ],
  };
}

export const ANTS_AND_BEETLES: RecipeTable = {
  'sunken-ant-black': {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'thread',
        color: COLORS.black,
        span: [0.3, 1],
        radii: [12, 12],
      }),
      moveBehindHook(createSoftHackle(createHenFiber('#5A3820'), 0.6, 165, 8)),
      createBody({
        texture: 'lacquer',
        color: '#19181C',
        span: [-0.04, 0.46],
        radii: [42, 78, 42],
      }),
      createBody({
        texture: 'lacquer',
        color: '#19181C',
        span: [0.67, 0.98],
        radii: [34, 52, 32],
      }),
    ],
  },
  'parachute-ant-black': createParachuteAnt(
    COLORS.black,
    MATERIALS.grizzlyHackle
  ),
  'parachute-ant-rust': createParachuteAnt(COLORS.rust, MATERIALS.gingerHackle),
  'foam-beetle-black': {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.02, 0.78],
        radii: [30, 50, 30],
      }),
      createThreadHead(COLORS.black, 0.74),
      createTuft({
        material: createYarn('#FF6A14'),
        position: 0.77,
        offset: -36,
        angle: -98,
        spread: 22,
        length: 110,
        count: 70,
      }),
      createBack({
        texture: 'foam',
        color: '#2B2A30',
        span: [-0.09, 0.8],
        heights: [6, 74, 70, 22],
        radii: [22, 58, 48, 22],
      }),
      createBack({
        texture: 'foam',
        color: '#2B2A30',
        span: [0.75, 1],
        heights: [24, 44],
        radii: [20, 36, 28],
      }),
      createRubberLegs({
        color: '#35343A',
        position: 0.74,
        angles: [50, 104, 142],
        length: 170,
      }),
    ],
  },
};
