// Generated file. Do not edit.
import sunkenAntBlackWebp from './sunken-ant-black.webp';
import parachuteAntBlackWebp from './parachute-ant-black.webp';
import parachuteAntRustWebp from './parachute-ant-rust.webp';
import foamBeetleBlackWebp from './foam-beetle-black.webp';
import waterBoatmanTanWebp from './water-boatman-tan.webp';
import floatingBoatmanTanWebp from './floating-boatman-tan.webp';
import elkHairCaddisTanWebp from './elk-hair-caddis-tan.webp';
import elkHairCaddisOliveWebp from './elk-hair-caddis-olive.webp';
import elkHairCaddisBlackWebp from './elk-hair-caddis-black.webp';
import xCaddisTanWebp from './x-caddis-tan.webp';
import xCaddisOliveWebp from './x-caddis-olive.webp';
import spentPartridgeCaddisOliveWebp from './spent-partridge-caddis-olive.webp';
import casedCaddisBrownWebp from './cased-caddis-brown.webp';
import greenRockWormGreenWebp from './green-rock-worm-green.webp';
import deepSparklePupaOrangeWebp from './deep-sparkle-pupa-orange.webp';
import deepSparklePupaGreenWebp from './deep-sparkle-pupa-green.webp';
import deepSparklePupaTanWebp from './deep-sparkle-pupa-tan.webp';
import emergentSparklePupaGreenWebp from './emergent-sparkle-pupa-green.webp';
import emergentSparklePupaTanWebp from './emergent-sparkle-pupa-tan.webp';
import irisCaddisTanWebp from './iris-caddis-tan.webp';
import pheasantTailBrownWebp from './pheasant-tail-brown.webp';
import haresEarTanWebp from './hares-ear-tan.webp';
import princeNymphBrownWebp from './prince-nymph-brown.webp';
import scudOliveWebp from './scud-olive.webp';
import scudOrangeWebp from './scud-orange.webp';
import rayCharlesGrayWebp from './ray-charles-gray.webp';
import cressBugGrayWebp from './cress-bug-gray.webp';
import foamDragonflyBlueWebp from './foam-dragonfly-blue.webp';
import braidedButtDamselBlueWebp from './braided-butt-damsel-blue.webp';
import gomphusOliveWebp from './gomphus-olive.webp';
import marabouDamselOliveWebp from './marabou-damsel-olive.webp';
import hexParadrakeYellowWebp from './hex-paradrake-yellow.webp';
import greenDrakeCreamWebp from './green-drake-cream.webp';
import greenDrakeOliveWebp from './green-drake-olive.webp';
import gloBugOrangeWebp from './glo-bug-orange.webp';
import gloBugPinkWebp from './glo-bug-pink.webp';
import nukeEggYellowWebp from './nuke-egg-yellow.webp';
import sanJuanWormRedWebp from './san-juan-worm-red.webp';
import sanJuanWormBrownWebp from './san-juan-worm-brown.webp';
import squirmyWormyPinkWebp from './squirmy-wormy-pink.webp';
import klinkhammerTanWebp from './klinkhammer-tan.webp';
import klinkhammerOliveWebp from './klinkhammer-olive.webp';
import quigleyCrippleYellowWebp from './quigley-cripple-yellow.webp';
import quigleyCrippleOliveWebp from './quigley-cripple-olive.webp';
import lightCahillCreamWebp from './light-cahill-cream.webp';
import grayWulffGrayWebp from './gray-wulff-gray.webp';
import sparkleDunOliveWebp from './sparkle-dun-olive.webp';
import sparkleDunYellowWebp from './sparkle-dun-yellow.webp';
import comparadunTanWebp from './comparadun-tan.webp';
import comparadunRustWebp from './comparadun-rust.webp';
import davesHopperYellowWebp from './daves-hopper-yellow.webp';
import morrishHopperTanWebp from './morrish-hopper-tan.webp';
import stimulatorOrangeWebp from './stimulator-orange.webp';
import stimulatorYellowWebp from './stimulator-yellow.webp';
import chubbyChernobylOrangeWebp from './chubby-chernobyl-orange.webp';
import chubbyChernobylYellowWebp from './chubby-chernobyl-yellow.webp';
import chubbyChernobylOliveWebp from './chubby-chernobyl-olive.webp';
import hexNymphTanWebp from './hex-nymph-tan.webp';
import jujuBaetisOliveWebp from './juju-baetis-olive.webp';
import rustySpinnerRustWebp from './rusty-spinner-rust.webp';
import coffinFlyCreamWebp from './coffin-fly-cream.webp';
import hiVisSpinnerGrayWebp from './hi-vis-spinner-gray.webp';
import tricoSpinnerBlackWebp from './trico-spinner-black.webp';
import brooksSproutMidgeBlackWebp from './brooks-sprout-midge-black.webp';
import griffithsGnatBlackWebp from './griffiths-gnat-black.webp';
import mattsMidgeBlackWebp from './matts-midge-black.webp';
import zebraMidgeBlackWebp from './zebra-midge-black.webp';
import zebraMidgeRedWebp from './zebra-midge-red.webp';
import iceCreamConeBlackWebp from './ice-cream-cone-black.webp';
import bloodwormRedWebp from './bloodworm-red.webp';
import wd40GrayWebp from './wd-40-gray.webp';
import topSecretMidgeBrownWebp from './top-secret-midge-brown.webp';
import parachuteBwoOliveWebp from './parachute-bwo-olive.webp';
import parachuteAdamsGrayWebp from './parachute-adams-gray.webp';
import patsRubberLegsBlackWebp from './pats-rubber-legs-black.webp';
import patsRubberLegsBrownWebp from './pats-rubber-legs-brown.webp';
import yellowSallyYellowWebp from './yellow-sally-yellow.webp';
import littleBlackStoneBlackWebp from './little-black-stone-black.webp';
import partridgeAndOrangeOrangeWebp from './partridge-and-orange-orange.webp';
import partridgeAndGreenGreenWebp from './partridge-and-green-green.webp';
import softHacklePheasantTailBrownWebp from './soft-hackle-pheasant-tail-brown.webp';
import softHackleHaresEarTanWebp from './soft-hackle-hares-ear-tan.webp';
import starlingAndHerlBlackWebp from './starling-and-herl-black.webp';
import kaufmannsStoneYellowWebp from './kaufmanns-stone-yellow.webp';
import ironSallyYellowWebp from './iron-sally-yellow.webp';
import woollyBuggerOliveWebp from './woolly-bugger-olive.webp';
import woollyBuggerBlackWebp from './woolly-bugger-black.webp';
import muddlerMinnowTanWebp from './muddler-minnow-tan.webp';
import rs2GrayWebp from './rs2-gray.webp';
import rs2OliveWebp from './rs2-olive.webp';
import barrsEmergerYellowWebp from './barrs-emerger-yellow.webp';
import barrsEmergerOliveWebp from './barrs-emerger-olive.webp';
import copperJohnRedWebp from './copper-john-red.webp';
import copperJohnBlackWebp from './copper-john-black.webp';
import frenchieBrownWebp from './frenchie-brown.webp';
import perdigonOliveWebp from './perdigon-olive.webp';
import thumbnailsSunkenAntBlackWebp from './thumbnails/sunken-ant-black.webp';
import thumbnailsParachuteAntBlackWebp from './thumbnails/parachute-ant-black.webp';
import thumbnailsParachuteAntRustWebp from './thumbnails/parachute-ant-rust.webp';
import thumbnailsFoamBeetleBlackWebp from './thumbnails/foam-beetle-black.webp';
import thumbnailsWaterBoatmanTanWebp from './thumbnails/water-boatman-tan.webp';
import thumbnailsFloatingBoatmanTanWebp from './thumbnails/floating-boatman-tan.webp';
import thumbnailsElkHairCaddisTanWebp from './thumbnails/elk-hair-caddis-tan.webp';
import thumbnailsElkHairCaddisOliveWebp from './thumbnails/elk-hair-caddis-olive.webp';
import thumbnailsElkHairCaddisBlackWebp from './thumbnails/elk-hair-caddis-black.webp';
import thumbnailsXCaddisTanWebp from './thumbnails/x-caddis-tan.webp';
import thumbnailsXCaddisOliveWebp from './thumbnails/x-caddis-olive.webp';
import thumbnailsSpentPartridgeCaddisOliveWebp from './thumbnails/spent-partridge-caddis-olive.webp';
import thumbnailsCasedCaddisBrownWebp from './thumbnails/cased-caddis-brown.webp';
import thumbnailsGreenRockWormGreenWebp from './thumbnails/green-rock-worm-green.webp';
import thumbnailsDeepSparklePupaOrangeWebp from './thumbnails/deep-sparkle-pupa-orange.webp';
import thumbnailsDeepSparklePupaGreenWebp from './thumbnails/deep-sparkle-pupa-green.webp';
import thumbnailsDeepSparklePupaTanWebp from './thumbnails/deep-sparkle-pupa-tan.webp';
import thumbnailsEmergentSparklePupaGreenWebp from './thumbnails/emergent-sparkle-pupa-green.webp';
import thumbnailsEmergentSparklePupaTanWebp from './thumbnails/emergent-sparkle-pupa-tan.webp';
import thumbnailsIrisCaddisTanWebp from './thumbnails/iris-caddis-tan.webp';
import thumbnailsPheasantTailBrownWebp from './thumbnails/pheasant-tail-brown.webp';
import thumbnailsHaresEarTanWebp from './thumbnails/hares-ear-tan.webp';
import thumbnailsPrinceNymphBrownWebp from './thumbnails/prince-nymph-brown.webp';
import thumbnailsScudOliveWebp from './thumbnails/scud-olive.webp';
import thumbnailsScudOrangeWebp from './thumbnails/scud-orange.webp';
import thumbnailsRayCharlesGrayWebp from './thumbnails/ray-charles-gray.webp';
import thumbnailsCressBugGrayWebp from './thumbnails/cress-bug-gray.webp';
import thumbnailsFoamDragonflyBlueWebp from './thumbnails/foam-dragonfly-blue.webp';
import thumbnailsBraidedButtDamselBlueWebp from './thumbnails/braided-butt-damsel-blue.webp';
import thumbnailsGomphusOliveWebp from './thumbnails/gomphus-olive.webp';
import thumbnailsMarabouDamselOliveWebp from './thumbnails/marabou-damsel-olive.webp';
import thumbnailsHexParadrakeYellowWebp from './thumbnails/hex-paradrake-yellow.webp';
import thumbnailsGreenDrakeCreamWebp from './thumbnails/green-drake-cream.webp';
import thumbnailsGreenDrakeOliveWebp from './thumbnails/green-drake-olive.webp';
import thumbnailsGloBugOrangeWebp from './thumbnails/glo-bug-orange.webp';
import thumbnailsGloBugPinkWebp from './thumbnails/glo-bug-pink.webp';
import thumbnailsNukeEggYellowWebp from './thumbnails/nuke-egg-yellow.webp';
import thumbnailsSanJuanWormRedWebp from './thumbnails/san-juan-worm-red.webp';
import thumbnailsSanJuanWormBrownWebp from './thumbnails/san-juan-worm-brown.webp';
import thumbnailsSquirmyWormyPinkWebp from './thumbnails/squirmy-wormy-pink.webp';
import thumbnailsKlinkhammerTanWebp from './thumbnails/klinkhammer-tan.webp';
import thumbnailsKlinkhammerOliveWebp from './thumbnails/klinkhammer-olive.webp';
import thumbnailsQuigleyCrippleYellowWebp from './thumbnails/quigley-cripple-yellow.webp';
import thumbnailsQuigleyCrippleOliveWebp from './thumbnails/quigley-cripple-olive.webp';
import thumbnailsLightCahillCreamWebp from './thumbnails/light-cahill-cream.webp';
import thumbnailsGrayWulffGrayWebp from './thumbnails/gray-wulff-gray.webp';
import thumbnailsSparkleDunOliveWebp from './thumbnails/sparkle-dun-olive.webp';
import thumbnailsSparkleDunYellowWebp from './thumbnails/sparkle-dun-yellow.webp';
import thumbnailsComparadunTanWebp from './thumbnails/comparadun-tan.webp';
import thumbnailsComparadunRustWebp from './thumbnails/comparadun-rust.webp';
import thumbnailsDavesHopperYellowWebp from './thumbnails/daves-hopper-yellow.webp';
import thumbnailsMorrishHopperTanWebp from './thumbnails/morrish-hopper-tan.webp';
import thumbnailsStimulatorOrangeWebp from './thumbnails/stimulator-orange.webp';
import thumbnailsStimulatorYellowWebp from './thumbnails/stimulator-yellow.webp';
import thumbnailsChubbyChernobylOrangeWebp from './thumbnails/chubby-chernobyl-orange.webp';
import thumbnailsChubbyChernobylYellowWebp from './thumbnails/chubby-chernobyl-yellow.webp';
import thumbnailsChubbyChernobylOliveWebp from './thumbnails/chubby-chernobyl-olive.webp';
import thumbnailsHexNymphTanWebp from './thumbnails/hex-nymph-tan.webp';
import thumbnailsJujuBaetisOliveWebp from './thumbnails/juju-baetis-olive.webp';
import thumbnailsRustySpinnerRustWebp from './thumbnails/rusty-spinner-rust.webp';
import thumbnailsCoffinFlyCreamWebp from './thumbnails/coffin-fly-cream.webp';
import thumbnailsHiVisSpinnerGrayWebp from './thumbnails/hi-vis-spinner-gray.webp';
import thumbnailsTricoSpinnerBlackWebp from './thumbnails/trico-spinner-black.webp';
import thumbnailsBrooksSproutMidgeBlackWebp from './thumbnails/brooks-sprout-midge-black.webp';
import thumbnailsGriffithsGnatBlackWebp from './thumbnails/griffiths-gnat-black.webp';
import thumbnailsMattsMidgeBlackWebp from './thumbnails/matts-midge-black.webp';
import thumbnailsZebraMidgeBlackWebp from './thumbnails/zebra-midge-black.webp';
import thumbnailsZebraMidgeRedWebp from './thumbnails/zebra-midge-red.webp';
import thumbnailsIceCreamConeBlackWebp from './thumbnails/ice-cream-cone-black.webp';
import thumbnailsBloodwormRedWebp from './thumbnails/bloodworm-red.webp';
import thumbnailsWd40GrayWebp from './thumbnails/wd-40-gray.webp';
import thumbnailsTopSecretMidgeBrownWebp from './thumbnails/top-secret-midge-brown.webp';
import thumbnailsParachuteBwoOliveWebp from './thumbnails/parachute-bwo-olive.webp';
import thumbnailsParachuteAdamsGrayWebp from './thumbnails/parachute-adams-gray.webp';
import thumbnailsPatsRubberLegsBlackWebp from './thumbnails/pats-rubber-legs-black.webp';
import thumbnailsPatsRubberLegsBrownWebp from './thumbnails/pats-rubber-legs-brown.webp';
import thumbnailsYellowSallyYellowWebp from './thumbnails/yellow-sally-yellow.webp';
import thumbnailsLittleBlackStoneBlackWebp from './thumbnails/little-black-stone-black.webp';
import thumbnailsPartridgeAndOrangeOrangeWebp from './thumbnails/partridge-and-orange-orange.webp';
import thumbnailsPartridgeAndGreenGreenWebp from './thumbnails/partridge-and-green-green.webp';
import thumbnailsSoftHacklePheasantTailBrownWebp from './thumbnails/soft-hackle-pheasant-tail-brown.webp';
import thumbnailsSoftHackleHaresEarTanWebp from './thumbnails/soft-hackle-hares-ear-tan.webp';
import thumbnailsStarlingAndHerlBlackWebp from './thumbnails/starling-and-herl-black.webp';
import thumbnailsKaufmannsStoneYellowWebp from './thumbnails/kaufmanns-stone-yellow.webp';
import thumbnailsIronSallyYellowWebp from './thumbnails/iron-sally-yellow.webp';
import thumbnailsWoollyBuggerOliveWebp from './thumbnails/woolly-bugger-olive.webp';
import thumbnailsWoollyBuggerBlackWebp from './thumbnails/woolly-bugger-black.webp';
import thumbnailsMuddlerMinnowTanWebp from './thumbnails/muddler-minnow-tan.webp';
import thumbnailsRs2GrayWebp from './thumbnails/rs2-gray.webp';
import thumbnailsRs2OliveWebp from './thumbnails/rs2-olive.webp';
import thumbnailsBarrsEmergerYellowWebp from './thumbnails/barrs-emerger-yellow.webp';
import thumbnailsBarrsEmergerOliveWebp from './thumbnails/barrs-emerger-olive.webp';
import thumbnailsCopperJohnRedWebp from './thumbnails/copper-john-red.webp';
import thumbnailsCopperJohnBlackWebp from './thumbnails/copper-john-black.webp';
import thumbnailsFrenchieBrownWebp from './thumbnails/frenchie-brown.webp';
import thumbnailsPerdigonOliveWebp from './thumbnails/perdigon-olive.webp';

