import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createPlume,
  createYarn,
  DEER_HAIR,
  MATERIALS,
  PEACOCK,
} from '../materials';
import { createBody, createThreadHead } from '../parts/bodies';
import { createHackle, createParachute } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createPost } from '../parts/wings';
import type { Recipe, RecipeTable } from '../types';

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

export const FLOATING_EMERGERS: RecipeTable = {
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
