import {
  createOutlinePath,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import type { Drawing } from '../drawing';
import { createEllipse, createRange } from '../parts/outline';
import { clipLayers, fillShape, transformLayers } from '../parts/paint';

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
      offsetPoint(yolk, angle, random.getNumberInRange(20, 44)),
      random.getNumberInRange(2, 6)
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
      ...createRange(12, 12, 27).map((radius) =>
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
  isSmooth: true,
  layers: [
    drawEgg([-70, -110], '#F8BE6A', -140),
    drawEgg([126, -92], '#F7A878', -20),
    drawEgg([-200, 44], '#F69A3C', 170),
    drawEgg([196, 84], '#F58A2A', 10),
    drawEgg([0, 76], '#F47B24', -50),
  ],
  features: [
    { label: 'Round, about the size of a pea', position: [-196, -154] },
    { label: 'Translucent orange, peach or yellow', position: [-128, 168] },
    { label: 'Darker spot inside', position: [84, 56] },
  ],
};
