import { createPatch, createSpots, SPOT_COLOR, SPOTTED_FINS } from './markings';
import { createSalmonid } from './salmonidAnatomy';
import type { Species } from './types';

export const SEA_RUN_SPECIES: Record<string, Species> = {
  steelhead: {
    anatomy: createSalmonid({ depthRatio: 0.88, forkDepth: 14, jawLength: 68 }),
    bodyColors: [
      '#27434F',
      '#557783',
      '#B4C5CA',
      '#DCE3E5',
      '#EBEFEF',
      '#FFFFFF',
    ],
    finColor: '#778E96',
    ventralFinColor: '#BCC3C6',
    ...SPOTTED_FINS,
    markings: [
      createPatch({
        color: '#E6B4BC',
        x: [120, 630],
        level: [-0.1, 0.22],
        blurRadius: 8,
      }),
      createPatch({
        color: '#E39FAA',
        x: [560, 618],
        level: [-0.1, 0.55],
        blurRadius: 8,
      }),
      createSpots({
        color: SPOT_COLOR,
        x: [110, 610],
        level: [-0.95, -0.25],
        count: 160,
        radius: 2,
      }),
    ],
  },
  'atlantic-salmon': {
    anatomy: {
      ...createSalmonid({ depthRatio: 0.9, forkDepth: 38, jawLength: 56 }),
      scaleSize: 11,
    },
    bodyColors: [
      '#213A55',
      '#4A6C8C',
      '#A9BDCE',
      '#D8E0E7',
      '#EAEEF1',
      '#FFFFFF',
    ],
    finColor: '#556A7E',
    ventralFinColor: '#8595A3',
    markings: [
      createSpots({
        color: '#18232E',
        x: [220, 550],
        level: [-0.75, -0.1],
        count: 48,
        radius: 3,
      }),
      createSpots({
        color: '#18232E',
        x: [572, 606],
        level: [-0.3, 0.2],
        count: 3,
        radius: 3.8,
      }),
    ],
  },
};
