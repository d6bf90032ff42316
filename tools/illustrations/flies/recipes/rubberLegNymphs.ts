import { HOOKS } from '../hooks';
import { COLORS } from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createRubberLegs } from '../parts/legs';
import { moveBehindHook } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createPatsRubberLegs(
  color: string,
  flecks: string[],
  legColor: string
): Recipe {
  const rubber = { color: legColor, barColor: '#1C1714' };
  return {
    hook: HOOKS.longShank,
    rotation: -12,
    parts: [
      createRubberLegs({
        ...rubber,
        position: 0.04,
        angles: [174, 208],
        length: 190,
      }),
      moveBehindHook(
        createRubberLegs({
          ...rubber,
          position: 0.93,
          angles: [-52, -24],
          length: 170,
        })
      ),
      createRubberLegs({
        ...rubber,
        position: 0.5,
        angles: [-128, 124],
        length: 235,
      }),
      createRubberLegs({
        ...rubber,
        position: 0.63,
        angles: [-104, 104],
        length: 230,
      }),
      createRubberLegs({
        ...rubber,
        position: 0.76,
        angles: [-64, 62],
        length: 225,
      }),
      createBody({
        texture: 'chenille',
        color,
        flecks,
        span: [0, 0.93],
        radii: [36, 44, 52, 42],
      }),
      createThreadHead(color, 0.92),
    ],
  };
}

export const RUBBER_LEG_NYMPHS: RecipeTable = {
  'pats-rubber-legs-black': createPatsRubberLegs(
    COLORS.black,
    ['#35343B'],
    '#3B3A40'
  ),
  'pats-rubber-legs-brown': createPatsRubberLegs(
    COLORS.brown,
    ['#9A6232', '#2F2118'],
    '#A36B35'
  ),
};
