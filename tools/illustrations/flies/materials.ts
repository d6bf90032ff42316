import { darkenColor, lightenColor } from '../shared/color';
import type { Material } from './drawing/fiber';

export const COLORS = {
  amber: '#C98A3A',
  black: '#26252A',
  blue: '#2B8FD9',
  brown: '#70462A',
  copper: '#D9803F',
  cream: '#E8D39A',
  dun: '#7E848B',
  ginger: '#C99652',
  gold: '#E5B534',
  golden: '#D9A032',
  gray: '#8B8C8B',
  green: '#6DAA35',
  olive: '#77802F',
  orange: '#EE7A1A',
  pink: '#F57C9C',
  red: '#CE2529',
  rust: '#A3492A',
  silver: '#D2D7DC',
  tan: '#BF9C68',
  white: '#F6F7F6',
  yellow: '#E8C94E',
};

export const PEACOCK = {
  color: '#24452A',
  flecks: ['#182C1B', '#35773F', '#1F5C4E', '#73782A', '#4A3A1A'],
};
export const HARES_MASK = {
  color: '#A88756',
  flecks: ['#C9AB76', '#8A6B42', '#DCC597', '#4A3826'],
};
export const PHEASANT = {
  color: '#7A4222',
  flecks: ['#A05A2C', '#4A2815', '#8E5630'],
};
export const PEARL = {
  color: '#D5E6E4',
  flecks: ['#A5E3CF', '#E9C3E4', '#B3D0F2', '#F5EFC4'],
};
export const DEER_HAIR = {
  color: '#AE9068',
  flecks: ['#D4BE98', '#8C7354', '#C2A87E'],
};

function createShades(color: string): string[] {
  return [color, color, lightenColor(color, 0.16), darkenColor(color, 0.14)];
}

export function createRoosterFiber(color: string, barColor?: string): Material {
  return { colors: createShades(color), width: 3.6, tipRatio: 0.15, barColor };
}

export function createHenFiber(color: string, barColor?: string): Material {
  return {
    colors: createShades(color),
    width: 5.4,
    tipRatio: 0.15,
    crimp: 1.5,
    barColor,
  };
}

export function createHair(color: string, tipColor?: string): Material {
  return { colors: createShades(color), width: 6.5, tipRatio: 0.12, tipColor };
}

export function createYarn(color: string): Material {
  return { colors: createShades(color), width: 3, tipRatio: 0.8, crimp: 11 };
}

export function createPlume(color: string, barbuleLength = 22): Material {
  return {
    colors: createShades(color),
    width: 3.4,
    tipRatio: 0.2,
    crimp: 12,
    barbuleLength,
  };
}

export const MATERIALS = {
  brownHackle: createRoosterFiber('#8E4A20'),
  dunHackle: createRoosterFiber(COLORS.dun),
  blackHackle: createRoosterFiber(COLORS.black),
  gingerHackle: createRoosterFiber(COLORS.ginger),
  grizzlyHackle: createRoosterFiber('#C9C6BD', '#2E2C2B'),
  coqDeLeon: createRoosterFiber('#B48A55', '#3E2B1B'),
  partridge: createHenFiber('#BBA888', '#54412E'),
  pheasantTail: { ...createHenFiber('#9A5529', '#5A3019'), width: 8.5 },
  deerHair: createHair('#9C8768', '#33291F'),
  elkHair: createHair('#D3B47C', '#7A5A32'),
  mooseHair: createHair('#3B3029'),
  amberYarn: createYarn(COLORS.amber),
  whiteYarn: {
    ...createYarn(COLORS.white),
    colors: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#E4EAF0', '#B9C4D0'],
  },
  flash: {
    colors: PEARL.flecks,
    width: 3.4,
    tipRatio: 1,
    crimp: 5,
    barColor: '#8CB9BC',
  },
} satisfies Record<string, Material>;
