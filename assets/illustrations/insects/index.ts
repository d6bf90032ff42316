// Generated file. Do not edit.
import mayflyNymphWebp from './mayfly-nymph.webp';
import mayflyEmergerWebp from './mayfly-emerger.webp';
import mayflyDunWebp from './mayfly-dun.webp';
import mayflySpinnerWebp from './mayfly-spinner.webp';
import caddisLarvaWebp from './caddis-larva.webp';
import caddisEmergerWebp from './caddis-emerger.webp';
import caddisAdultWebp from './caddis-adult.webp';
import midgeLarvaWebp from './midge-larva.webp';
import midgeEmergerWebp from './midge-emerger.webp';
import midgeAdultWebp from './midge-adult.webp';
import stoneflyNymphWebp from './stonefly-nymph.webp';
import stoneflyAdultWebp from './stonefly-adult.webp';
import damselflyNymphWebp from './damselfly-nymph.webp';
import damselflyAdultWebp from './damselfly-adult.webp';
import dragonflyNymphWebp from './dragonfly-nymph.webp';
import dragonflyAdultWebp from './dragonfly-adult.webp';
import scudAnyWebp from './scud-any.webp';
import sowbugAnyWebp from './sowbug-any.webp';
import annelidAnyWebp from './annelid-any.webp';
import water_boatmanAnyWebp from './water_boatman-any.webp';
import eggAnyWebp from './egg-any.webp';
import antAnyWebp from './ant-any.webp';
import beetleAnyWebp from './beetle-any.webp';
import grasshopperAnyWebp from './grasshopper-any.webp';
import mayflyNymphThumbnailWebp from './mayfly-nymph-thumbnail.webp';
import mayflyEmergerThumbnailWebp from './mayfly-emerger-thumbnail.webp';
import mayflyDunThumbnailWebp from './mayfly-dun-thumbnail.webp';
import mayflySpinnerThumbnailWebp from './mayfly-spinner-thumbnail.webp';
import caddisLarvaThumbnailWebp from './caddis-larva-thumbnail.webp';
import caddisEmergerThumbnailWebp from './caddis-emerger-thumbnail.webp';
import caddisAdultThumbnailWebp from './caddis-adult-thumbnail.webp';
import midgeLarvaThumbnailWebp from './midge-larva-thumbnail.webp';
import midgeEmergerThumbnailWebp from './midge-emerger-thumbnail.webp';
import midgeAdultThumbnailWebp from './midge-adult-thumbnail.webp';
import stoneflyNymphThumbnailWebp from './stonefly-nymph-thumbnail.webp';
import stoneflyAdultThumbnailWebp from './stonefly-adult-thumbnail.webp';
import damselflyNymphThumbnailWebp from './damselfly-nymph-thumbnail.webp';
import damselflyAdultThumbnailWebp from './damselfly-adult-thumbnail.webp';
import dragonflyNymphThumbnailWebp from './dragonfly-nymph-thumbnail.webp';
import dragonflyAdultThumbnailWebp from './dragonfly-adult-thumbnail.webp';
import scudAnyThumbnailWebp from './scud-any-thumbnail.webp';
import sowbugAnyThumbnailWebp from './sowbug-any-thumbnail.webp';
import annelidAnyThumbnailWebp from './annelid-any-thumbnail.webp';
import water_boatmanAnyThumbnailWebp from './water_boatman-any-thumbnail.webp';
import eggAnyThumbnailWebp from './egg-any-thumbnail.webp';
import antAnyThumbnailWebp from './ant-any-thumbnail.webp';
import beetleAnyThumbnailWebp from './beetle-any-thumbnail.webp';
import grasshopperAnyThumbnailWebp from './grasshopper-any-thumbnail.webp';
import hatchQuillGordonThumbnailWebp from './hatch-quill-gordon-thumbnail.webp';
import hatchBlueQuillThumbnailWebp from './hatch-blue-quill-thumbnail.webp';
import hatchHendricksonThumbnailWebp from './hatch-hendrickson-thumbnail.webp';
import hatchMarchBrownThumbnailWebp from './hatch-march-brown-thumbnail.webp';
import hatchSulphurThumbnailWebp from './hatch-sulphur-thumbnail.webp';
import hatchEasternGreenDrakeThumbnailWebp from './hatch-eastern-green-drake-thumbnail.webp';
import hatchBrownDrakeThumbnailWebp from './hatch-brown-drake-thumbnail.webp';
import hatchLightCahillThumbnailWebp from './hatch-light-cahill-thumbnail.webp';
import hatchSlateDrakeThumbnailWebp from './hatch-slate-drake-thumbnail.webp';
import hatchHexThumbnailWebp from './hatch-hex-thumbnail.webp';
import hatchWhiteFlyThumbnailWebp from './hatch-white-fly-thumbnail.webp';
import hatchPaleMorningDunThumbnailWebp from './hatch-pale-morning-dun-thumbnail.webp';
import hatchWesternGreenDrakeThumbnailWebp from './hatch-western-green-drake-thumbnail.webp';
import hatchFlavThumbnailWebp from './hatch-flav-thumbnail.webp';
import hatchWesternMarchBrownThumbnailWebp from './hatch-western-march-brown-thumbnail.webp';
import hatchCallibaetisThumbnailWebp from './hatch-callibaetis-thumbnail.webp';
import hatchMahoganyDunThumbnailWebp from './hatch-mahogany-dun-thumbnail.webp';
import hatchTricoThumbnailWebp from './hatch-trico-thumbnail.webp';
import hatchGrayDrakeThumbnailWebp from './hatch-gray-drake-thumbnail.webp';
import hatchGrannomThumbnailWebp from './hatch-grannom-thumbnail.webp';
import hatchGreenSedgeThumbnailWebp from './hatch-green-sedge-thumbnail.webp';
import hatchLittleBlackCaddisThumbnailWebp from './hatch-little-black-caddis-thumbnail.webp';
import hatchOctoberCaddisThumbnailWebp from './hatch-october-caddis-thumbnail.webp';
import hatchLittleBlackStoneThumbnailWebp from './hatch-little-black-stone-thumbnail.webp';
import hatchSkwalaThumbnailWebp from './hatch-skwala-thumbnail.webp';
import hatchSalmonflyThumbnailWebp from './hatch-salmonfly-thumbnail.webp';
import hatchGoldenStoneThumbnailWebp from './hatch-golden-stone-thumbnail.webp';
import hatchYellowSallyThumbnailWebp from './hatch-yellow-sally-thumbnail.webp';

