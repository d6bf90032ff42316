import { decodeJpegToTensor, orientPixels } from '@/lib/classifier/pixels';

import { createCanvas } from './fixtures';

describe('decodeJpegToTensor', () => {
  test('returns RGB bytes without alpha', async () => {
    const jpeg = await createCanvas(16, 16, { r: 200, g: 100, b: 20 })
      .jpeg()
      .toBuffer();

    const tensor = decodeJpegToTensor(jpeg, 16);

    expect(tensor).toHaveLength(16 * 16 * 3);
    expect([...tensor.subarray(0, 3)]).toEqual(
      [200, 100, 20].map((level) => expect.closeTo(level, -1))
    );
  });

  test('rejects a JPEG of another size', async () => {
    const jpeg = await createCanvas(16, 15).jpeg().toBuffer();

    expect(() => decodeJpegToTensor(jpeg, 16)).toThrow(
      'JPEG is 16x15, expected 16x16'
    );
  });
});

function createPixels(pixelIds) {
  return Uint8Array.from(pixelIds.flatMap((id) => [id, id + 10, id + 20]));
}

test.each([
  [{}, [1, 2, 3, 4]],
  [{ flipX: true }, [2, 1, 4, 3]],
  [{ flipY: true }, [3, 4, 1, 2]],
  [{ transpose: true }, [1, 3, 2, 4]],
  [{ transpose: true, flipY: true }, [3, 1, 4, 2]],
])('orientPixels applies %j', (orientation, expectedIds) => {
  expect(orientPixels(createPixels([1, 2, 3, 4]), 2, orientation)).toEqual(
    createPixels(expectedIds)
  );
});
