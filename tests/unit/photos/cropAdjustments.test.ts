import fc from 'fast-check';

import {
  getCenterSquare,
  moveCrop,
  scaleCrop,
} from '@/lib/photos/cropAdjustments';

test('the center square spans the short side', () => {
  expect(getCenterSquare({ width: 1600, height: 1200 })).toEqual({
    originX: 200,
    originY: 0,
    width: 1200,
    height: 1200,
  });
});

test('a scaled and moved crop stays inside the image', () => {
  const side = fc.integer({ min: 32, max: 1600 });
  const delta = fc.double({ min: -3000, max: 3000, noNaN: true });
  const factor = fc.double({ min: 0, max: 5, noNaN: true });

  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      factor,
      delta,
      delta,
      (image, scale, deltaX, deltaY) => {
        const crop = moveCrop(
          scaleCrop(getCenterSquare(image), scale, image),
          deltaX,
          deltaY,
          image
        );

        expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(image.width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(image.height);
      }
    ),
    { seed: 1 }
  );
});
