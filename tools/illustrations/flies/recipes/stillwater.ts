import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createHenFiber,
  createPlume,
  MATERIALS,
  PEARL,
  PHEASANT,
} from '../materials';
import { createBead } from '../parts/beads';
import {
  createBack,
  createBody,
  createExtension,
  createWingCase,
} from '../parts/bodies';
import { createParachute } from '../parts/hackles';
import { createRubberLegs } from '../parts/legs';
import { createTail, createTuft } from '../parts/tufts';
import { createFeatherPair } from '../parts/wings';
import type { RecipeTable } from '../types';

const DRAGONFLY_WING = {
  shape: 'pointed',
  color: '#DCE8F0',
  offset: -24,
  length: 400,
  width: 88,
} as const;

export const STILLWATER: RecipeTable = {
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
  'water-boatman-tan': {
    hook: HOOKS.dry,
    parts: [
      createRubberLegs({
        color: '#6B4E2C',
        position: 0.58,
        angles: [-128],
        length: 215,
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
        angles: [124],
        length: 225,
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
