import { darkenColor } from '../../shared/color';
import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createRoosterFiber,
  MATERIALS,
} from '../materials';
import { createBody, createExtension, createThreadHead } from '../parts/bodies';
import { createParachute } from '../parts/hackles';
import { createTuft } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createGreenDrake(
  color: string,
  wing: Material,
  hackle: Material,
  ribColor: string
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
        texture: 'dubbing',
        color,
        position: 0.6,
        curve: [
          [-372, -108],
          [-240, -4],
          [0, -4],
        ],
        radii: [15, 38, 40],
        rib: { color: ribColor, turnCount: 8 },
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

export const DRAKES: RecipeTable = {
  'hex-paradrake-yellow': {
    hook: HOOKS.dry,
    parts: [
      createTuft({
        material: MATERIALS.mooseHair,
        position: -0.42,
        offset: -38,
        angle: 192,
        spread: 12,
        length: 160,
        count: 2,
        rootWidth: 4,
      }),
      createTuft({
        material: createHair(COLORS.yellow),
        position: -0.42,
        offset: -38,
        angle: 190,
        spread: 30,
        length: 58,
        count: 18,
      }),
      createExtension({
        texture: 'strands',
        color: COLORS.yellow,
        position: 0.7,
        curve: [
          [-466, -42],
          [-240, -2],
          [0, -2],
        ],
        radii: [17, 42, 39],
        rib: { color: COLORS.brown, turnCount: 7 },
      }),
      createTuft({
        material: MATERIALS.elkHair,
        position: 0.65,
        angle: -98,
        spread: 19,
        length: 350,
        count: 120,
        rootWidth: 22,
      }),
      createBody({
        texture: 'strands',
        color: COLORS.yellow,
        span: [0.63, 0.99],
        radii: [30, 56, 40],
      }),
      createParachute(createRoosterFiber(COLORS.ginger, '#5A431C'), 0.65, 250),
    ],
  },
  'green-drake-cream': createGreenDrake(
    '#E4DCA6',
    createHair('#A9B06C', '#474B26'),
    MATERIALS.grizzlyHackle,
    COLORS.brown
  ),
  'green-drake-olive': createGreenDrake(
    '#718A35',
    createHair('#5B6168', '#26282C'),
    createRoosterFiber('#9AA247', '#33381A'),
    COLORS.yellow
  ),
};
