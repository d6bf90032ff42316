import { darkenColor } from '../../shared/color';
import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { clipDrawing, featherDrawing } from '../effects';
import { mapPathPoints } from '../svg';
import {
  createBandPath,
  createBodyMapping,
  drawLighting,
  drawScales,
  drawSkin,
  getBodyRange,
} from './body';
import { drawFin, drawTail } from './fins';
import { drawHead } from './head';
import type { Species } from './types';

const CENTER_X = 360;

/** Draws a straight fish that faces right, centered on the origin. */
export function drawFish(species: Species): string {
  const { anatomy, bodyColors, finColor } = species;
  const random = createRandom(bodyColors.join());
  const getBodyPoint = createBodyMapping(anatomy);
  const [rearX, snoutX] = getBodyRange(anatomy);
  const outline = createBandPath(getBodyPoint, [rearX, snoutX], [-1, 1]);
  const dorsalColors = {
    color: finColor,
    spotColor: species.dorsalSpotColor,
    freeEdgeColor: species.dorsalEdgeColor,
  };
  const ventralColors = {
    color: species.ventralFinColor,
    leadingEdgeColor: species.ventralEdgeColor,
  };
  // The body fades out at its rear end, where the tail rays begin.
  const opaqueRegion = createBandPath(
    (x, level) => [x, level * 180],
    [rearX + 20, snoutX + 40],
    [-1, 1]
  );
  const layers = [
    drawTail(species),
    ...anatomy.dorsalFins.map((fin) =>
      drawFin(fin, getBodyPoint, dorsalColors)
    ),
    ...anatomy.ventralFins.map((fin) =>
      drawFin(fin, getBodyPoint, ventralColors)
    ),
    featherDrawing(opaqueRegion, 8, [
      clipDrawing(outline, [
        drawSkin(getBodyPoint, [rearX, snoutX], bodyColors),
        ...species.markings.map((drawMarking) =>
          drawMarking(getBodyPoint, random)
        ),
        drawScales(anatomy, getBodyPoint, random),
        drawLighting(anatomy, getBodyPoint),
        drawHead(species, getBodyPoint),
      ]),

      strokePath(outline, darkenColor(bodyColors[0], 0.2), 1.4, 0.6),
    ]),
    drawFin(anatomy.pectoralFin, getBodyPoint, ventralColors),
  ];
  return mapPathPoints(layers.join(''), ([x, y]) => [x - CENTER_X, y]);
}

/** Bends the spine along a circle: a positive `bendRadius` arches the back, a negative one lifts head and tail. */
export function drawBentFish(species: Species, bendRadius: number): string {
  return mapPathPoints(drawFish(species), ([x, y]) => [
    (bendRadius - y) * Math.sin(x / bendRadius),
    bendRadius - (bendRadius - y) * Math.cos(x / bendRadius),
  ]);
}
