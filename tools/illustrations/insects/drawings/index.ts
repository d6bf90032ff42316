import type { Drawing } from '../drawing';
import { ANNELID } from './annelid';
import { ANT } from './ant';
import { BEETLE } from './beetle';
import { drawCaddisAdult } from './caddisAdult';
import { CADDIS_EMERGER } from './caddisEmerger';
import { CADDIS_LARVA } from './caddisLarva';
import { DAMSELFLY_ADULT } from './damselflyAdult';
import { DAMSELFLY_NYMPH } from './damselflyNymph';
import { DRAGONFLY_ADULT } from './dragonflyAdult';
import { DRAGONFLY_NYMPH } from './dragonflyNymph';
import { EGG } from './egg';
import { GRASSHOPPER } from './grasshopper';
import { drawMayflyDun } from './mayflyDun';
import { MAYFLY_EMERGER } from './mayflyEmerger';
import { MAYFLY_NYMPH } from './mayflyNymph';
import { drawMayflySpinner } from './mayflySpinner';
import { MIDGE_ADULT } from './midgeAdult';
import { MIDGE_EMERGER } from './midgeEmerger';
import { MIDGE_LARVA } from './midgeLarva';
import { SCUD } from './scud';
import { SOWBUG } from './sowbug';
import { drawStoneflyAdult } from './stoneflyAdult';
import { STONEFLY_NYMPH } from './stoneflyNymph';
import { WATER_BOATMAN } from './waterBoatman';

/** The drawing of each specimen, by specimen key. */
export const DRAWINGS: Record<string, Drawing> = {
  'annelid-any': ANNELID,
  'ant-any': ANT,
  'beetle-any': BEETLE,
  'caddis-adult': drawCaddisAdult(),
  'caddis-emerger': CADDIS_EMERGER,
  'caddis-larva': CADDIS_LARVA,
  'damselfly-adult': DAMSELFLY_ADULT,
  'damselfly-nymph': DAMSELFLY_NYMPH,
  'dragonfly-adult': DRAGONFLY_ADULT,
  'dragonfly-nymph': DRAGONFLY_NYMPH,
  'egg-any': EGG,
  'grasshopper-any': GRASSHOPPER,
  'mayfly-dun': drawMayflyDun(),
  'mayfly-emerger': MAYFLY_EMERGER,
  'mayfly-nymph': MAYFLY_NYMPH,
  'mayfly-spinner': drawMayflySpinner(),
  'midge-adult': MIDGE_ADULT,
  'midge-emerger': MIDGE_EMERGER,
  'midge-larva': MIDGE_LARVA,
  'scud-any': SCUD,
  'sowbug-any': SOWBUG,
  'stonefly-adult': drawStoneflyAdult(),
  'stonefly-nymph': STONEFLY_NYMPH,
  'water_boatman-any': WATER_BOATMAN,
};
