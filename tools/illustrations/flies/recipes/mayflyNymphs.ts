import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createHenFiber,
  createPlume,
  HARES_MASK,
  MATERIALS,
  PEACOCK,
  PEARL,
  PHEASANT,
} from '../materials';
import { createBead } from '../parts/beads';
import {
  createBack,
  createBody,
  createThreadHead,
  createWingCase,
} from '../parts/bodies';
import { createSoftHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createBiotTails, createFeatherPair } from '../parts/wings';
import type { Recipe, RecipeTable } from '../types';

function createCopperJohn(wireColor: string): Recipe {
  return {
    hook: HOOKS.nymph,
    parts: [
      ...createBiotTails('#6B3E1F'),
      createBody({
        texture: 'wire',
        color: wireColor,
        span: [0, 0.58],
        radii: [15, 24, 33],
      }),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.52, 0.85],
        radii: [38, 48, 38],
      }),
      createWingCase({
        texture: 'lacquer',
        color: '#1C1A1C',
        span: [0.49, 0.88],
        thoraxRadius: 46,
      }),
      createBack({
        texture: 'tinsel',
        ...PEARL,
        span: [0.52, 0.85],
        heights: [38, 70, 70, 40],
        radii: [3, 7, 3],
      }),
      createTuft({
        material: MATERIALS.partridge,
        position: 0.82,
        angle: 146,
        spread: 17,
        length: 155,
        count: 11,
      }),
      createBead({ color: COLORS.gold }),
    ],
  };
}

