import { HOOKS } from '../hooks';
import { COLORS, MATERIALS } from '../materials';
import { createBead } from '../parts/beads';
import { createBack, createBody, createExtension } from '../parts/bodies';
import { createParachute } from '../parts/hackles';
import { createRubberLegs } from '../parts/legs';
import { createFeatherPair } from '../parts/wings';
import type { RecipeTable } from '../types';

const DRAGONFLY_WING = {
  shape: 'pointed',
  color: '#DCE8F0',
  offset: -24,
  length: 400,
  width: 88,
} as const;

export const DRAGONFLY_ADULTS: RecipeTable = {
  'foam-dragonfly-blue': {
    hook: HOOKS.dry,
    parts: [
      ...createFeatherPair({
        ...DRAGONFLY_WING,
        position: 0.52,
        angle: -134,
        separation: 17,
      }),
      ...createFeatherPair({
        ...DRAGONFLY_WING,
        position: 0.64,
        angle: -88,
        separation: 17,
      }),
      createExtension({
        texture: 'foam',
        color: COLORS.blue,
        position: 0.45,
        curve: [
          [-560, -50],
          [-260, -18],
          [0, -12],
        ],
        radii: [18, 25, 34],
        rib: { color: '#16181E', turnCount: 8, width: 13 },
      }),
      createRubberLegs({
        color: COLORS.black,
        position: 0.62,
        angles: [52, 98, 132],
        length: 145,
      }),
      createBack({
        texture: 'foam',
        color: '#2378C2',
        span: [0.34, 0.82],
        heights: [10, 10],
        radii: [42, 62, 42],
      }),
      createBack({
        texture: 'foam',
        color: COLORS.blue,
        span: [0.77, 1],
        heights: [14, 14],
        radii: [42, 42],
      }),
      createBead({ color: '#17466B', position: 0.9, radius: 31, offset: -28 }),
    ],
  },
  'braided-butt-damsel-blue': {
    hook: HOOKS.egg,
    parts: [
      createExtension({
        texture: 'thread',
        color: '#3BA5E8',
        position: 0.2,
        curve: [
          [-470, -62],
          [-220, -8],
          [0, -6],
        ],
        radii: [12, 13, 15],
        rib: { color: '#16181E', turnCount: 8, width: 13 },
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.blue,
        span: [0.05, 0.98],
        radii: [22, 40, 22],
      }),
      createExtension({
        texture: 'strands',
        color: COLORS.blue,
        position: 0.35,
        curve: [
          [0, -10],
          [-10, -110],
          [90, -90],
          [122, -10],
        ],
        radii: [14, 20, 13],
      }),
      createParachute(MATERIALS.grizzlyHackle, 0.35, 225),
      createBead({
        color: COLORS.black,
        position: 0.86,
        radius: 20,
        offset: -8,
      }),
    ],
  },
};
