import { createBars, createPatch, createSpots } from './markings';
import { BASS, SUNFISH } from './sunfishAnatomy';
import type { Species } from './types';

export const SUNFISH_SPECIES: Record<string, Species> = {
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
    anatomy: { ...BASS, jawLength: 90 },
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
        x: [122, 500],
        level: [-0.09, 0.03],
        count: 30,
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
};
