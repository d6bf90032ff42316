import {
  createOutlinePath,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { createRandom } from '../../shared/random';
import type { Drawing } from '../drawing';
import { createEllipse, createRange } from '../parts/outline';
import {
  clipLayers,
  fillShape,
  strokePath,
  transformLayers,
} from '../parts/paint';

/** Draws a translucent sphere with a yolk spot and oil droplets. */
function drawEgg(
  center: Point,
  color: string,
  yolkAngleDegrees: number
): string {
  const outline = createEllipse([0, 0], 100);
  const yolk = offsetPoint([0, 0], yolkAngleDegrees, 34);
  const random = createRandom(center.join());
  const droplets = createRange(16, 0, 340).map((angle) => {
    const droplet = createEllipse(
      offsetPoint(yolk, angle, random.getBetween(20, 44)),
      random.getBetween(2, 6)
    );
    return (
      fillShape(droplet, '#FFD27A', 0.5) +
      strokePath(createOutlinePath(droplet), '#C2380C', 0.8, 0.45)
    );
  });
  return transformLayers(
    `translate(${center})`,
    fillShape(outline, color, 0.96),
    clipLayers(outline, [
      ...createRange(24, 4, 80).map((width) =>
        strokePath(
          createOutlinePath(createEllipse([3, 6], 104)),
          '#B3300A',
          width,
          0.035
        )
      ),
      ...createRange(24, 10, 70).map((radius) =>
        fillShape(
          createEllipse([22, 50], radius, radius * 0.68),
          '#FFE08A',
          0.045
        )
      ),
      ...createRange(12, 14, 34).map((radius) =>
        fillShape(createEllipse(yolk, radius), '#C4240A', 0.14)
      ),
      ...droplets,
    ]),
    fillShape(outline, 'url(#highlight)', 0.35),
    transformLayers(
      'rotate(-34)',
      ...createRange(5, 18, 30).map((radius) =>
        fillShape(
          createEllipse([0, -70], radius, radius * 0.38),
          '#FFFFFF',
          0.3
        )
      )
    ),
    strokePath(createOutlinePath(outline), '#9A3410', 1.2, 0.8)
  );
}

export const EGG: Drawing = {
  rotationDegrees: 0,
  layers: [
    drawEgg([10, -92], '#F6A65A', -20),
    drawEgg([-104, 56], '#F58A2A', 170),
    drawEgg([98, 70], '#F47B24', 20),
  ],
  features: [
    { label: 'Round, about the size of a pea', position: [-112, -136] },
    { label: 'Translucent orange, peach or yellow', position: [-226, 104] },
    { label: 'Darker spot inside', position: [188, 96] },
  ],
};
