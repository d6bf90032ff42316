import { HOOKS } from '../hooks';
import {
  COLORS,
  createHair,
  createHenFiber,
  HARES_MASK,
  MATERIALS,
  PEACOCK,
  PHEASANT,
} from '../materials';
import { createBead } from '../parts/beads';
import { createBody, createWingCase } from '../parts/bodies';
import { createSoftHackle } from '../parts/hackles';
import { createTail, createTuft } from '../parts/tufts';
import { createBiotTails, createFeatherPair } from '../parts/wings';
import type { RecipeTable } from '../types';

export const CLASSIC_NYMPHS: RecipeTable = {
  'pheasant-tail-brown': {
    hook: HOOKS.nymph,
    parts: [
      createTail({ material: MATERIALS.pheasantTail, length: 215, count: 6 }),
      createBody({
        texture: 'featherFiber',
        ...PHEASANT,
        span: [0, 0.58],
        radii: [12, 20, 30],
        rib: { color: COLORS.copper, turnCount: 6 },
      }),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0.54, 0.85],
        radii: [34, 46, 36],
      }),
      createWingCase({
        texture: 'strands',
        ...PHEASANT,
        span: [0.51, 0.87],
        thoraxRadius: 47,
      }),
      createTuft({
        material: MATERIALS.pheasantTail,
        position: 0.83,
        offset: 14,
        angle: 136,
        spread: 20,
        length: 160,
        count: 6,
      }),
      createBead({ color: COLORS.copper }),
    ],
  },
  'hares-ear-tan': {
    hook: HOOKS.nymph,
    parts: [
      createTail({
        material: { ...createHair(HARES_MASK.color, '#3A2B1C'), width: 4 },
        length: 175,
        count: 34,
        spread: 14,
        minLengthRatio: 0.6,
      }),
      createBody({
        texture: 'dubbing',
        ...HARES_MASK,
        span: [0, 0.56],
        radii: [17, 28, 38],
        rib: { color: COLORS.gold, turnCount: 5, width: 9 },
      }),
      createTuft({
        material: MATERIALS.coqDeLeon,
        position: 0.7,
        angle: 118,
        spread: 36,
        length: 125,
        count: 26,
        rootWidth: 70,
        minLengthRatio: 0.6,
      }),
      createBody({
        texture: 'fur',
        ...HARES_MASK,
        span: [0.5, 0.85],
        radii: [42, 54, 42],
      }),
      createWingCase({
        texture: 'strands',
        color: '#4A3A2C',
        flecks: ['#7A6248'],
        span: [0.48, 0.87],
        thoraxRadius: 54,
      }),
      createBead({ color: COLORS.gold }),
    ],
  },
  'prince-nymph-brown': {
    hook: HOOKS.nymph,
    parts: [
      ...createBiotTails('#84451F'),
      createBody({
        texture: 'herl',
        ...PEACOCK,
        span: [0, 0.82],
        radii: [18, 48, 38],
        rib: { color: COLORS.gold, turnCount: 5, width: 9 },
      }),
      createSoftHackle(createHenFiber('#8E4A20'), 0.82, 175, 10),
      ...createFeatherPair({
        shape: 'biot',
        color: '#FFFFFF',
        position: 0.84,
        offset: -32,
        angle: 194,
        separation: 13,
        length: 290,
        width: 34,
        curl: -7,
      }),
      createBead({ color: COLORS.gold }),
    ],
  },
};
