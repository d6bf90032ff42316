import { createSpots, SPOT_COLOR } from './markings';
import { createSalmonid } from './salmonidAnatomy';
import type { Species } from './types';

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
