import { PALETTE } from '../palette';
import { createPatch, createSpots, createVermiculation } from './markings';
import { createSalmonid } from './salmonidAnatomy';
import type { Species } from './types';

export const CHAR_SPECIES: Record<string, Species> = {
  'brook-trout': {
    anatomy: createSalmonid({ depthRatio: 1.04, forkDepth: 8, jawLength: 80 }),
    bodyColors: [
      '#23372A',
      '#344E38',
      '#4F6B4C',
      '#7C8450',
      '#E08A34',
      '#F8EBD2',
    ],
    finColor: '#63603A',
    ventralFinColor: '#DA4E22',
    ventralEdgeColor: PALETTE.paper,
    dorsalSpotColor: '#23301F',
    markings: [
      createPatch({
        color: '#E4521C',
        x: [120, 580],
        level: [0.48, 0.88],
        blurRadius: 5,
      }),
      createVermiculation({
        color: '#B9BE72',
        x: [150, 600],
        level: [-0.93, -0.52],
      }),
      createSpots({
        color: '#EAD777',
        x: [130, 550],
        level: [-0.4, 0.4],
        count: 115,
        radius: 3.4,
      }),
      createSpots({
        color: '#DC2F22',
        haloColor: '#93C4F0',
        x: [190, 520],
        level: [-0.1, 0.36],
        count: 18,
        radius: 3.2,
      }),
    ],
  },
  'bull-trout': {
    anatomy: {
      ...createSalmonid({ depthRatio: 0.87, forkDepth: 24, jawLength: 88 }),
      gillX: 544,
    },
    bodyColors: [
      '#35443A',
      '#54664F',
      '#78876A',
      '#9AA283',
      '#D2B48A',
      '#F7F0E0',
    ],
    finColor: '#62705A',
    ventralFinColor: '#A9764F',
    ventralEdgeColor: PALETTE.paper,
    markings: [
      createSpots({
        color: '#E4DDA8',
        x: [130, 540],
        level: [-0.92, -0.4],
        count: 90,
        radius: 2.7,
      }),
      createSpots({
        color: '#F5A075',
        x: [130, 530],
        level: [-0.3, 0.4],
        count: 70,
        radius: 3.4,
      }),
    ],
  },
  'lake-trout': {
    anatomy: createSalmonid({ depthRatio: 0.93, forkDepth: 70, jawLength: 82 }),
    bodyColors: [
      '#2B3A3A',
      '#445754',
      '#657870',
      '#8A9A8E',
      '#BFC6B4',
      '#F7F5E8',
    ],
    finColor: '#566660',
    ventralFinColor: '#B08A5E',
    ventralEdgeColor: PALETTE.paper,
    dorsalSpotColor: '#E2E3C6',
    tailSpotColor: '#E2E3C6',
    markings: [
      createSpots({
        color: '#DFE1C3',
        x: [108, 622],
        level: [-0.95, 0.55],
        count: 620,
        radius: 3.2,
      }),
    ],
  },
};
