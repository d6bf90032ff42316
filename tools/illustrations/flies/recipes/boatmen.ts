import { HOOKS } from '../hooks';
import { COLORS, PEARL, PHEASANT } from '../materials';
import { createBead } from '../parts/beads';
import { createBack, createBody } from '../parts/bodies';
import { createRubberLegs } from '../parts/legs';
import type { RecipeTable } from '../types';

export const BOATMEN: RecipeTable = {
  'water-boatman-tan': {
    hook: HOOKS.dry,
    parts: [
      createRubberLegs({
        color: '#6B4E2C',
        position: 0.58,
        angles: [-130],
        length: 225,
      }),
      createBody({
        texture: 'dubbing',
        color: '#CDB07A',
        flecks: ['#E6D9B8'],
        span: [0, 0.84],
        radii: [32, 72, 42],
        rib: { color: COLORS.silver, turnCount: 5 },
      }),
      createBack({
        texture: 'strands',
        ...PHEASANT,
        span: [-0.03, 0.86],
        heights: [12, 66, 66, 26],
        radii: [8, 34, 14],
      }),
      createRubberLegs({
        color: '#6B4E2C',
        position: 0.6,
        angles: [136],
        length: 190,
      }),
      createBead({ color: COLORS.silver, radius: 39 }),
    ],
  },
  'floating-boatman-tan': {
    hook: HOOKS.dry,
    parts: [
      createRubberLegs({
        color: COLORS.tan,
        barColor: '#3A2A1C',
        position: 0.52,
        angles: [-58],
        length: 235,
      }),
      createBody({
        texture: 'chenille',
        ...PEARL,
        span: [0.02, 0.86],
        radii: [30, 56, 32],
      }),
      createBack({
        texture: 'foam',
        color: '#B98F56',
        span: [-0.07, 0.86],
        heights: [10, 62, 58, 16],
        radii: [16, 50, 24],
        rib: { color: '#5E4022', turnCount: 8, width: 4 },
      }),
      createBack({
        texture: 'foam',
        color: '#B98F56',
        span: [0.78, 1],
        heights: [16, 14],
        radii: [34, 40, 28],
      }),
      createBead({ color: '#8E2018', position: 0.91, radius: 15, offset: -20 }),
      createRubberLegs({
        color: COLORS.tan,
        barColor: '#3A2A1C',
        position: 0.52,
        angles: [52],
        length: 235,
      }),
    ],
  },
};
