import { HOOKS } from '../hooks';
import { COLORS, createYarn } from '../materials';
import { createBead, createYarnBall } from '../parts/beads';
import { createBody, createExtension, createThreadHead } from '../parts/bodies';
import { createVeil } from '../parts/loops';
import type { Recipe, RecipeTable } from '../types';

function createGloBug(color: string, yolkColor: string): Recipe {
  return {
    hook: HOOKS.egg,
    parts: [
      createThreadHead(color, 0.8),
      createYarnBall({ color, position: 0.42, radius: 104, offset: -14 }),
      createYarnBall({
        color: yolkColor,
        position: 0.56,
        radius: 30,
        offset: -48,
      }),
    ],
  };
}

function createSanJuanWorm(color: string, threadColor: string): Recipe {
  const chenille = { texture: 'chenille', color } as const;
  return {
    hook: HOOKS.scud,
    parts: [
      createExtension({
        ...chenille,
        position: 0.28,
        curve: [
          [-260, -20],
          [-170, -60],
          [-110, 110],
          [12, -10],
        ],
        radii: [7, 24, 20, 20],
      }),
      createExtension({
        ...chenille,
        position: 0.88,
        curve: [
          [-12, -4],
          [90, 10],
          [90, -150],
          [220, -130],
        ],
        radii: [20, 20, 24, 7],
      }),
      createBody({ ...chenille, span: [0.25, 0.91], radii: [21, 21] }),
      ...[0.28, 0.86].map((position) =>
        createBody({
          texture: 'thread',
          color: threadColor,
          span: [position - 0.04, position + 0.04],
          radii: [22, 22],
        })
      ),
    ],
  };
}

const SILICONE = { texture: 'lacquer', color: '#FA6E9B' } as const;

export const EGGS_AND_WORMS: RecipeTable = {
  'glo-bug-orange': createGloBug('#FB8A24', '#DA2A1C'),
  'glo-bug-pink': createGloBug('#FA96B0', '#E8354A'),
  'nuke-egg-yellow': {
    hook: HOOKS.egg,
    parts: [
      createYarnBall({
        color: '#FA9A12',
        position: 0.4,
        radius: 70,
        offset: 0,
      }),
      createVeil(createYarn('#FBE262'), [-0.5, 0.9], [24, 118, 128, 70]),
      createThreadHead(COLORS.orange, 0.78),
    ],
  },
  'san-juan-worm-red': createSanJuanWorm(COLORS.red, '#8E1418'),
  'san-juan-worm-brown': createSanJuanWorm('#8E5A3A', '#B5482F'),
  'squirmy-wormy-pink': {
    hook: HOOKS.jig,
    parts: [
      createExtension({
        ...SILICONE,
        position: 0.9,
        curve: [
          [0, 0],
          [-20, -230],
          [150, -40],
          [140, -230],
          [240, -190],
        ],
        radii: [18, 18, 14],
      }),
      createExtension({
        ...SILICONE,
        position: 0.1,
        curve: [
          [-270, -150],
          [-120, -270],
          [-250, 10],
          [-90, -10],
          [20, 0],
        ],
        radii: [14, 18, 18],
      }),
      createBody({
        ...SILICONE,
        span: [0, 0.95],
        radii: [26, 31, 31],
        rib: { color: '#E8578A', turnCount: 9, width: 4 },
      }),
      createBead({
        color: COLORS.copper,
        position: 0.99,
        radius: 48,
        offset: 8,
      }),
    ],
  },
};
