import { darkenColor } from '../../shared/color';
import { HOOKS } from '../hooks';
import { COLORS, createHenFiber, createPlume, MATERIALS } from '../materials';
import { createBody, createThreadHead, createWingCase } from '../parts/bodies';
import { createTail, createTuft } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createRs2(color: string): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: createHenFiber(COLORS.dun),
        length: 245,
        count: 2,
        spread: 13,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0, 0.68],
        radii: [10, 17, 25],
      }),
      createTuft({
        material: createPlume('#B4B9BF', 18),
        position: 0.72,
        offset: -14,
        angle: -126,
        spread: 20,
        length: 140,
        count: 34,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0.62, 0.93],
        radii: [30, 42, 24],
      }),
      createThreadHead(darkenColor(color, 0.3)),
    ],
  };
}

function createBarrsEmerger(abdomenColor: string, thoraxColor: string): Recipe {
  return {
    hook: HOOKS.scud,
    parts: [
      createTail({
        material: { ...MATERIALS.brownHackle, tipRatio: 0.9 },
        position: 0.17,
        angle: 150,
        length: 135,
        count: 18,
        spread: 12,
      }),
      createBody({
        texture: 'dubbing',
        color: abdomenColor,
        span: [0.12, 0.7],
        radii: [12, 22, 30],
      }),
      createBody({
        texture: 'dubbing',
        color: thoraxColor,
        span: [0.65, 0.94],
        radii: [34, 48, 26],
      }),
      createWingCase({
        texture: 'strands',
        color: '#5F6368',
        span: [0.63, 0.94],
        thoraxRadius: 39,
      }),
      createTuft({
        material: { ...MATERIALS.dunHackle, tipRatio: 0.8 },
        position: 0.92,
        angle: 142,
        spread: 20,
        length: 125,
        count: 14,
      }),
      createThreadHead('#55565A', 0.91),
    ],
  };
}

export const SUNK_EMERGERS: RecipeTable = {
  'rs2-gray': createRs2(COLORS.gray),
  'rs2-olive': createRs2(COLORS.olive),
  'barrs-emerger-yellow': createBarrsEmerger('#85592C', COLORS.yellow),
  'barrs-emerger-olive': createBarrsEmerger('#6B6A2B', '#8C9290'),
};