export const MAYFLY_NYMPHS: RecipeTable = {
  'pheasant-tail-brown': {
    hook: HOOKS.nymph,
    parts: [
      createTail({ material: MATERIALS.pheasantTail, length: 215, count: 6 }),
      createBody({
        texture: 'herl',
        ...PHEASANT,
        span: [0, 0.62],
        radii: [12, 18, 29],
        rib: { color: COLORS.copper, turnCount: 6 },
      }),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.57, 0.92],
        radii: [34, 48, 30],
      }),
      createWingCase({
        texture: 'strands',
        ...PHEASANT,
        span: [0.54, 0.93],
        thoraxRadius: 40,
      }),
      createTuft({
        material: MATERIALS.pheasantTail,
        position: 0.9,
        angle: 140,
        spread: 20,
        length: 160,
        count: 6,
      }),
      createBody({
        texture: 'wire',
        color: COLORS.copper,
        span: [0.89, 1],
        radii: [22, 20, 12],
      }),
    ],
  },
  'hares-ear-tan': {
    hook: HOOKS.nymph,
    parts: [
      createTail({
        material: { ...createHair(HARES_MASK.color, '#3A2B1C'), width: 4 },
        length: 175,
        count: 34,
        spread: 14,
        minLengthRatio: 0.6,
      }),
      createBody({
        texture: 'dubbing',
        ...HARES_MASK,
        span: [0, 0.56],
        radii: [17, 28, 38],
        rib: { color: COLORS.gold, turnCount: 5, width: 9 },
      }),
      createTuft({
        material: MATERIALS.coqDeLeon,
        position: 0.7,
        angle: 118,
        spread: 36,
        length: 125,
        count: 26,
        rootWidth: 70,
        minLengthRatio: 0.6,
      }),
      createBody({
        texture: 'fur',
        ...HARES_MASK,
        span: [0.5, 0.85],
        radii: [42, 54, 42],
      }),
      createWingCase({
        texture: 'strands',
        color: '#4A3A2C',
        flecks: ['#7A6248'],
        span: [0.48, 0.87],
        thoraxRadius: 54,
      }),
      createBead({ color: COLORS.gold }),
    ],
  },
  'copper-john-red': createCopperJohn(COLORS.red),
  'copper-john-black': createCopperJohn('#3B3B44'),
  'frenchie-brown': {
    hook: HOOKS.jig,
    parts: [
      createTail({
        material: MATERIALS.coqDeLeon,
        length: 195,
        count: 9,
        spread: 7,
      }),
      createBody({
        texture: 'herl',
        ...PHEASANT,
        span: [0, 0.76],
        radii: [12, 20, 31],
        rib: { color: COLORS.copper, turnCount: 6 },
      }),
      createBody({
        texture: 'dubbing',
        color: '#FA6F94',
        flecks: ['#FFA9BE', '#FF8A7A'],
        span: [0.68, 0.95],
        radii: [40, 46, 42],
      }),
      createBead({ color: COLORS.gold, position: 0.99, radius: 48, offset: 8 }),
    ],
  },
  'hex-nymph-tan': {
    hook: HOOKS.curvedLongShank,
    parts: [
      createTail({
        material: createPlume('#B39668'),
        length: 200,
        count: 14,
        angle: 176,
      }),
      ...[0.16, 0.26, 0.36, 0.46, 0.56].map((position) =>
        createTuft({
          material: createPlume('#8D8274', 16),
          position,
          angle: -116,
          spread: 14,
          length: 115,
          count: 6,
          curl: -36,
        })
      ),
      createBody({
        texture: 'dubbing',
        color: '#DDC38A',
        span: [0, 0.64],
        radii: [18, 34, 38],
        rib: { color: COLORS.copper, turnCount: 7 },
      }),
      createBody({
        texture: 'dubbing',
        color: '#D5B474',
        span: [0.6, 0.93],
        radii: [42, 54, 32],
      }),
      createTuft({
        material: createHenFiber('#A9763F', '#5A3A1E'),
        position: 0.78,
        offset: 14,
        angle: 112,
        spread: 24,
        length: 135,
        count: 22,
        rootWidth: 110,
        curl: 22,
      }),
      createWingCase({
        texture: 'strands',
        ...PHEASANT,
        span: [0.58, 0.93],
        thoraxRadius: 45,
      }),
      createThreadHead(COLORS.brown, 0.91),
      createBead({
        color: COLORS.black,
        position: 0.91,
        radius: 17,
        offset: -10,
      }),
    ],
  },
  'prince-nymph-brown': {
    hook: HOOKS.nymph,
    parts: [
      ...createBiotTails('#84451F'),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0, 0.82],
        radii: [18, 48, 38],
        rib: { color: COLORS.gold, turnCount: 5, width: 9 },
      }),
      createSoftHackle(createHenFiber('#8E4A20'), 0.8, 160),
      ...createFeatherPair({
        shape: 'biot',
        color: '#FFFFFF',
        position: 0.84,
        offset: -32,
        angle: 194,
        separation: 13,
        length: 290,
        width: 34,
        curl: -7,
      }),
      createBead({ color: COLORS.gold }),
    ],
  },
  'perdigon-olive': {
    hook: HOOKS.jig,
    parts: [
      createTail({
        material: MATERIALS.coqDeLeon,
        length: 205,
        count: 6,
        spread: 5,
      }),
      createBody({
        texture: 'lacquer',
        color: '#FF5A14',
        span: [0.6, 0.98],
        radii: [30, 41],
      }),
      createBody({
        texture: 'tinsel',
        color: '#6E8226',
        flecks: ['#566B1C'],
        span: [0, 0.8],
        radii: [9, 20, 36],
      }),
      createBead({
        color: COLORS.silver,
        position: 0.99,
        radius: 48,
        offset: 8,
      }),
      createBack({
        texture: 'lacquer',
        color: '#141416',
        span: [0.68, 1.02],
        heights: [27, 40, 46, 34],
        radii: [4, 20, 7],
      }),
    ],
  },
  'juju-baetis-olive': {
    hook: HOOKS.emerger,
    parts: [
      createTail({
        material: MATERIALS.partridge,
        length: 160,
        count: 6,
        angle: 160,
      }),
      createBody({
        texture: 'quill',
        color: '#6F7C2B',
        span: [0, 0.72],
        radii: [10, 17, 27],
      }),
      createBody({
        texture: 'thread',
        color: '#33351F',
        span: [0.67, 0.95],
        radii: [28, 42, 22],
      }),
      createTuft({
        material: MATERIALS.partridge,
        position: 0.92,
        angle: 148,
        spread: 16,
        length: 145,
        count: 9,
      }),
      createWingCase({
        texture: 'tinsel',
        color: '#2B4F8E',
        flecks: ['#53409A', '#2C8C9A'],
        span: [0.65, 0.95],
        thoraxRadius: 31,
      }),
      createThreadHead(COLORS.black, 0.91),
    ],
  },
};
