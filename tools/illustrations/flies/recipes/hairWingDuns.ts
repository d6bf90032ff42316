import { darkenColor } from '../../shared/color';
import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import { COLORS, createHair, MATERIALS } from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createSplitTails, createTail, createTuft } from '../parts/tufts';
import type { Part, Recipe, RecipeTable } from '../types';

function createHairFanDun(color: string, wing: Material, tail: Part): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      tail,
      createBody({
        texture: 'dubbing',
        color,
        span: [0, 0.72],
        radii: [12, 20, 28],
      }),
      createTuft({
        material: wing,
        position: 0.73,
        angle: -90,
        spread: 40,
        length: 255,
        count: 150,
        rootWidth: 34,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0.6, 0.94],
        radii: [28, 40, 19],
      }),
      createThreadHead(darkenColor(color, 0.25), 0.91),
    ],
  };
}

const SHUCK = createTail({
  material: MATERIALS.amberYarn,
  length: 215,
  count: 42,
  minLengthRatio: 0.7,
});

export const HAIR_WING_DUNS: RecipeTable = {
  'sparkle-dun-olive': createHairFanDun(
    COLORS.olive,
    createHair('#85817C', '#2E2A27'),
    SHUCK
  ),
  'sparkle-dun-yellow': createHairFanDun(
    COLORS.yellow,
    createHair('#BDAE92', '#5C4C38'),
    SHUCK
  ),
  'comparadun-tan': createHairFanDun(
    COLORS.tan,
    MATERIALS.deerHair,
    createSplitTails(COLORS.dun)
  ),
  'comparadun-rust': createHairFanDun(
    COLORS.rust,
    createHair('#75695E', '#26211D'),
    createSplitTails(COLORS.dun)
  ),
};
