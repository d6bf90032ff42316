import { createSalmonid, TROUT } from './anatomy';
import { createBars, createPatch, createSpots } from './markings';
import type { Species } from './types';

const SPOT_COLOR = '#20231C';
const SPOTTED_FINS = { dorsalSpotColor: SPOT_COLOR, tailSpotColor: SPOT_COLOR };

export const BROWN_TROUT: Species = {
  anatomy: createSalmonid({ depthRatio: 1, forkDepth: 12, jawLength: 76 }),
  bodyColors: [
    '#463C1E',
    '#77602A',
    '#B98F38',
    '#DDAE45',
    '#F0C95E',
    '#FAF0CF',
  ],
  finColor: '#8A6F33',
  ventralFinColor: '#CF9E3F',
  dorsalSpotColor: SPOT_COLOR,
  markings: [
    createSpots({
      color: '#2E2012',
      haloColor: '#EBD9A0',
      x: [170, 552],
      level: [-0.72, 0.12],
      count: 105,
      radius: 4.8,
    }),
    createSpots({
      color: '#2E2012',
      x: [150, 620],
      level: [-0.96, -0.74],
      count: 50,
      radius: 2.8,
    }),
    createSpots({
      color: '#2E2012',
      x: [572, 618],
      level: [-0.5, 0.3],
      count: 8,
      radius: 3.6,
    }),
    createSpots({
      color: '#C93A18',
      haloColor: '#FFF6DE',
      x: [140, 530],
      level: [0.18, 0.46],
      count: 22,
      radius: 4,
    }),
  ],
};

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
        color: '#E0707A',
        x: [558, 628],
        level: [-0.2, 0.6],
        blurRadius: 8,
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
