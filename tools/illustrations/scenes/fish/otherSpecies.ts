import { createPatch, createSpots } from './markings';
import { createSalmonid, GRAYLING, TROUT, WHITEFISH } from './salmonidAnatomy';
import type { Species } from './types';

export const OTHER_SPECIES: Record<string, Species> = {
  'arctic-grayling': {
    anatomy: GRAYLING,
    bodyColors: [
      '#343A55',
      '#5D6485',
      '#8F9BB2',
      '#AFC0C6',
      '#D5D3C6',
      '#F6F4EC',
    ],
    finColor: '#535680',
    ventralFinColor: '#9C84A0',
    dorsalSpotColor: '#7FE3DC',
    dorsalEdgeColor: '#E0607A',
    markings: [
      createPatch({
        color: '#8FC1C2',
        x: [200, 620],
        level: [-0.15, 0.2],
        blurRadius: 10,
      }),
      createSpots({
        color: '#1C2030',
        x: [420, 548],
        level: [-0.4, 0.35],
        count: 18,
        radius: 2.7,
      }),
    ],
  },
  'mountain-whitefish': {
    anatomy: WHITEFISH,
    bodyColors: [
      '#514C38',
      '#857C5E',
      '#BDB8A2',
      '#D9D9CF',
      '#E9EAE4',
      '#FFFFFF',
    ],
    finColor: '#8E8870',
    ventralFinColor: '#C8B896',
    markings: [],
  },
  other: {
    anatomy: {
      ...createSalmonid({ depthRatio: 1.06, forkDepth: 54, jawLength: 38 }),
      dorsalFins: TROUT.dorsalFins.slice(0, 1),
      scaleSize: 15,
    },
    bodyColors: [
      '#52646F',
      '#80929C',
      '#B4C1C8',
      '#D3DBDF',
      '#E6EBED',
      '#FFFFFF',
    ],
    finColor: '#8C9CA5',
    ventralFinColor: '#B4BFC5',
    irisColor: '#DDE2E0',
    markings: [],
  },
};
