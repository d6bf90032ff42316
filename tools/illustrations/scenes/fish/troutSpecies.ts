import { BROWN_TROUT } from './brownTrout';
import {
  createBars,
  createPatch,
  createSpots,
  SPOT_COLOR,
  SPOTTED_FINS,
} from './markings';
import { createSalmonid, TROUT } from './salmonidAnatomy';
import type { Species } from './types';

export const TROUT_SPECIES: Record<string, Species> = {
  'rainbow-trout': {
    anatomy: TROUT,
    bodyColors: [
      '#34503C',
      '#66855A',
      '#B2BD98',
      '#D5D2C2',
      '#E2E6DE',
      '#FBFAF3',
    ],
    finColor: '#73855F',
    ventralFinColor: '#C79A8C',
    ...SPOTTED_FINS,
    markings: [
      createPatch({
        color: '#DE6879',
        x: [90, 600],
        level: [-0.2, 0.26],
        blurRadius: 8,
      }),
      createPatch({
        color: '#D88488',
        x: [548, 618],
        level: [-0.25, 0.6],
        blurRadius: 12,
      }),
      createSpots({
        color: SPOT_COLOR,
        x: [110, 625],
        level: [-0.96, -0.2],
        count: 270,
        radius: 2.3,
      }),
      createSpots({
        color: SPOT_COLOR,
        x: [110, 500],
        level: [-0.15, 0.55],
        count: 65,
        radius: 1.9,
      }),
    ],
  },
  'brown-trout': BROWN_TROUT,
  'cutthroat-trout': {
    anatomy: createSalmonid({ depthRatio: 0.96, forkDepth: 22, jawLength: 76 }),
    bodyColors: [
      '#4A5230',
      '#808045',
      '#BBA65C',
      '#D8B56A',
      '#E5A567',
      '#F3DDB4',
    ],
    finColor: '#94854A',
    ventralFinColor: '#D0804A',
    ...SPOTTED_FINS,
    markings: [
      createPatch({
        color: '#D8705A',
        x: [556, 622],
        level: [-0.15, 0.65],
        blurRadius: 8,
      }),
      createPatch({
        color: '#DD2A14',
        x: [588, 672],
        level: [0.68, 0.94],
        blurRadius: 1,
      }),
      createSpots({
        color: SPOT_COLOR,
        x: [108, 280],
        level: [-0.9, 0.7],
        count: 95,
        radius: 3.3,
      }),
      createSpots({
        color: SPOT_COLOR,
        x: [285, 550],
        level: [-0.92, -0.2],
        count: 48,
        radius: 3,
      }),
    ],
  },
  'golden-trout': {
    anatomy: createSalmonid({ depthRatio: 0.95, forkDepth: 26, jawLength: 60 }),
    bodyColors: [
      '#5C602A',
      '#A39433',
      '#E9BE34',
      '#F7CE3E',
      '#F7B92F',
      '#E8541F',
    ],
    finColor: '#A8923A',
    ventralFinColor: '#E66A2A',
    ventralEdgeColor: '#FFFBF1',
    ...SPOTTED_FINS,
    markings: [
      createPatch({
        color: '#E2431F',
        x: [100, 630],
        level: [-0.12, 0.24],
        blurRadius: 5,
      }),
      createPatch({
        color: '#E2431F',
        x: [200, 650],
        level: [0.68, 1.2],
        blurRadius: 6,
      }),
      createBars({
        color: '#47483F',
        x: [150, 522],
        level: [-0.1, 0.14],
        count: 10,
        width: 21,
      }),
      createSpots({
        color: SPOT_COLOR,
        x: [108, 320],
        level: [-0.92, -0.3],
        count: 50,
        radius: 3.2,
      }),
    ],
  },
};
