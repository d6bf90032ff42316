import { HOOKS } from '../hooks';
import {
  COLORS,
  createHenFiber,
  createPlume,
  MATERIALS,
  PHEASANT,
} from '../materials';
import { createBead } from '../parts/beads';
import {
  createBack,
  createBody,
  createThreadHead,
  createWingCase,
} from '../parts/bodies';
import { createTail, createTuft } from '../parts/tufts';
import type { RecipeTable } from '../types';

export const MAYFLY_NYMPHS: RecipeTable = {
  'hex-nymph-tan': {
    hook: HOOKS.curvedLongShank,
    rotation: -10,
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
      createBack({
        texture: 'strands',
        ...PHEASANT,
        span: [0.01, 0.64],
        heights: [14, 34, 38, 30],
        radii: [5, 11, 11],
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
