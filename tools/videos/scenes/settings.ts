import type { Point } from '../../illustrations/shared/geometry';

export interface Sky {
  colors: [top: string, horizon: string];
  sunPosition: Point | null;
  cloudCount: number;
  /** The opacity of the shade over the land and water. */
  darkness: number;
}

export interface Landscape {
  hillColor: string;
  pineColor: string;
  foliageColors: string[];
  shoreColor: string;
  waterColors: [surface: string, bottom: string];
}

export const SKIES = {
  dawn: {
    colors: ['#A9C4DC', '#FCDDB8'],
    sunPosition: [330, 146],
    cloudCount: 0,
    darkness: 0.05,
  },
  midday: {
    colors: ['#BFE0F0', '#FBF5E6'],
    sunPosition: [380, 70],
    cloudCount: 1,
    darkness: 0,
  },
  overcast: {
    colors: ['#AEBDC8', '#E6EAE8'],
    sunPosition: null,
    cloudCount: 4,
    darkness: 0.04,
  },
  dusk: {
    colors: ['#4C6F9B', '#F9B87E'],
    sunPosition: [410, 152],
    cloudCount: 0,
    darkness: 0.14,
  },
} satisfies Record<string, Sky>;

export const LANDSCAPES = {
  spring: {
    hillColor: '#C3DAC4',
    pineColor: '#6E9B86',
    foliageColors: ['#A9CF7E', '#F2C4CE', '#C3DD92'],
    shoreColor: '#8DB86B',
    waterColors: ['#86C6D6', '#1F5F86'],
  },
  summer: {
    hillColor: '#BCD2B8',
    pineColor: '#4F8069',
    foliageColors: ['#5F9A55', '#7BAE5E', '#4C8A50'],
    shoreColor: '#B4B562',
    waterColors: ['#8ACBDC', '#23688F'],
  },
  fall: {
    hillColor: '#DCCBA8',
    pineColor: '#5E8570',
    foliageColors: ['#E9A93C', '#D2672B', '#F0C552'],
    shoreColor: '#C29A52',
    waterColors: ['#9BD0D2', '#2C6F84'],
  },
  winter: {
    hillColor: '#F4F8FB',
    pineColor: '#7F9FA3',
    foliageColors: [],
    shoreColor: '#FFFFFF',
    waterColors: ['#8FB8CE', '#1C4A6E'],
  },
} satisfies Record<string, Landscape>;
