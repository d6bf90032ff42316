import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHenFiber,
  HARES_MASK,
  MATERIALS,
  PEACOCK,
  PHEASANT,
} from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createSoftHackle } from '../parts/hackles';
import { createTail } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createPartridgeSpider(silkColor: string, hackle: Material): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'thread',
        color: silkColor,
        span: [0.06, 0.84],
        radii: [12, 20, 23],
      }),
      createBody({
        texture: 'dubbing',
        ...HARES_MASK,
        span: [0.73, 0.89],
        radii: [26, 30, 22],
      }),
      createSoftHackle(hackle, 0.89, 275),
      createThreadHead(silkColor, 0.88),
    ],
  };
}

export const SOFT_HACKLES: RecipeTable = {
  'partridge-and-orange-orange': createPartridgeSpider(
    COLORS.orange,
    createHenFiber('#B8935F', '#54371F')
  ),
  'partridge-and-green-green': createPartridgeSpider(
    '#3F9A45',
    createHenFiber('#BDB9AE', '#4A4641')
  ),
  'soft-hackle-pheasant-tail-brown': {
    hook: HOOKS.nymph,
    parts: [
      createTail({ material: MATERIALS.pheasantTail, length: 195, count: 5 }),
      createBody({
        texture: 'featherFiber',
        ...PHEASANT,
        span: [0, 0.68],
        radii: [12, 19, 27],
        rib: { color: COLORS.copper, turnCount: 6 },
      }),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.64, 0.88],
        radii: [30, 40, 28],
      }),
      createSoftHackle(MATERIALS.partridge, 0.9, 245),
      createThreadHead(COLORS.rust, 0.89),
    ],
  },
  'soft-hackle-hares-ear-tan': {
    hook: HOOKS.nymph,
    parts: [
      createTail({ material: MATERIALS.partridge, length: 165, count: 10 }),
      createBody({
        texture: 'dubbing',
        ...HARES_MASK,
        span: [0, 0.68],
        radii: [15, 28, 35],
        rib: { color: COLORS.gold, turnCount: 5, width: 9 },
      }),
      createBody({
        texture: 'fur',
        ...HARES_MASK,
        span: [0.62, 0.88],
        radii: [35, 42, 28],
      }),
      createSoftHackle(MATERIALS.partridge, 0.9, 245),
      createThreadHead(COLORS.brown, 0.89),
    ],
  },
  'starling-and-herl-black': {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.04, 0.86],
        radii: [24, 44, 28],
      }),
      createSoftHackle(
        {
          ...createHenFiber(COLORS.black),
          colors: ['#222228', '#2E2A40', '#1F3533'],
        },
        0.89,
        215
      ),
      createThreadHead(COLORS.black, 0.88),
    ],
  },
};
