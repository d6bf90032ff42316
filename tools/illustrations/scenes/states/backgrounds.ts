import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { PALETTE } from '../palette';
import { drawGrass, drawPineRow } from '../parts/plants';
import { drawHill } from '../parts/terrain';
import { drawStone } from '../parts/water';
import { drawSeries } from '../svg';
import { drawVignette } from './vignette';

const STONE_COLORS = ['#8FA9B5', '#B9B39C', '#7595A5', '#A4B5AC', '#C2AC8C'];

export function drawMeadowBackground(): string {
  return drawVignette('meadow', [
    drawPineRow([60, 330], [170, 330], 4, 170, '#B3CBA8'),
    drawPineRow([540, 330], [440, 330], 4, 190, '#B3CBA8'),
    drawHill(
      [
        [0, 310],
        [200, 326],
        [420, 320],
        [600, 300],
      ],
      450,
      '#B0C99E',
      PALETTE.sage
    ),
    drawGrass([116, 392], 96, PALETTE.moss),
    drawGrass([486, 390], 110, PALETTE.moss),
  ]);
}

export function drawTableBackground(): string {
  const random = createRandom('wood grain');
  return drawVignette('sand', [
    drawSeries(15, (ratio) =>
      strokePath(
        `M0,${40 + ratio * 380}q150,${random.getJitter(16)} 300,0t300,0`,
        PALETTE.wood,
        random.getNumberInRange(1, 3),
        0.14
      )
    ),
  ]);
}

export function drawStoneBed(topY: number, rowCount: number): string {
  const random = createRandom('stone bed');
  return drawSeries(rowCount, (_, rowIndex) =>
    drawSeries(9, (ratio) => {
      const color =
        STONE_COLORS[
          Math.floor(random.getNumberInRange(0, STONE_COLORS.length))
        ];
      return drawStone(
        [
          ratio * 580 + (rowIndex % 2) * 36 + random.getJitter(8),
          topY + rowIndex * 42 + random.getJitter(8),
        ],
        random.getNumberInRange(24, 41),
        color
      );
    })
  );
}
