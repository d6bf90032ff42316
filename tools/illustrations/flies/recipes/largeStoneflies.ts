import { lightenColor } from '../../shared/color';
import { HOOKS } from '../hooks';
import { COLORS, MATERIALS } from '../materials';
import {
  createBack,
  createBody,
  createExtension,
  createThreadHead,
} from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createRubberLegs } from '../parts/legs';
import { createTail, createTuft } from '../parts/tufts';
import type { Recipe, RecipeTable } from '../types';

function createStimulator(color: string, thoraxColor: string): Recipe {
  return {
    hook: HOOKS.curvedLongShank,
    parts: [
      createTail({
        material: MATERIALS.elkHair,
        length: 165,
        count: 44,
        angle: 172,
        spread: 14,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0, 0.72],
        radii: [22, 35, 30],
      }),
      createHackle({
        material: MATERIALS.brownHackle,
        span: [0.08, 0.64],
        lengths: [90, 115],
        turnCount: 6,
        fibersPerTurn: 24,
      }),
      createTuft({
        material: MATERIALS.elkHair,
        position: 0.73,
        offset: -20,
        angle: 200,
        spread: 14,
        length: 410,
        count: 140,
        rootWidth: 22,
        curl: -6,
      }),
      createBody({
        texture: 'dubbing',
        color: thoraxColor,
        span: [0.68, 0.95],
        radii: [36, 40, 21],
      }),
      createHackle({
        material: MATERIALS.grizzlyHackle,
        span: [0.72, 0.91],
        lengths: [165, 145],
        turnCount: 4,
        fibersPerTurn: 32,
      }),
      createThreadHead('#E8501C', 0.93),
    ],
  };
}

function createChubbyChernobyl(color: string, foamColor: string): Recipe {
  const tieInPositions = [0.26, 0.76];
  const foam = { texture: 'foam', color: foamColor } as const;
  return {
    hook: HOOKS.longShank,
    parts: [
      createTail({
        material: MATERIALS.flash,
        length: 185,
        count: 14,
        angle: 180,
      }),
      createBody({
        texture: 'dubbing',
        color,
        flecks: [lightenColor(color, 0.25)],
        span: [0, 0.96],
        radii: [32, 46, 28],
      }),
      ...tieInPositions.map((position) =>
        createTuft({
          material: MATERIALS.whiteYarn,
          position,
          offset: -42,
          angle: 226,
          spread: 16,
          length: 300,
          count: 220,
          rootWidth: 26,
          curl: -18,
        })
      ),
      createBack({
        ...foam,
        span: [-0.17, 0.28],
        heights: [62, 50, 32],
        radii: [20, 30, 19],
      }),
      createBack({
        ...foam,
        span: [0.24, 0.78],
        heights: [32, 64, 32],
        radii: [19, 34, 19],
      }),
      createBack({
        ...foam,
        span: [0.74, 1.07],
        heights: [32, 48, 62],
        radii: [19, 30, 25],
      }),
      ...tieInPositions.map((position) =>
        createExtension({
          texture: 'strands',
          color: COLORS.brown,
          position,
          curve: [
            [0, -54],
            [1, 36],
          ],
          radii: [8, 8],
        })
      ),
      ...tieInPositions.map((position) =>
        createRubberLegs({
          color: '#D9A558',
          barColor: '#3A2618',
          position,
          angles: [58, 138],
          length: 175,
        })
      ),
    ],
  };
}

export const LARGE_STONEFLIES: RecipeTable = {
  'stimulator-orange': createStimulator(COLORS.orange, COLORS.amber),
  'stimulator-yellow': createStimulator('#EBC23A', COLORS.orange),
  'chubby-chernobyl-orange': createChubbyChernobyl(COLORS.orange, '#45342B'),
  'chubby-chernobyl-yellow': createChubbyChernobyl('#E5B232', '#C39A5E'),
  'chubby-chernobyl-olive': createChubbyChernobyl('#808E30', '#5E4D32'),
};
