// Generated file. Do not edit.
import rainbowTroutWebp from './rainbow-trout.webp';
import brownTroutWebp from './brown-trout.webp';
import cutthroatTroutWebp from './cutthroat-trout.webp';
import goldenTroutWebp from './golden-trout.webp';
import brookTroutWebp from './brook-trout.webp';
import bullTroutWebp from './bull-trout.webp';
import lakeTroutWebp from './lake-trout.webp';
import steelheadWebp from './steelhead.webp';
import atlanticSalmonWebp from './atlantic-salmon.webp';
import smallmouthBassWebp from './smallmouth-bass.webp';
import largemouthBassWebp from './largemouth-bass.webp';
import bluegillWebp from './bluegill.webp';
import arcticGraylingWebp from './arctic-grayling.webp';
import mountainWhitefishWebp from './mountain-whitefish.webp';
import otherWebp from './other.webp';

export const FISH_ILLUSTRATIONS: Record<string, number> = {
  'rainbow-trout': rainbowTroutWebp,
  'brown-trout': brownTroutWebp,
  'cutthroat-trout': cutthroatTroutWebp,
  'golden-trout': goldenTroutWebp,
  'brook-trout': brookTroutWebp,
  'bull-trout': bullTroutWebp,
  'lake-trout': lakeTroutWebp,
  steelhead: steelheadWebp,
  'atlantic-salmon': atlanticSalmonWebp,
  'smallmouth-bass': smallmouthBassWebp,
  'largemouth-bass': largemouthBassWebp,
  bluegill: bluegillWebp,
  'arctic-grayling': arcticGraylingWebp,
  'mountain-whitefish': mountainWhitefishWebp,
  other: otherWebp,
};
