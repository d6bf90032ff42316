import type { Material } from '../drawing/fiber';
import { HOOKS } from '../hooks';
import { COLORS, createHair, MATERIALS, PEACOCK } from '../materials';
import { createBack, createBody, createThreadHead } from '../parts/bodies';
import { createHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createFeather } from '../parts/wings';
import type { Part, Recipe, RecipeTable } from '../types';

/** A down wing whose trimmed butts form the head. */
function createCaddisWing(material: Material, angle: number): Part[] {
  const butts = { ...material, tipRatio: 1, tipColor: undefined };
  return [
    createThreadHead(COLORS.brown, 0.84),
    createTuft({
      material,
      position: 0.88,
      offset: -20,
      angle,
      spread: 13,
      length: 395,
      count: 140,
      rootWidth: 24,
      curl: -6,
    }),
    createTuft({
      material: butts,
      position: 0.86,
      offset: -16,
      angle: -36,
      spread: 24,
      length: 84,
      count: 44,
      rootWidth: 22,
    }),
    createBack({
      texture: 'thread',
      color: COLORS.brown,
      span: [0.8, 0.91],
      heights: [8, 8],
      radii: [28, 27],
    }),
  ];
}

function createElkHairCaddis(
  color: string,
  hackle: Material,
  wing: Material
): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createBody({
        texture: 'dubbing',
        color,
        span: [0, 0.88],
        radii: [24, 34, 26],
        rib: { color: COLORS.gold, turnCount: 6, width: 4 },
      }),
      createHackle({
        material: hackle,
        span: [0.07, 0.72],
        lengths: [105, 128],
        turnCount: 6,
        fibersPerTurn: 28,
        sweep: 6,
      }),
      ...createCaddisWing(wing, 201),
    ],
  };
}

function createXCaddis(color: string): Recipe {
  return {
    hook: HOOKS.dry,
    parts: [
      createTail({
        material: MATERIALS.amberYarn,
        length: 205,
        count: 40,
        angle: 180,
        minLengthRatio: 0.7,
      }),
      createBody({
        texture: 'dubbing',
        color,
        span: [0, 0.88],
        radii: [19, 36, 27],
      }),
      ...createCaddisWing(MATERIALS.deerHair, 210),
    ],
  };
}

const PARTRIDGE_WING = {
  shape: 'rounded',
  color: '#B9A17A',
  barColor: '#55402A',
  position: 0.8,
  length: 370,
  width: 88,
} as const;

export const CADDIS_ADULTS: RecipeTable = {
  'elk-hair-caddis-tan': createElkHairCaddis(
    COLORS.tan,
    MATERIALS.brownHackle,
    MATERIALS.elkHair
  ),
  'elk-hair-caddis-olive': createElkHairCaddis(
    COLORS.olive,
    MATERIALS.gingerHackle,
    MATERIALS.elkHair
  ),
  'elk-hair-caddis-black': createElkHairCaddis(
    COLORS.black,
    MATERIALS.blackHackle,
    createHair('#5E554D', '#221E1B')
  ),
  'x-caddis-tan': createXCaddis(COLORS.tan),
  'x-caddis-olive': createXCaddis(COLORS.olive),
  'spent-partridge-caddis-olive': {
    hook: HOOKS.dry,
    parts: [
      createFeather({ ...PARTRIDGE_WING, angle: 204 }),
      createBody({
        texture: 'dubbing',
        color: COLORS.olive,
        span: [0, 0.74],
        radii: [22, 36, 28],
      }),
      createFeather({ ...PARTRIDGE_WING, angle: 189, offset: -16 }),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.68, 0.92],
        radii: [28, 34, 24],
      }),
      ...[MATERIALS.brownHackle, MATERIALS.grizzlyHackle].map((material) =>
        createHackle({
          material,
          span: [0.72, 0.87],
          lengths: [120, 120],
          turnCount: 3,
          fibersPerTurn: 18,
        })
      ),
      createThreadHead(COLORS.olive),
    ],
  },
};
