import fc from 'fast-check';

import { getEnclosingCrop, getSquareCrop } from '@/lib/classifier/crop';

const IMAGE = { width: 1600, height: 1200 };
const LONG_SUBJECT = { centerX: 800, centerY: 600, width: 1500, height: 200 };

test('a square crop is centered on the subject and scaled from its longer side', () => {
  const subject = { centerX: 500, centerY: 400, width: 200, height: 80 };

  expect(getSquareCrop(subject, 1.5, IMAGE)).toEqual({
    originX: 350,
    originY: 250,
    width: 300,
    height: 300,
  });
});

test('a square crop is at most the shorter side of the image', () => {
  expect(getSquareCrop(LONG_SUBJECT, 1, IMAGE)).toMatchObject({
    width: 1200,
    height: 1200,
  });
});

test('an enclosing crop keeps the whole of a long subject', () => {
  expect(getEnclosingCrop(LONG_SUBJECT, 1, IMAGE)).toMatchObject({
    originX: 50,
    width: 1500,
  });
});

test.each([
  ['getSquareCrop', getSquareCrop],
  ['getEnclosingCrop', getEnclosingCrop],
])(
  '%s returns integer pixels inside the image for any subject',
  (_, getCrop) => {
    const side = fc.integer({ min: 32, max: 1600 });
    const length = fc.double({ min: 0, max: 3000, noNaN: true });
    const images = fc.record({ width: side, height: side });
    const subjects = fc.record({
      centerX: length,
      centerY: length,
      width: length,
      height: length,
    });

    fc.assert(
      fc.property(images, subjects, (image, subject) => {
        const crop = getCrop(subject, 1.2, image);

        expect(Object.values(crop).every(Number.isInteger)).toBe(true);
        expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(image.width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(image.height);
      }),
      { seed: 1 }
    );
  }
);
