import { PALETTE } from '../../illustrations/scenes/palette';
import { drawCircle } from '../../illustrations/scenes/svg';
import { fillPath } from '../../illustrations/shared/paths';
import type { Animation } from '../animation';
import { drawBank } from '../scenes/bank';
import {
  drawIndicatorDrift,
  drawRetrieve,
  drawSwing,
} from '../scenes/presentations';
import { createRiverScene } from '../scenes/river';
import { animateScenes } from '../scenes/scene';
import { type Landscape, LANDSCAPES, SKIES } from '../scenes/settings';
import { drawSprite } from '../scenes/sprites';
import {
  createRise,
  createSwarm,
  drawGrasshopperFall,
  drawSpentSpinner,
} from './insects';
import {
  createFallingParticles,
  createThermometer,
  drawRedd,
  drawRelease,
  drawShelfIce,
} from './props';
import {
  drawDeepTrout,
  drawSpawningPair,
  drawSpookedTrout,
} from './troutBehavior';

const { spring, summer, fall, winter } = LANDSCAPES;
const { dawn, midday, overcast, dusk } = SKIES;
const runoff: Landscape = { ...spring, waterColors: ['#B9B48A', '#5A6650'] };

const drawLeaves = createFallingParticles(
  fillPath('M-13,0Q0,-12 13,0Q0,12 -13,0Z', '#D9772B'),
  9
);
const drawSnow = createFallingParticles(
  drawCircle([0, 0], 4, PALETTE.white),
  30
);
const drawCaddisSwarm = createSwarm('insects/caddis-adult', 64, 6);
const drawDunSwarm = createSwarm('insects/mayfly-dun', 56, 3);
const drawDunRise = createRise((position) =>
  drawSprite('insects/mayfly-dun', position, 92)
);

/** Season animations by tutorial ID. */
export const SEASON_ANIMATIONS: Record<string, Animation> = {
  'season-spring': animateScenes([
    createRiverScene(spring, dawn, [
      (progress) =>
        drawIndicatorDrift('flies/pheasant-tail-brown', 84, progress),
      createThermometer(0.15, 0.2),
    ]),
    createRiverScene(spring, overcast, [
      drawDunSwarm,
      drawDunRise,
      createThermometer(0.2, 0.5),
    ]),
    createRiverScene(runoff, overcast, [
      () => drawBank(spring),
      (progress) =>
        drawIndicatorDrift('flies/pats-rubber-legs-brown', 130, progress),
    ]),
    createRiverScene(spring, midday, [drawCaddisSwarm, drawSwing]),
  ]),
  'season-summer': animateScenes(
    [
      createRiverScene(summer, dawn, [
        createRise(drawSpentSpinner),
        createThermometer(0.45, 0.5),
      ]),
      createRiverScene(summer, midday, [
        () => drawBank(summer),
        drawGrasshopperFall,
      ]),
      createRiverScene(summer, midday, [
        drawDeepTrout,
        createThermometer(0.6, 1),
      ]),
      createRiverScene(summer, dusk, [
        drawCaddisSwarm,
        createRise((position) =>
          drawSprite('insects/caddis-adult', position, 84)
        ),
        createThermometer(0.7, 0.5),
      ]),
    ],
    { posterStepIndex: 1 }
  ),
  'season-fall': animateScenes(
    [
      createRiverScene(fall, midday, [drawLeaves, drawSpookedTrout]),
      createRiverScene(fall, overcast, [drawDunSwarm, drawDunRise]),
      createRiverScene(fall, dusk, [
        drawLeaves,
        () => drawBank(fall),
        drawRetrieve,
      ]),
      createRiverScene(fall, midday, [drawLeaves, drawRedd, drawSpawningPair]),
    ],
    { posterStepIndex: 2 }
  ),
  'season-winter': animateScenes(
    [
      createRiverScene(winter, overcast, [
        drawSnow,
        drawShelfIce,
        drawDeepTrout,
      ]),
      createRiverScene(winter, overcast, [
        drawSnow,
        drawShelfIce,
        (progress) => drawIndicatorDrift('flies/zebra-midge-red', 52, progress),
      ]),
      createRiverScene(winter, midday, [
        drawShelfIce,
        createSwarm('insects/midge-adult', 46, 7),
        createRise((position) =>
          drawSprite('insects/midge-adult', position, 64)
        ),
        createThermometer(0.05, 0.25),
      ]),
      createRiverScene(winter, overcast, [drawSnow, drawShelfIce, drawRelease]),
    ],
    { posterStepIndex: 0 }
  ),
};
