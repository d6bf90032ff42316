// Generated file. Do not edit.
import improvedClinchWebp from './improved-clinch.webp';
import davyWebp from './davy.webp';
import nonSlipLoopWebp from './non-slip-loop.webp';
import doubleSurgeonsWebp from './double-surgeons.webp';
import bloodWebp from './blood.webp';
import perfectionLoopWebp from './perfection-loop.webp';
import nailWebp from './nail.webp';
import loopToLoopWebp from './loop-to-loop.webp';
import rigDryWebp from './rig-dry.webp';
import rigEmergerWebp from './rig-emerger.webp';
import rigIndicatorWebp from './rig-indicator.webp';
import rigSoftHackleWebp from './rig-soft-hackle.webp';
import rigStreamerWebp from './rig-streamer.webp';
import rigDryDropperWebp from './rig-dry-dropper.webp';
import seasonSpringWebp from './season-spring.webp';
import seasonSummerWebp from './season-summer.webp';
import seasonFallWebp from './season-fall.webp';
import seasonWinterWebp from './season-winter.webp';

export const TUTORIAL_POSTERS: Record<string, number> = {
  'improved-clinch': improvedClinchWebp,
  davy: davyWebp,
  'non-slip-loop': nonSlipLoopWebp,
  'double-surgeons': doubleSurgeonsWebp,
  blood: bloodWebp,
  'perfection-loop': perfectionLoopWebp,
  nail: nailWebp,
  'loop-to-loop': loopToLoopWebp,
  'rig-dry': rigDryWebp,
  'rig-emerger': rigEmergerWebp,
  'rig-indicator': rigIndicatorWebp,
  'rig-soft-hackle': rigSoftHackleWebp,
  'rig-streamer': rigStreamerWebp,
  'rig-dry-dropper': rigDryDropperWebp,
  'season-spring': seasonSpringWebp,
  'season-summer': seasonSummerWebp,
  'season-fall': seasonFallWebp,
  'season-winter': seasonWinterWebp,
};
