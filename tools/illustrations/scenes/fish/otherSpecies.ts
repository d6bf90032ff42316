import {
  BASS,
  createSalmonid,
  GRAYLING,
  SUNFISH,
  TROUT,
  WHITEFISH,
} from './anatomy';
import { createBars, createPatch, createSpots } from './markings';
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
  'smallmouth-bass': {
    anatomy: BASS,
    bodyColors: [
      '#433A1E',
      '#71602C',
      '#A0853C',
      '#BBA052',
      '#D2C184',
      '#F1EBD0',
    ],
    finColor: '#7F6E3A',
    ventralFinColor: '#B09A58',
    irisColor: '#C8442A',
    markings: [
      createBars({
        color: '#43351A',
        x: [170, 486],
        level: [-0.6, 0.42],
        count: 11,
        width: 12,
      }),
      createSpots({
        color: '#584820',
        x: [150, 520],
        level: [-0.92, 0.4],
        count: 130,
        radius: 2.2,
      }),
      ...[-0.3, -0.02, 0.26].map((level) =>
        createPatch({
          color: '#5C4820',
          x: [524, 622],
          level: [level, level + 0.1],
          blurRadius: 2,
        })
      ),
    ],
  },
  'largemouth-bass': {
    anatomy: { ...BASS, jawLength: 98 },
    bodyColors: [
      '#28422A',
      '#4C6E38',
      '#84A056',
      '#B2C27E',
      '#DDE2B8',
      '#FAF8E8',
    ],
    finColor: '#62794A',
    ventralFinColor: '#A9B57C',
    markings: [
      createBars({
        color: '#1C2E1A',
        x: [122, 590],
        level: [-0.09, 0.03],
        count: 32,
        width: 19,
      }),
      createSpots({
        color: '#2B4326',
        x: [130, 505],
        level: [-0.24, 0.2],
        count: 90,
        radius: 3.4,
      }),
      createSpots({
        color: '#38552E',
        x: [160, 520],
        level: [-0.85, -0.4],
        count: 75,
        radius: 3.6,
      }),
    ],
  },
  bluegill: {
    anatomy: SUNFISH,
    bodyColors: [
      '#2C4438',
      '#476A52',
      '#66907A',
      '#94A878',
      '#CFBC62',
      '#F0D888',
    ],
    finColor: '#4F6C62',
    ventralFinColor: '#7F9070',
    irisColor: '#A8642E',
    markings: [
      createPatch({
        color: '#EE8424',
        x: [400, 610],
        level: [0.36, 1.1],
        blurRadius: 14,
      }),
      createBars({
        color: '#2A4440',
        x: [240, 478],
        level: [-0.82, 0.36],
        count: 7,
        width: 16,
      }),
      createPatch({
        color: '#58A8D4',
        x: [526, 640],
        level: [0.22, 0.62],
        blurRadius: 6,
      }),
      createPatch({
        color: '#08121F',
        x: [494, 538],
        level: [-0.3, -0.02],
        blurRadius: 0.6,
      }),
    ],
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
