// Generated file. Do not edit.
import improvedClinchMp4 from './improved-clinch.mp4';
import davyMp4 from './davy.mp4';
import nonSlipLoopMp4 from './non-slip-loop.mp4';
import doubleSurgeonsMp4 from './double-surgeons.mp4';
import bloodMp4 from './blood.mp4';
import perfectionLoopMp4 from './perfection-loop.mp4';
import nailMp4 from './nail.mp4';
import loopToLoopMp4 from './loop-to-loop.mp4';
import rigDryMp4 from './rig-dry.mp4';
import rigEmergerMp4 from './rig-emerger.mp4';
import rigIndicatorMp4 from './rig-indicator.mp4';
import rigSoftHackleMp4 from './rig-soft-hackle.mp4';
import rigStreamerMp4 from './rig-streamer.mp4';
import rigDryDropperMp4 from './rig-dry-dropper.mp4';
import seasonSpringMp4 from './season-spring.mp4';
import seasonSummerMp4 from './season-summer.mp4';
import seasonFallMp4 from './season-fall.mp4';
import seasonWinterMp4 from './season-winter.mp4';

export const TUTORIAL_VIDEOS: Record<string, number> = {
  'improved-clinch': improvedClinchMp4,
  davy: davyMp4,
  'non-slip-loop': nonSlipLoopMp4,
  'double-surgeons': doubleSurgeonsMp4,
  blood: bloodMp4,
  'perfection-loop': perfectionLoopMp4,
  nail: nailMp4,
  'loop-to-loop': loopToLoopMp4,
  'rig-dry': rigDryMp4,
  'rig-emerger': rigEmergerMp4,
  'rig-indicator': rigIndicatorMp4,
  'rig-soft-hackle': rigSoftHackleMp4,
  'rig-streamer': rigStreamerMp4,
  'rig-dry-dropper': rigDryDropperMp4,
  'season-spring': seasonSpringMp4,
  'season-summer': seasonSummerMp4,
  'season-fall': seasonFallMp4,
  'season-winter': seasonWinterMp4,
};
