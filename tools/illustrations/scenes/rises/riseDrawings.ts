import type { Point } from '../../shared/geometry';
import { drawBentFish } from '../fish/drawFish';
import { BROWN_TROUT } from '../fish/troutSpecies';
import { PALETTE } from '../palette';
import { drawMayfly, drawNymph } from '../parts/mayfly';
import {
  drawBubble,
  drawBubbles,
  drawRiseRings,
  drawSplash,
  drawSpray,
} from '../parts/water';
import {
  createEllipsePath,
  fillPath,
  positionDrawing,
  strokePath,
} from '../svg';
import { drawRiverSection, SURFACE_Y } from './riverSection';

const FLAT_SURFACE = `M0,${SURFACE_Y}H600`;
const CHOPPY_SURFACE = `M0,${SURFACE_Y}q30,-10 60,0${'t60,0'.repeat(9)}`;

function drawTrout(
  center: Point,
  rotationDegrees: number,
  bendRadius: number
): string {
  return positionDrawing(
    drawBentFish(BROWN_TROUT, bendRadius),
    center,
    0.55,
    rotationDegrees
  );
}

function drawNoRise(): string {
  const current = strokePath(
    'M60,272q40,-10 80,0t80,0M350,290q40,-10 80,0t80,0',
    PALETTE.white,
    4,
    0.25
  );
  return drawRiverSection(
    FLAT_SURFACE,
    current + drawTrout([296, 382], 1, 2400)
  );
}

function drawSubsurfaceRise(): string {
  const surface = `M0,${SURFACE_Y}H40C150,214 190,172 290,172S430,214 540,${SURFACE_Y}H600`;
  return [
    drawRiverSection(
      surface,
      drawTrout([280, 208], 17, 620) +
        positionDrawing(drawNymph(), [496, 322], 0.44, -62)
    ),
    strokePath(
      'M386,166Q424,186 470,190M430,160Q456,172 486,174M192,166Q160,180 134,184',
      PALETTE.river,
      6,
      0.9
    ),
  ].join('');
}

function drawSippingRise(): string {
  const center: Point = [390, SURFACE_Y];
  return [
    drawRiverSection(FLAT_SURFACE, ''),
    fillPath(createEllipsePath(center, 186, 38), '#6FB3CD'),
    drawRiseRings(center, 170, PALETTE.white, 8),
    drawTrout([262, 318], -30, -760),
    strokePath('M339,210A51,10 0 0 0 441,210', PALETTE.white, 7),
    drawBubble([300, 196], 11),
    positionDrawing(drawMayfly(), [462, 186], 0.42),
  ].join('');
}

function drawSplashyRise(): string {
  const center: Point = [320, SURFACE_Y];
  return [
    drawRiverSection(
      CHOPPY_SURFACE,
      positionDrawing(drawSplash(112), center, 1.25) +
        drawTrout([306, 238], -56, 640)
    ),
    positionDrawing(drawSpray(226, 30), center),
    positionDrawing(drawSplash(44), [320, 216], 0.85),
    drawBubbles([340, 236, 90, 90], 12),
    drawBubbles([180, 236, 60, 80], 7),
  ].join('');
}

function drawLeapingRise(): string {
  return [
    drawRiverSection(FLAT_SURFACE, ''),
    positionDrawing(
      drawSplash(80) + drawSpray(190, 14),
      [112, SURFACE_Y],
      0.62
    ),
    drawBubbles([60, 230, 90, 110], 14),
    drawTrout([342, 84], -6, 460),
  ].join('');
}

export const RISE_DRAWINGS = {
  none: drawNoRise,
  subsurface: drawSubsurfaceRise,
  sipping: drawSippingRise,
  splashy: drawSplashyRise,
  leaping: drawLeapingRise,
};
