import { getFullFrame } from '@/lib/classifier/crop';
import { locateSubject } from '@/lib/classifier/saliency';

import { createSaliency } from './fixtures';

const IMAGE = { width: 1000, height: 1000 };
const FRAME = getFullFrame(IMAGE);
const CROP = { originX: 600, originY: 100, width: 200, height: 200 };
const CENTER_BLOB = { rows: [7, 9], columns: [7, 9] };

test('maps cells of a crop to pixels of the image', () => {
  const subject = locateSubject(createSaliency(CENTER_BLOB), CROP, IMAGE);

  expect(subject.centerX).toBeCloseTo(700);
  expect(subject.centerY).toBeCloseTo(200);
});

test.each([
  ['a smaller separate blob', { rows: [1, 1], columns: [1, 2] }],
  ['faint adjacent cells', { rows: [10, 14], columns: [7, 9], value: 0.4 }],
])('ignores %s', (_, blob) => {
  expect(
    locateSubject(createSaliency(CENTER_BLOB, blob), FRAME, IMAGE)
  ).toEqual(locateSubject(createSaliency(CENTER_BLOB), FRAME, IMAGE));
});

test('extends a subject that touches the edge of the crop beyond the crop', () => {
  const saliency = createSaliency({ rows: [7, 9], columns: [0, 16] });

  expect(locateSubject(saliency, CROP, IMAGE).width).toBeGreaterThan(
    CROP.width
  );
});

test('returns the whole image when no cell is salient', () => {
  expect(locateSubject(createSaliency(), FRAME, IMAGE)).toEqual({
    centerX: 500,
    centerY: 500,
    ...IMAGE,
  });
});
