import { darkenColor } from '../../shared/color';
import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createHenFiber,
  createPlume,
  createYarn,
  DEER_HAIR,
  MATERIALS,
  PEACOCK,
} from '../materials';
import { createBody, createThreadHead, createWingCase } from '../parts/bodies';
import { createHackle, createParachute } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createPost } from '../parts/wings';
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

function createKlinkhammer(
  color: string,
  hackle: Material,
  post: Material
): Recipe {
  return {
    hook: HOOKS.klinkhammer,
    parts: [
      createBody({
        texture: 'dubbing',
        color,
        span: [0.01, 0.76],
        radii: [10, 18, 27],
      }),
      createPost(post, 0.83),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.71, 0.95],
        radii: [27, 38, 22],
      }),
      createParachute(hackle, 0.83, 215),
      createThreadHead(COLORS.brown, 0.94),
    ],
  };
}

function createQuigleyCripple(color: string, shuckColor: string): Recipe {
  return {
    hook: HOOKS.dry,
    rotation: -24,
    parts: [
      createTail({ material: createPlume(shuckColor), length: 185, count: 16 }),
      createBody({
        texture: 'herl',
        color: shuckColor,
        span: [0, 0.52],
        radii: [15, 21, 25],
        rib: { color: COLORS.gold, turnCount: 5, width: 5 },
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0.48, 0.78],
        radii: [31, 42, 28],
      }),
      createTuft({
        material: { ...createHair(DEER_HAIR.color), tipRatio: 1 },
        position: 0.8,
        offset: -18,
        angle: 204,
        spread: 14,
        length: 100,
        count: 26,
      }),
      createThreadHead(color, 0.8),
      createTuft({
        material: MATERIALS.deerHair,
        position: 0.8,
        offset: -12,
        angle: -36,
        spread: 19,
        length: 235,
        count: 70,
      }),
      createHackle({
        material: MATERIALS.grizzlyHackle,
        span: [0.77, 0.84],
        lengths: [170, 170],
        turnCount: 3,
      }),
    ],
  };
}

export const MAYFLY_EMERGERS: RecipeTable = {
  'rs2-gray': createRs2(COLORS.gray),
  'rs2-olive': createRs2(COLORS.olive),
  'barrs-emerger-yellow': createBarrsEmerger('#85592C', COLORS.yellow),
  'barrs-emerger-olive': createBarrsEmerger('#6B6A2B', '#8C9290'),
  'klinkhammer-tan': createKlinkhammer(
    COLORS.tan,
    MATERIALS.brownHackle,
    MATERIALS.whiteYarn
  ),
  'klinkhammer-olive': createKlinkhammer(
    COLORS.olive,
    MATERIALS.dunHackle,
    createYarn(COLORS.pink)
  ),
  'quigley-cripple-yellow': createQuigleyCripple(COLORS.yellow, '#96622F'),
  'quigley-cripple-olive': createQuigleyCripple('#8A9638', '#5C5E27'),
};
