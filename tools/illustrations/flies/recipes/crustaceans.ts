import { darkenColor, lightenColor } from '../../shared/color';
import { HOOKS } from '../hooks';
import { COLORS, createHenFiber, createPlume, PEARL } from '../materials';
import { createBack, createBody, createThreadHead } from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createScud(color: string): Recipe {
  const legs = createHenFiber(lightenColor(color, 0.15));
  return {
    hook: HOOKS.scud,
    parts: [
      createTail({
        material: legs,
        length: 105,
        count: 12,
        angle: 116,
        spread: 16,
      }),
      createTuft({
        material: legs,
        position: 0.93,
        angle: -2,
        spread: 12,
        length: 135,
        count: 6,
        curl: 18,
      }),
      ...[0.24, 0.36, 0.48, 0.6, 0.72, 0.84].map((position) =>
        createTuft({
          material: legs,
          position,
          angle: 20 + position * 100,
          spread: 18,
          length: 120,
          count: 10,
          rootWidth: 36,
          curl: 18,
          minLengthRatio: 0.65,
        })
      ),
      createBody({
        texture: 'dubbing',
        color,
        shellColor: darkenColor(color, 0.12),
        span: [0, 0.95],
        radii: [20, 62, 58, 26],
        rib: { color: darkenColor(color, 0.5), turnCount: 8, width: 5 },
      }),
      createThreadHead(color, 0.92),
    ],
  };
}

export const CRUSTACEANS: RecipeTable = {
  'scud-olive': createScud('#86903F'),
  'scud-orange': createScud('#F08A35'),
  'ray-charles-gray': {
    hook: HOOKS.dry,
    parts: [
      createHackle({
        material: createPlume('#A3A4A6', 9),
        span: [0.04, 0.82],
        lengths: [66, 76],
        turnCount: 14,
        fibersPerTurn: 14,
      }),
      createBody({
        texture: 'herl',
        color: '#9B9C9E',
        span: [0, 0.88],
        radii: [30, 44, 34],
      }),
      createBack({
        texture: 'tinsel',
        ...PEARL,
        span: [-0.02, 0.9],
        heights: [14, 60, 60, 18],
        radii: [8, 20, 9],
      }),
      createBody({
        texture: 'thread',
        color: COLORS.red,
        span: [0.85, 1],
        radii: [26, 24, 12],
      }),
    ],
  },
  'cress-bug-gray': {
    hook: HOOKS.dry,
    parts: [
      createHackle({
        material: createHenFiber('#8C8B80'),
        span: [0.08, 0.8],
        lengths: [98, 98],
        turnCount: 8,
        fibersPerTurn: 16,
        curl: 18,
      }),
      createBody({
        texture: 'fur',
        color: '#85857C',
        flecks: ['#A9A89C', '#6A6B5E'],
        span: [-0.03, 0.93],
        radii: [42, 78, 40],
        rib: { color: '#55564F', turnCount: 7, width: 5 },
      }),
      createBody({
        texture: 'lacquer',
        color: '#3A3B36',
        span: [0, 0.92],
        radii: [5, 16, 6],
      }),
      createThreadHead('#55564F'),
    ],
  },
};