export const FLY_ILLUSTRATIONS: Record<string, number> = {
  'sunken-ant-black': sunkenAntBlackWebp,
  'parachute-ant-black': parachuteAntBlackWebp,
  'parachute-ant-rust': parachuteAntRustWebp,
  'foam-beetle-black': foamBeetleBlackWebp,
  'water-boatman-tan': waterBoatmanTanWebp,
  'floating-boatman-tan': floatingBoatmanTanWebp,
  'elk-hair-caddis-tan': elkHairCaddisTanWebp,
  'elk-hair-caddis-olive': elkHairCaddisOliveWebp,
  'elk-hair-caddis-black': elkHairCaddisBlackWebp,
  'x-caddis-tan': xCaddisTanWebp,
  'x-caddis-olive': xCaddisOliveWebp,
  'spent-partridge-caddis-olive': spentPartridgeCaddisOliveWebp,
  'cased-caddis-brown': casedCaddisBrownWebp,
  'green-rock-worm-green': greenRockWormGreenWebp,
  'deep-sparkle-pupa-orange': deepSparklePupaOrangeWebp,
  'deep-sparkle-pupa-green': deepSparklePupaGreenWebp,
  'deep-sparkle-pupa-tan': deepSparklePupaTanWebp,
  'emergent-sparkle-pupa-green': emergentSparklePupaGreenWebp,
  'emergent-sparkle-pupa-tan': emergentSparklePupaTanWebp,
  'iris-caddis-tan': irisCaddisTanWebp,
  'pheasant-tail-brown': pheasantTailBrownWebp,
  'hares-ear-tan': haresEarTanWebp,
  'prince-nymph-brown': princeNymphBrownWebp,
  'scud-olive': scudOliveWebp,
  'scud-orange': scudOrangeWebp,
  'ray-charles-gray': rayCharlesGrayWebp,
  'cress-bug-gray': cressBugGrayWebp,
  'foam-dragonfly-blue': foamDragonflyBlueWebp,
  'braided-butt-damsel-blue': braidedButtDamselBlueWebp,
  'gomphus-olive': gomphusOliveWebp,
  'marabou-damsel-olive': marabouDamselOliveWebp,
  'hex-paradrake-yellow': hexParadrakeYellowWebp,
  'green-drake-cream': greenDrakeCreamWebp,
  'green-drake-olive': greenDrakeOliveWebp,
  'glo-bug-orange': gloBugOrangeWebp,
  'glo-bug-pink': gloBugPinkWebp,
  'nuke-egg-yellow': nukeEggYellowWebp,
  'san-juan-worm-red': sanJuanWormRedWebp,
  'san-juan-worm-brown': sanJuanWormBrownWebp,
  'squirmy-wormy-pink': squirmyWormyPinkWebp,
  'klinkhammer-tan': klinkhammerTanWebp,
  'klinkhammer-olive': klinkhammerOliveWebp,
  'quigley-cripple-yellow': quigleyCrippleYellowWebp,
  'quigley-cripple-olive': quigleyCrippleOliveWebp,
  'light-cahill-cream': lightCahillCreamWebp,
  'gray-wulff-gray': grayWulffGrayWebp,
  'sparkle-dun-olive': sparkleDunOliveWebp,
  'sparkle-dun-yellow': sparkleDunYellowWebp,
  'comparadun-tan': comparadunTanWebp,
  'comparadun-rust': comparadunRustWebp,
  'daves-hopper-yellow': davesHopperYellowWebp,
  'morrish-hopper-tan': morrishHopperTanWebp,
  'stimulator-orange': stimulatorOrangeWebp,
  'stimulator-yellow': stimulatorYellowWebp,
  'chubby-chernobyl-orange': chubbyChernobylOrangeWebp,
  'chubby-chernobyl-yellow': chubbyChernobylYellowWebp,
  'chubby-chernobyl-olive': chubbyChernobylOliveWebp,
  'hex-nymph-tan': hexNymphTanWebp,
  'juju-baetis-olive': jujuBaetisOliveWebp,
  'rusty-spinner-rust': rustySpinnerRustWebp,
  'coffin-fly-cream': coffinFlyCreamWebp,
  'hi-vis-spinner-gray': hiVisSpinnerGrayWebp,
  'trico-spinner-black': tricoSpinnerBlackWebp,
  'brooks-sprout-midge-black': brooksSproutMidgeBlackWebp,
  'griffiths-gnat-black': griffithsGnatBlackWebp,
  'matts-midge-black': mattsMidgeBlackWebp,
  'zebra-midge-black': zebraMidgeBlackWebp,
  'zebra-midge-red': zebraMidgeRedWebp,
  'ice-cream-cone-black': iceCreamConeBlackWebp,
  'bloodworm-red': bloodwormRedWebp,
  'wd-40-gray': wd40GrayWebp,
  'top-secret-midge-brown': topSecretMidgeBrownWebp,
  'parachute-bwo-olive': parachuteBwoOliveWebp,
  'parachute-adams-gray': parachuteAdamsGrayWebp,
  'pats-rubber-legs-black': patsRubberLegsBlackWebp,
  'pats-rubber-legs-brown': patsRubberLegsBrownWebp,
  'yellow-sally-yellow': yellowSallyYellowWebp,
  'little-black-stone-black': littleBlackStoneBlackWebp,
  'partridge-and-orange-orange': partridgeAndOrangeOrangeWebp,
  'partridge-and-green-green': partridgeAndGreenGreenWebp,
  'soft-hackle-pheasant-tail-brown': softHacklePheasantTailBrownWebp,
  'soft-hackle-hares-ear-tan': softHackleHaresEarTanWebp,
  'starling-and-herl-black': starlingAndHerlBlackWebp,
  'kaufmanns-stone-yellow': kaufmannsStoneYellowWebp,
  'iron-sally-yellow': ironSallyYellowWebp,
  'woolly-bugger-olive': woollyBuggerOliveWebp,
  'woolly-bugger-black': woollyBuggerBlackWebp,
  'muddler-minnow-tan': muddlerMinnowTanWebp,
  'rs2-gray': rs2GrayWebp,
  'rs2-olive': rs2OliveWebp,
  'barrs-emerger-yellow': barrsEmergerYellowWebp,
  'barrs-emerger-olive': barrsEmergerOliveWebp,
  'copper-john-red': copperJohnRedWebp,
  'copper-john-black': copperJohnBlackWebp,
  'frenchie-brown': frenchieBrownWebp,
  'perdigon-olive': perdigonOliveWebp,
};