export const INSECT_ILLUSTRATIONS: Record<string, number> = {
  'mayfly-nymph': mayflyNymphWebp,
  'mayfly-emerger': mayflyEmergerWebp,
  'mayfly-dun': mayflyDunWebp,
  'mayfly-spinner': mayflySpinnerWebp,
  'caddis-larva': caddisLarvaWebp,
  'caddis-emerger': caddisEmergerWebp,
  'caddis-adult': caddisAdultWebp,
  'midge-larva': midgeLarvaWebp,
  'midge-emerger': midgeEmergerWebp,
  'midge-adult': midgeAdultWebp,
  'stonefly-nymph': stoneflyNymphWebp,
  'stonefly-adult': stoneflyAdultWebp,
  'damselfly-nymph': damselflyNymphWebp,
  'damselfly-adult': damselflyAdultWebp,
  'dragonfly-nymph': dragonflyNymphWebp,
  'dragonfly-adult': dragonflyAdultWebp,
  'scud-any': scudAnyWebp,
  'sowbug-any': sowbugAnyWebp,
  'annelid-any': annelidAnyWebp,
  'water_boatman-any': water_boatmanAnyWebp,
  'egg-any': eggAnyWebp,
  'ant-any': antAnyWebp,
  'beetle-any': beetleAnyWebp,
  'grasshopper-any': grasshopperAnyWebp,
};

export const INSECT_THUMBNAILS: Record<string, number> = {
  'mayfly-nymph': mayflyNymphThumbnailWebp,
  'mayfly-emerger': mayflyEmergerThumbnailWebp,
  'mayfly-dun': mayflyDunThumbnailWebp,
  'mayfly-spinner': mayflySpinnerThumbnailWebp,
  'caddis-larva': caddisLarvaThumbnailWebp,
  'caddis-emerger': caddisEmergerThumbnailWebp,
  'caddis-adult': caddisAdultThumbnailWebp,
  'midge-larva': midgeLarvaThumbnailWebp,
  'midge-emerger': midgeEmergerThumbnailWebp,
  'midge-adult': midgeAdultThumbnailWebp,
  'stonefly-nymph': stoneflyNymphThumbnailWebp,
  'stonefly-adult': stoneflyAdultThumbnailWebp,
  'damselfly-nymph': damselflyNymphThumbnailWebp,
  'damselfly-adult': damselflyAdultThumbnailWebp,
  'dragonfly-nymph': dragonflyNymphThumbnailWebp,
  'dragonfly-adult': dragonflyAdultThumbnailWebp,
  'scud-any': scudAnyThumbnailWebp,
  'sowbug-any': sowbugAnyThumbnailWebp,
  'annelid-any': annelidAnyThumbnailWebp,
  'water_boatman-any': water_boatmanAnyThumbnailWebp,
  'egg-any': eggAnyThumbnailWebp,
  'ant-any': antAnyThumbnailWebp,
  'beetle-any': beetleAnyThumbnailWebp,
  'grasshopper-any': grasshopperAnyThumbnailWebp,
};

export const HATCH_THUMBNAILS: Record<string, number> = {
  'quill-gordon': hatchQuillGordonThumbnailWebp,
  'blue-quill': hatchBlueQuillThumbnailWebp,
  hendrickson: hatchHendricksonThumbnailWebp,
  'march-brown': hatchMarchBrownThumbnailWebp,
  sulphur: hatchSulphurThumbnailWebp,
  'eastern-green-drake': hatchEasternGreenDrakeThumbnailWebp,
  'brown-drake': hatchBrownDrakeThumbnailWebp,
  'light-cahill': hatchLightCahillThumbnailWebp,
  'slate-drake': hatchSlateDrakeThumbnailWebp,
  hex: hatchHexThumbnailWebp,
  'white-fly': hatchWhiteFlyThumbnailWebp,
  'pale-morning-dun': hatchPaleMorningDunThumbnailWebp,
  'western-green-drake': hatchWesternGreenDrakeThumbnailWebp,
  flav: hatchFlavThumbnailWebp,
  'western-march-brown': hatchWesternMarchBrownThumbnailWebp,
  callibaetis: hatchCallibaetisThumbnailWebp,
  'mahogany-dun': hatchMahoganyDunThumbnailWebp,
  trico: hatchTricoThumbnailWebp,
  'gray-drake': hatchGrayDrakeThumbnailWebp,
  grannom: hatchGrannomThumbnailWebp,
  'green-sedge': hatchGreenSedgeThumbnailWebp,
  'little-black-caddis': hatchLittleBlackCaddisThumbnailWebp,
  'october-caddis': hatchOctoberCaddisThumbnailWebp,
  'little-black-stone': hatchLittleBlackStoneThumbnailWebp,
  skwala: hatchSkwalaThumbnailWebp,
  salmonfly: hatchSalmonflyThumbnailWebp,
  'golden-stone': hatchGoldenStoneThumbnailWebp,
  'yellow-sally': hatchYellowSallyThumbnailWebp,
};
