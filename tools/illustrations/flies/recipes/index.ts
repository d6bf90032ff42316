import type { RecipeTable } from '../types';
import { ANTS_AND_BEETLES } from './antsAndBeetles';
import { BOATMEN } from './boatmen';
import { CADDIS_ADULTS } from './caddisAdults';
import { CADDIS_LARVAE } from './caddisLarvae';
import { CADDIS_PUPAE } from './caddisPupae';
import { CLASSIC_NYMPHS } from './classicNymphs';
import { CRUSTACEANS } from './crustaceans';
import { DRAGONFLY_ADULTS } from './dragonflyAdults';
import { DRAGONFLY_NYMPHS } from './dragonflyNymphs';
import { DRAKES } from './drakes';
import { EGGS_AND_WORMS } from './eggsAndWorms';
import { FLOATING_EMERGERS } from './floatingEmergers';
import { HACKLED_DUNS } from './hackledDuns';
import { HAIR_WING_DUNS } from './hairWingDuns';
import { HOPPERS } from './hoppers';
import { LARGE_STONEFLIES } from './largeStoneflies';
import { MAYFLY_NYMPHS } from './mayflyNymphs';
import { MAYFLY_SPINNERS } from './mayflySpinners';
import { MIDGE_DRIES } from './midgeDries';
import { MIDGE_LARVAE_AND_PUPAE } from './midgeLarvaeAndPupae';
import { PARACHUTE_DUNS } from './parachuteDuns';
import { RUBBER_LEG_NYMPHS } from './rubberLegNymphs';
import { SMALL_STONEFLIES } from './smallStoneflies';
import { SOFT_HACKLES } from './softHackles';
import { STONEFLY_NYMPHS } from './stoneflyNymphs';
import { STREAMERS } from './streamers';
import { SUNK_EMERGERS } from './sunkEmergers';
import { WEIGHTED_NYMPHS } from './weightedNymphs';

export const RECIPES: RecipeTable = {
  ...ANTS_AND_BEETLES,
  ...BOATMEN,
  ...CADDIS_ADULTS,
  ...CADDIS_LARVAE,
  ...CADDIS_PUPAE,
  ...CLASSIC_NYMPHS,
  ...CRUSTACEANS,
  ...DRAGONFLY_ADULTS,
  ...DRAGONFLY_NYMPHS,
  ...DRAKES,
  ...EGGS_AND_WORMS,
  ...FLOATING_EMERGERS,
  ...HACKLED_DUNS,
  ...HAIR_WING_DUNS,
  ...HOPPERS,
  ...LARGE_STONEFLIES,
  ...MAYFLY_NYMPHS,
  ...MAYFLY_SPINNERS,
  ...MIDGE_DRIES,
  ...MIDGE_LARVAE_AND_PUPAE,
  ...PARACHUTE_DUNS,
  ...RUBBER_LEG_NYMPHS,
  ...SMALL_STONEFLIES,
  ...SOFT_HACKLES,
  ...STONEFLY_NYMPHS,
  ...STREAMERS,
  ...SUNK_EMERGERS,
  ...WEIGHTED_NYMPHS,
};
