import { darkenColor } from '../../shared/color';
import { createRandom } from '../../shared/random';
import { blurDrawing, clipDrawing } from '../effects';
import { fillPath, mapPathPoints, strokePath } from '../svg';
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

function createSectionPath(
  startX: number,
  endX: number,
  halfHeight: number
): string {
  return createBandPath(
    (x, level) => [x, level * halfHeight],
    [startX, endX],
    [-1, 1]
  );
}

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
  const tailBlend = blurDrawing(
    fillPath(createSectionPath(rearX - 50, rearX + 16, 60), finColor),
    10
  );
  const layers = [
    drawTail(species),
    ...anatomy.dorsalFins.map((fin) =>
      drawFin(fin, getBodyPoint, dorsalColors)
    ),
    ...anatomy.ventralFins.map((fin) =>
      drawFin(fin, getBodyPoint, ventralColors)
    ),
    clipDrawing(outline, [
      drawSkin(getBodyPoint, [rearX, snoutX], bodyColors),
      ...species.markings.map((drawMarking) =>
        drawMarking(getBodyPoint, random)
      ),
      drawScales(anatomy, getBodyPoint, random),
      drawLighting(anatomy, getBodyPoint),
      tailBlend,
      drawHead(species, getBodyPoint),
    ]),
    clipDrawing(createSectionPath(rearX + 26, snoutX + 5, 140), [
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
