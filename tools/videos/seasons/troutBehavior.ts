import { PALETTE } from '../../illustrations/scenes/palette';
import { positionDrawing } from '../../illustrations/scenes/svg';
import { fillPath } from '../../illustrations/shared/paths';
import { getEasedRatio } from '../animation';
import { drawRestingTrout } from '../scenes/trout';

export function drawDeepTrout(progress: number): string {
  return [
    drawRestingTrout('fish/brown-trout', [470, 540], 200, progress),
    drawRestingTrout('fish/brown-trout', [660, 612], 250, progress),
    drawRestingTrout('fish/rainbow-trout', [340, 610], 290, progress),
  ].join('');
}

/** Draws a trout that bolts when a shadow crosses the water. */
export function drawSpookedTrout(progress: number): string {
  const shadowX = -260 + 330 * getEasedRatio(progress, 0.15, 0.55);
  const escapeRatio = getEasedRatio(progress, 0.46, 0.62);
  return (
    positionDrawing(
      drawRestingTrout('fish/brown-trout', [0, 0], 290, progress),
      [400 + escapeRatio * 300, 400 + escapeRatio * 210],
      1,
      24 * Math.sin(escapeRatio * Math.PI)
    ) + fillPath(`M${shadowX - 200},282h240l170,438h-410Z`, PALETTE.night, 0.28)
  );
}

export function drawSpawningPair(progress: number): string {
  return (
    drawRestingTrout('fish/brown-trout', [440, 550], 270, progress) +
    drawRestingTrout('fish/brown-trout', [570, 600], 250, progress)
  );
}
