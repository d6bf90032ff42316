import { strokePath } from '../../shared/paths';
import { clipDrawing, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { createRiverPath, type RiverStation } from '../parts/terrain';
import { drawRipples } from '../parts/water';

export function drawRiver(stations: RiverStation[]): string {
  const river = createRiverPath(stations);
  return (
    strokePath(river, PALETTE.sand, 9) +
    fillGradient(river, [0, '#B5DCE6'], [1, '#3F88AE']) +
    clipDrawing(river, [
      drawRipples([160, 270, 300, 150], 26, PALETTE.white, 50),
    ])
  );
}
