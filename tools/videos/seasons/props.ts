import { clipDrawing, dashStrokes } from '../../illustrations/scenes/effects';
import { PALETTE } from '../../illustrations/scenes/palette';
import { drawStone } from '../../illustrations/scenes/parts/water';
import {
  createEllipsePath,
  drawCircle,
  drawRectangle,
  drawSeries,
  positionDrawing,
} from '../../illustrations/scenes/svg';
import { mixColors } from '../../illustrations/shared/color';
import { interpolateNumber } from '../../illustrations/shared/geometry';
import { fillPath, strokePath } from '../../illustrations/shared/paths';
import { createRandom } from '../../illustrations/shared/random';
import { getEasedRatio, FRAME_SIZE } from '../animation';
import { SURFACE_Y } from '../scenes/river';
import { getOscillation, type Scene } from '../scenes/scene';
import { drawSprite } from '../scenes/sprites';

const NET_BAG = 'M70,300C70,560 440,560 440,330Z';

/** Levels run from 0 (freezing) to 1 (too warm for trout). */
export function createThermometer(fromLevel: number, toLevel: number): Scene {
  return (progress) => {
    const level = interpolateNumber(
      fromLevel,
      toLevel,
      getEasedRatio(progress, 0.1, 0.7)
    );
    const color = mixColors(
      '#2678B2',
      '#D92D20',
      getEasedRatio(level, 0.5, 0.9)
    );
    return [
      drawRectangle([24, 24, 68, 168], 34, PALETTE.white, 0.94),
      strokePath('M58,50V156', '#D5DDE2', 16),
      strokePath('M72,60h7M72,82h7M72,104h7M72,126h7', '#8796A1', 2),
      strokePath(`M58,156V${136 - level * 86}`, color, 10),
      drawCircle([58, 158], 17, color),
    ].join('');
  };
}

/** Copies of `particle` fall from the top of the frame to the water. */
export function createFallingParticles(particle: string, count: number): Scene {
  return (progress) => {
    const random = createRandom(particle);
    return drawSeries(count, (ratio, index) =>
      positionDrawing(
        particle,
        [
          ratio * FRAME_SIZE + 16 * getOscillation(progress, 2, index),
          ((random.getNumberInRange(0, 1) + progress) % 1) * SURFACE_Y,
        ],
        random.getNumberInRange(0.6, 1.2),
        50 * getOscillation(progress, 2, index)
      )
    );
  };
}

export function drawShelfIce(): string {
  return [
    fillPath(
      'M0,276H150L128,298L70,304L0,318ZM720,276H610L632,296L720,310Z',
      '#CFE6F2'
    ),
    fillPath(
      'M0,262Q80,260 156,278L0,286ZM720,262Q660,262 604,278L720,286Z',
      PALETTE.white
    ),
  ].join('');
}

export function drawRedd(progress: number): string {
  const random = createRandom('redd');
  const gravel = drawSeries(110, (ratio) =>
    drawStone(
      [380 + random.getJitter(110 + ratio * 110), 650 + ratio * 52],
      random.getNumberInRange(9, 16),
      mixColors('#EFE2C0', '#BFA678', random.getNumberInRange(0, 1))
    )
  );
  const boundary = strokePath(
    createEllipsePath([380, 596], 290, 116),
    PALETTE.orange,
    6,
    getEasedRatio(progress, 0.2, 0.4)
  );
  return gravel + dashStrokes(boundary, 14, 16);
}

/** Draws a trout that swims out of a submerged net as its rim dips. */
export function drawRelease(progress: number): string {
  const mesh = drawSeries(26, (ratio) =>
    strokePath(
      `M${ratio * 640 - 180},290l230,230m0,-230l-230,230`,
      PALETTE.white,
      1.5,
      0.45
    )
  );
  const rim = `M-80,284L70,300${createEllipsePath([255, 312], 186, 22)}`;
  const net = [
    fillPath(NET_BAG, PALETTE.white, 0.1),
    clipDrawing(NET_BAG, [mesh]),
    strokePath(rim, PALETTE.bark, 14),
    strokePath(rim, PALETTE.wood, 9),
  ].join('');
  const swimRatio = getEasedRatio(progress, 0.42, 1);
  return [
    drawSprite(
      'fish/rainbow-trout',
      [400 + swimRatio * 290, 400 + swimRatio * 30],
      290,
      2 * getOscillation(progress, 6)
    ),
    `<g transform="rotate(${30 * getEasedRatio(progress, 0.2, 0.5)} 40 296)">${net}</g>`,
  ].join('');
}
