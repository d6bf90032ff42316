import { HOOKS } from '../hooks';
import { COLORS, MATERIALS } from '../materials';
import { createBead } from '../parts/beads';
import {
  createBack,
  createBody,
  createThreadHead,
  createWingCase,
} from '../parts/bodies';
import { createTuft } from '../parts/tufts';
import {
  createBiotTails,
  createFeather,
  createFeatherPair,
} from '../parts/wings';
import type { RecipeTable } from '../types';

export const STONEFLY_NYMPHS: RecipeTable = {
  'kaufmanns-stone-yellow': {
    hook: HOOKS.longShank,
    rotation: -12,
    parts: [
      ...createBiotTails('#9A6228'),
      ...createFeatherPair({
        shape: 'biot',
        color: '#9A6228',
        position: 0.94,
        offset: -8,
        angle: -24,
        separation: 26,
        length: 160,
        width: 18,
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.golden,
        span: [0, 0.56],
        radii: [22, 38, 44],
        rib: { color: '#9A5A1C', turnCount: 7, width: 12 },
      }),
      createTuft({
        material: MATERIALS.gingerHackle,
        position: 0.72,
        angle: 104,
        spread: 30,
        length: 125,
        count: 46,
        rootWidth: 170,
        minLengthRatio: 0.6,
      }),
      createBody({
        texture: 'fur',
        color: COLORS.golden,
        flecks: ['#B9752A', '#EAC262'],
        span: [0.5, 0.95],
        radii: [48, 60, 36],
      }),
      ...[0.68, 0.81, 0.94].map((position) =>
        createFeather({
          shape: 'rounded',
          color: '#96693A',
          barColor: '#35241A',
          position,
          offset: -22,
          angle: 198,
          curl: -18,
          length: 135,
          width: 46,
        })
      ),
      createThreadHead(COLORS.brown, 0.92),
    ],
  },
  'iron-sally-yellow': {
    hook: HOOKS.curvedLongShank,
    parts: [
      ...createBiotTails(COLORS.golden, 172),
      createBody({
        texture: 'wire',
        color: COLORS.gold,
        span: [0, 0.62],
        radii: [16, 28, 36],
      }),
      createBack({
        texture: 'lacquer',
        color: '#1F1B18',
        span: [0.02, 0.62],
        heights: [13, 29, 33, 30],
        radii: [5, 9, 10],
      }),
      createBody({
        texture: 'fur',
        color: '#E0AE3E',
        span: [0.57, 0.89],
        radii: [40, 50, 38],
      }),
      createTuft({
        material: {
          ...MATERIALS.flash,
          colors: ['#1F1B18'],
          barColor: '#55505A',
          width: 6,
        },
        position: 0.76,
        angle: 122,
        spread: 30,
        length: 165,
        count: 4,
        rootWidth: 70,
      }),
      createWingCase({
        texture: 'lacquer',
        color: '#4A3018',
        span: [0.55, 0.76],
        thoraxRadius: 48,
      }),
      createWingCase({
        texture: 'lacquer',
        color: '#4A3018',
        span: [0.7, 0.9],
        thoraxRadius: 48,
      }),
      createBead({ color: COLORS.gold, position: 0.93 }),
    ],
  },
};
