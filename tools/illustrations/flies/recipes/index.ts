import type { RecipeTable } from '../types';
import { CADDIS_ADULTS } from './caddisAdults';
import { CADDIS_SUBSURFACE } from './caddisSubsurface';
import { CRUSTACEANS } from './crustaceans';
import { EGGS_AND_WORMS } from './eggsAndWorms';
import { MAYFLY_DUNS } from './mayflyDuns';
import { MAYFLY_EMERGERS } from './mayflyEmergers';
import { MAYFLY_NYMPHS } from './mayflyNymphs';
import { MAYFLY_SPINNERS } from './mayflySpinners';
import { MIDGES } from './midges';
import { SOFT_HACKLES } from './softHackles';
import { STILLWATER } from './stillwater';
import { STONEFLY_ADULTS } from './stoneflyAdults';
import { STONEFLY_NYMPHS } from './stoneflyNymphs';
import { STREAMERS } from './streamers';
import { TERRESTRIALS } from './terrestrials';

export const RECIPES: RecipeTable = {
  ...CADDIS_ADULTS,
  ...CADDIS_SUBSURFACE,
  ...CRUSTACEANS,
  ...EGGS_AND_WORMS,
  ...MAYFLY_DUNS,
  ...MAYFLY_EMERGERS,
  ...MAYFLY_NYMPHS,
  ...MAYFLY_SPINNERS,
  ...MIDGES,
  ...SOFT_HACKLES,
  ...STILLWATER,
  ...STONEFLY_ADULTS,
  ...STONEFLY_NYMPHS,
  ...STREAMERS,
  ...TERRESTRIALS,
};