export const FLY_THUMBNAILS: Record<string, number> = {
  'sunken-ant-black': thumbnailsSunkenAntBlackWebp,
  'parachute-ant-black': thumbnailsParachuteAntBlackWebp,
  'parachute-ant-rust': thumbnailsParachuteAntRustWebp,
  'foam-beetle-black': thumbnailsFoamBeetleBlackWebp,
  'water-boatman-tan': thumbnailsWaterBoatmanTanWebp,
  'floating-boatman-tan': thumbnailsFloatingBoatmanTanWebp,
  'elk-hair-caddis-tan': thumbnailsElkHairCaddisTanWebp,
  'elk-hair-caddis-olive': thumbnailsElkHairCaddisOliveWebp,
  'elk-hair-caddis-black': thumbnailsElkHairCaddisBlackWebp,
  'x-caddis-tan': thumbnailsXCaddisTanWebp,
  'x-caddis-olive': thumbnailsXCaddisOliveWebp,
  'spent-partridge-caddis-olive': thumbnailsSpentPartridgeCaddisOliveWebp,
  'cased-caddis-brown': thumbnailsCasedCaddisBrownWebp,
  'green-rock-worm-green': thumbnailsGreenRockWormGreenWebp,
  'deep-sparkle-pupa-orange': thumbnailsDeepSparklePupaOrangeWebp,
  'deep-sparkle-pupa-green': thumbnailsDeepSparklePupaGreenWebp,
  'deep-sparkle-pupa-tan': thumbnailsDeepSparklePupaTanWebp,
  'emergent-sparkle-pupa-green': thumbnailsEmergentSparklePupaGreenWebp,
  'emergent-sparkle-pupa-tan': thumbnailsEmergentSparklePupaTanWebp,
  'iris-caddis-tan': thumbnailsIrisCaddisTanWebp,
  'pheasant-tail-brown': thumbnailsPheasantTailBrownWebp,
  'hares-ear-tan': thumbnailsHaresEarTanWebp,
  'prince-nymph-brown': thumbnailsPrinceNymphBrownWebp,
  'scud-olive': thumbnailsScudOliveWebp,
  'scud-orange': thumbnailsScudOrangeWebp,
  'ray-charles-gray': thumbnailsRayCharlesGrayWebp,
  'cress-bug-gray': thumbnailsCressBugGrayWebp,
  'foam-dragonfly-blue': thumbnailsFoamDragonflyBlueWebp,
  'braided-butt-damsel-blue': thumbnailsBraidedButtDamselBlueWebp,
  'gomphus-olive': thumbnailsGomphusOliveWebp,
  'marabou-damsel-olive': thumbnailsMarabouDamselOliveWebp,
  'hex-paradrake-yellow': thumbnailsHexParadrakeYellowWebp,
  'green-drake-cream': thumbnailsGreenDrakeCreamWebp,
  'green-drake-olive': thumbnailsGreenDrakeOliveWebp,
  'glo-bug-orange': thumbnailsGloBugOrangeWebp,
  'glo-bug-pink': thumbnailsGloBugPinkWebp,
  'nuke-egg-yellow': thumbnailsNukeEggYellowWebp,
  'san-juan-worm-red': thumbnailsSanJuanWormRedWebp,
  'san-juan-worm-brown': thumbnailsSanJuanWormBrownWebp,
  'squirmy-wormy-pink': thumbnailsSquirmyWormyPinkWebp,
  'klinkhammer-tan': thumbnailsKlinkhammerTanWebp,
  'klinkhammer-olive': thumbnailsKlinkhammerOliveWebp,
  'quigley-cripple-yellow': thumbnailsQuigleyCrippleYellowWebp,
  'quigley-cripple-olive': thumbnailsQuigleyCrippleOliveWebp,
  'light-cahill-cream': thumbnailsLightCahillCreamWebp,
  'gray-wulff-gray': thumbnailsGrayWulffGrayWebp,
  'sparkle-dun-olive': thumbnailsSparkleDunOliveWebp,
  'sparkle-dun-yellow': thumbnailsSparkleDunYellowWebp,
  'comparadun-tan': thumbnailsComparadunTanWebp,
  'comparadun-rust': thumbnailsComparadunRustWebp,
  'daves-hopper-yellow': thumbnailsDavesHopperYellowWebp,
  'morrish-hopper-tan': thumbnailsMorrishHopperTanWebp,
  'stimulator-orange': thumbnailsStimulatorOrangeWebp,
  'stimulator-yellow': thumbnailsStimulatorYellowWebp,
  'chubby-chernobyl-orange': thumbnailsChubbyChernobylOrangeWebp,
  'chubby-chernobyl-yellow': thumbnailsChubbyChernobylYellowWebp,
  'chubby-chernobyl-olive': thumbnailsChubbyChernobylOliveWebp,
  'hex-nymph-tan': thumbnailsHexNymphTanWebp,
  'juju-baetis-olive': thumbnailsJujuBaetisOliveWebp,
  'rusty-spinner-rust': thumbnailsRustySpinnerRustWebp,
  'coffin-fly-cream': thumbnailsCoffinFlyCreamWebp,
  'hi-vis-spinner-gray': thumbnailsHiVisSpinnerGrayWebp,
  'trico-spinner-black': thumbnailsTricoSpinnerBlackWebp,
  'brooks-sprout-midge-black': thumbnailsBrooksSproutMidgeBlackWebp,
  'griffiths-gnat-black': thumbnailsGriffithsGnatBlackWebp,
  'matts-midge-black': thumbnailsMattsMidgeBlackWebp,
  'zebra-midge-black': thumbnailsZebraMidgeBlackWebp,
  'zebra-midge-red': thumbnailsZebraMidgeRedWebp,
  'ice-cream-cone-black': thumbnailsIceCreamConeBlackWebp,
  'bloodworm-red': thumbnailsBloodwormRedWebp,
  'wd-40-gray': thumbnailsWd40GrayWebp,
  'top-secret-midge-brown': thumbnailsTopSecretMidgeBrownWebp,
  'parachute-bwo-olive': thumbnailsParachuteBwoOliveWebp,
  'parachute-adams-gray': thumbnailsParachuteAdamsGrayWebp,
  'pats-rubber-legs-black': thumbnailsPatsRubberLegsBlackWebp,
  'pats-rubber-legs-brown': thumbnailsPatsRubberLegsBrownWebp,
  'yellow-sally-yellow': thumbnailsYellowSallyYellowWebp,
  'little-black-stone-black': thumbnailsLittleBlackStoneBlackWebp,
  'partridge-and-orange-orange': thumbnailsPartridgeAndOrangeOrangeWebp,
  'partridge-and-green-green': thumbnailsPartridgeAndGreenGreenWebp,
  'soft-hackle-pheasant-tail-brown': thumbnailsSoftHacklePheasantTailBrownWebp,
  'soft-hackle-hares-ear-tan': thumbnailsSoftHackleHaresEarTanWebp,
  'starling-and-herl-black': thumbnailsStarlingAndHerlBlackWebp,
  'kaufmanns-stone-yellow': thumbnailsKaufmannsStoneYellowWebp,
  'iron-sally-yellow': thumbnailsIronSallyYellowWebp,
  'woolly-bugger-olive': thumbnailsWoollyBuggerOliveWebp,
  'woolly-bugger-black': thumbnailsWoollyBuggerBlackWebp,
  'muddler-minnow-tan': thumbnailsMuddlerMinnowTanWebp,
  'rs2-gray': thumbnailsRs2GrayWebp,
  'rs2-olive': thumbnailsRs2OliveWebp,
  'barrs-emerger-yellow': thumbnailsBarrsEmergerYellowWebp,
  'barrs-emerger-olive': thumbnailsBarrsEmergerOliveWebp,
  'copper-john-red': thumbnailsCopperJohnRedWebp,
  'copper-john-black': thumbnailsCopperJohnBlackWebp,
  'frenchie-brown': thumbnailsFrenchieBrownWebp,
  'perdigon-olive': thumbnailsPerdigonOliveWebp,
};
