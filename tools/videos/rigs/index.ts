import { PALETTE } from '../../illustrations/scenes/palette';
import { drawCircle } from '../../illustrations/scenes/svg';
import type { Point } from '../../illustrations/shared/geometry';
import type { Animation } from '../animation';
import { drawBank } from '../scenes/bank';
import {
  drawIndicatorDrift,
  drawRetrieve,
  drawSplitShot,
  drawSurfaceDrift,
  drawSwing,
  RETRIEVE_START,
  SWING_START,
} from '../scenes/presentations';
import { createRiverScene } from '../scenes/river';
import { animateScenes, type Scene } from '../scenes/scene';
import { LANDSCAPES, SKIES } from '../scenes/settings';
import { drawCenteredSprite, type SpriteName } from '../scenes/sprites';
import {
  addFloatant,
  addFly,
  addKnot,
  addLine,
  createDiagramScenes,
} from './diagram';
import { drawCast, drawDropperDrift, drawIndicatorDepth } from './riverScenes';
import { LINE_AND_LEADER, addFlyAndKnot, TIPPET } from './standardRig';

const DRY_FLY = 'flies/parachute-adams-gray';
const EMERGER = 'flies/klinkhammer-olive';
const NYMPH = 'flies/pheasant-tail-brown';
const SOFT_HACKLE = 'flies/partridge-and-orange-orange';
const STREAMER = 'flies/woolly-bugger-olive';
const TOP_FLY = 'flies/stimulator-orange';

const TOP_FLY_EYE: Point = [500, 270];
const TOP_FLY_BEND: Point = [284, 328];
const DROPPER_EYE: Point = [470, 600];

function createFishingScene(...layers: Scene[]): Scene {
  return createRiverScene(LANDSCAPES.summer, SKIES.midday, layers);
}

/** The poster magnifies `fly`, which tells the rigs apart at thumbnail size. */
function animateRig(fly: SpriteName, scenes: Scene[]): Animation {
  const center: Point = [164, 164];
  const posterOverlay = [
    drawCircle(center, 146, PALETTE.white),
    drawCircle(center, 138, PALETTE.cream),
    drawCenteredSprite(fly, center, 240),
  ].join('');
  return animateScenes(scenes, { posterOverlay });
}

/** Rig animations by tutorial ID. */
export const RIG_ANIMATIONS: Record<string, Animation> = {
  'rig-dry': animateRig(DRY_FLY, [
    ...createDiagramScenes([
      LINE_AND_LEADER,
      TIPPET,
      [...addFlyAndKnot(DRY_FLY, 'improved-clinch'), addFloatant([230, 560])],
    ]),
    createFishingScene((progress) => drawSurfaceDrift(DRY_FLY, progress)),
  ]),
  'rig-emerger': animateRig(EMERGER, [
    ...createDiagramScenes([
      LINE_AND_LEADER,
      TIPPET,
      [...addFlyAndKnot(EMERGER, 'davy'), addFloatant([276, 520])],
    ]),
    createFishingScene((progress) => drawSurfaceDrift(EMERGER, progress)),
  ]),
  'rig-indicator': animateRig(NYMPH, [
    ...createDiagramScenes([
      [...LINE_AND_LEADER, ...TIPPET],
      [
        ...addFlyAndKnot(NYMPH, 'improved-clinch'),
        (ratio) => drawSplitShot([408, 295], 2 * ratio),
      ],
    ]),
    createFishingScene(drawIndicatorDepth),
    createFishingScene((progress) => drawIndicatorDrift(NYMPH, 100, progress)),
  ]),
  'rig-soft-hackle': animateRig(SOFT_HACKLE, [
    ...createDiagramScenes([
      [...LINE_AND_LEADER, ...TIPPET],
      addFlyAndKnot(SOFT_HACKLE, 'improved-clinch'),
    ]),
    createFishingScene((progress) =>
      drawCast(SOFT_HACKLE, SWING_START, progress)
    ),
    createFishingScene(drawSwing),
  ]),
  'rig-streamer': animateRig(STREAMER, [
    ...createDiagramScenes([
      [...LINE_AND_LEADER, ...TIPPET],
      addFlyAndKnot(STREAMER, 'non-slip-loop'),
    ]),
    createFishingScene(
      () => drawBank(LANDSCAPES.summer),
      (progress) => drawCast(STREAMER, RETRIEVE_START, progress)
    ),
    createFishingScene(() => drawBank(LANDSCAPES.summer), drawRetrieve),
  ]),
  'rig-dry-dropper': animateRig(TOP_FLY, [
    ...createDiagramScenes([
      [
        addLine('flyLine', [
          [-20, 56],
          [100, 68],
          [220, 72],
        ]),
        addLine('leader', [
          [220, 72],
          [490, 72],
          [558, 73],
          [627, 102],
          [656, 171],
          [627, 240],
          [558, 269],
          TOP_FLY_EYE,
        ]),
        addFly(TOP_FLY, TOP_FLY_EYE),
      ],
      [
        addLine('tippet', [
          TOP_FLY_BEND,
          [240, 358],
          [228, 408],
          [256, 454],
          [310, 470],
          [380, 470],
          [500, 470],
          [550, 471],
          [595, 490],
          [614, 535],
          [595, 580],
          [550, 599],
          DROPPER_EYE,
        ]),
        addKnot('improved-clinch', TOP_FLY_BEND, [112, 320]),
      ],
      [addFly('flies/copper-john-red', DROPPER_EYE, 190)],
    ]),
    createFishingScene(drawDropperDrift),
  ]),
};
