import { HOOKS } from '../hooks';
import { COLORS, createYarn, MATERIALS } from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createParachute } from '../parts/hackles';
import { createSplitTails, createTail } from '../parts/tufts';
import { createPost } from '../parts/wings';
import type { RecipeTable } from '../types';

const ADAMS_HACKLES = [MATERIALS.grizzlyHackle, MATERIALS.brownHackle];

export const PARACHUTE_DUNS: RecipeTable = {
  'parachute-bwo-olive': {
    hook: HOOKS.dry,
    parts: [
      createSplitTails(COLORS.dun),
      createPost(createYarn('#5C6573'), 0.72),
      createBody({
        texture: 'dubbing',
        color: COLORS.olive,
        span: [0, 0.93],
        radii: [11, 17, 42, 21],
      }),
      createParachute(MATERIALS.dunHackle, 0.72, 200),
      createThreadHead(COLORS.olive),
    ],
  },
  'parachute-adams-gray': {
    hook: HOOKS.dry,
    parts: [
      ...ADAMS_HACKLES.map((material) =>
        createTail({ material, length: 250, count: 9, spread: 7 })
      ),
      createPost(MATERIALS.whiteYarn, 0.72),
      createBody({
        texture: 'dubbing',
        color: COLORS.gray,
        span: [0, 0.93],
        radii: [12, 20, 43, 21],
      }),
      ...ADAMS_HACKLES.map((material) =>
        createParachute(material, 0.72, 205, 28)
      ),
      createThreadHead('#4A4A4E'),
    ],
  },
};
