import type { Point } from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { BROWN_TROUT } from '../fish/brownTrout';
import { drawBentFish } from '../fish/drawFish';
import { PALETTE } from '../palette';
import { drawMayfly, drawNymph } from '../parts/mayfly';
import {
  drawBubble,
  drawBubbles,
  drawRiseRings,
  drawSplash,
  drawSpray,
} from '../parts/water';
import { createEllipsePath, positionDrawing } from '../svg';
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
    'M60,280q40,-10 80,0t80,0M350,296q40,-10 80,0t80,0',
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
  const surface = `M0,${SURFACE_Y}H40C150,238 190,190 290,190S430,238 540,${SURFACE_Y}H600`;
  return [
    drawRiverSection(
      surface,
      drawTrout([284, 244], 13, 760) +
        positionDrawing(drawNymph(), [516, 340], 0.48, -62)
    ),
    strokePath(
      'M380,186Q424,210 476,214M420,178Q450,192 486,194M206,184Q180,196 156,202',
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
    drawTrout([252, 329], -24, -700),
    strokePath('M339,234A51,10 0 0 0 441,234', PALETTE.white, 5),
    drawBubble([300, 220], 11),
    positionDrawing(drawMayfly(), [462, 210], 0.42),
  ].join('');
}

function drawSplashyRise(): string {
  const center: Point = [320, SURFACE_Y];
  return [
    drawRiverSection(
      CHOPPY_SURFACE,
      positionDrawing(drawSplash(124), center, 1.2) +
        drawTrout([306, 254], -56, 640)
    ),
    positionDrawing(drawSpray(212, 28), center),
    positionDrawing(drawSplash(44), [320, 240], 0.85),
    drawBubbles([356, 260, 90, 90], 12),
    drawBubbles([180, 260, 60, 80], 7),
  ].join('');
}

function drawLeapingRise(): string {
  return [
    drawRiverSection(FLAT_SURFACE, ''),
    positionDrawing(drawSplash(80) + drawSpray(190, 14), [104, SURFACE_Y], 0.6),
    drawBubbles([60, 254, 90, 110], 14),
    drawTrout([346, 98], -9, 520),
  ].join('');
}

export const RISE_DRAWINGS = {
  none: drawNoRise,
  subsurface: drawSubsurfaceRise,
  sipping: drawSippingRise,
  splashy: drawSplashyRise,
  leaping: drawLeapingRise,
};
