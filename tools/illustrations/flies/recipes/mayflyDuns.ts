import { darkenColor } from '../../shared/color';
import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createHenFiber,
  createRoosterFiber,
  createYarn,
  MATERIALS,
} from '../materials';
import { createBody, createExtension, createThreadHead } from '../parts/bodies';
import { createHackle, createParachute } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createFeatherPair, createPost } from '../parts/wings';
import type { Part, Recipe, RecipeTable } from '../types';

function createHairFanDun(color: string, wing: Material, tail: Part): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      tail,
      createBody({
        texture: 'dubbing',
        color,
        span: [0, 0.72],
        radii: [12, 20, 28],
      }),
      createTuft({
        material: wing,
        position: 0.73,
        angle: -90,
        spread: 40,
        length: 255,
        count: 150,
        rootWidth: 34,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0.6, 0.94],
        radii: [28, 40, 19],
      }),
      createThreadHead(darkenColor(color, 0.25), 0.91),
    ],
  };
}

function createExtendedDrake(
  color: string,
  wing: Material,
  hackle: Material
): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createTuft({
        material: MATERIALS.mooseHair,
        position: -0.3,
        offset: -100,
        angle: 214,
        spread: 15,
        length: 190,
        count: 3,
        rootWidth: 4,
      }),
      createExtension({
        texture: 'strands',
        color,
        position: 0.6,
        curve: [
          [-372, -108],
          [-240, -4],
          [0, -4],
        ],
        radii: [12, 30, 35],
        rib: { color: COLORS.brown, turnCount: 8 },
      }),
      createTuft({
        material: wing,
        position: 0.7,
        angle: -96,
        spread: 14,
        length: 310,
        count: 90,
        rootWidth: 22,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0.5, 0.94],
        radii: [34, 46, 24],
      }),
      createParachute(hackle, 0.7, 225),
      createThreadHead(darkenColor(color, 0.25), 0.91),
    ],
  };
}

const SHUCK = createTail({
  material: MATERIALS.amberYarn,
  length: 215,
  count: 42,
  minLengthRatio: 0.7,
});
const SPLIT_TAILS = createTail({
  material: createHenFiber(COLORS.dun),
  length: 270,
  count: 4,
  spread: 13,
});
const ADAMS_HACKLES = [MATERIALS.brownHackle, MATERIALS.grizzlyHackle];

export const MAYFLY_DUNS: RecipeTable = {
  'parachute-bwo-olive': {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: MATERIALS.dunHackle,
        length: 250,
        count: 12,
        spread: 7,
      }),
      createPost(createYarn('#737C88'), 0.72),
      createBody({
        texture: 'dubbing',
        color: COLORS.olive,
        span: [0, 0.93],
        radii: [11, 17, 42, 21],
      }),
      createParachute(MATERIALS.dunHackle, 0.72, 200),
      createThreadHead(COLORS.olive),
    ],
  },
  'parachute-adams-gray': {
    hook: HOOKS.dry,
    parts: [
      ...ADAMS_HACKLES.map((material) =>
        createTail({ material, length: 250, count: 9, spread: 7 })
      ),
      createPost(MATERIALS.whiteYarn, 0.72),
      createBody({
        texture: 'dubbing',
        color: COLORS.gray,
        span: [0, 0.93],
        radii: [12, 20, 43, 21],
      }),
      ...ADAMS_HACKLES.map((material) =>
        createParachute(material, 0.72, 200, 40)
      ),
      createThreadHead('#4A4A4E'),
    ],
  },
  'sparkle-dun-olive': createHairFanDun(
    COLORS.olive,
    createHair('#85817C', '#2E2A27'),
    SHUCK
  ),
  'sparkle-dun-yellow': createHairFanDun(
    COLORS.yellow,
    createHair('#BDAE92', '#5C4C38'),
    SHUCK
  ),
  'comparadun-tan': createHairFanDun(
    COLORS.tan,
    MATERIALS.deerHair,
    SPLIT_TAILS
  ),
  'comparadun-rust': createHairFanDun(
    COLORS.rust,
    createHair('#75695E', '#26211D'),
    SPLIT_TAILS
  ),
  'light-cahill-cream': {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: createRoosterFiber('#D8B273'),
        length: 265,
        count: 15,
        spread: 6,
      }),
      createBody({
        texture: 'dubbing',
        color: COLORS.cream,
        span: [0, 0.9],
        radii: [12, 28, 22],
      }),
      ...createFeatherPair({
        shape: 'rounded',
        color: '#DDBF78',
        barColor: '#6E5430',
        position: 0.75,
        angle: -90,
        separation: 22,
        length: 265,
        width: 72,
      }),
      createHackle({
        material: createRoosterFiber('#DDBB80'),
        span: [0.65, 0.87],
        lengths: [185, 185],
        turnCount: 5,
      }),
      createThreadHead(COLORS.cream),
    ],
  },
  'hex-paradrake-yellow': createExtendedDrake(
    COLORS.yellow,
    MATERIALS.elkHair,
    createRoosterFiber('#DDB63F', '#5A431C')
  ),
  'green-drake-cream': createExtendedDrake(
    '#E4DCA6',
    createHair('#A9B06C', '#474B26'),
    MATERIALS.grizzlyHackle
  ),
  'green-drake-olive': createExtendedDrake(
    '#718A35',
    createHair('#5B6168', '#26282C'),
    createRoosterFiber('#9AA247', '#33381A')
  ),
  'gray-wulff-gray': {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: createHair('#8A6A48', '#3A2C1E'),
        length: 250,
        count: 36,
        spread: 7,
        rootWidth: 16,
      }),
      createBody({
        texture: 'dubbing',
        color: '#7D8188',
        span: [0, 0.9],
        radii: [19, 40, 24],
      }),
      createHackle({
        material: createRoosterFiber('#6F7782'),
        span: [0.58, 0.87],
        lengths: [185, 185],
        turnCount: 7,
      }),
      ...[-106, -74].map((angle) =>
        createTuft({
          material: createHair('#9A7650', '#3A2C1E'),
          position: 0.73,
          offset: -18,
          angle,
          spread: 9,
          length: 245,
          count: 44,
        })
      ),
      createThreadHead(COLORS.black),
    ],
  },
};
