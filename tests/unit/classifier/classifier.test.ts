import { sharpImageEditor } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { SECOND_OPINION_VIEWS } from '@/functions/src/secondOpinion/inference/views';
import { createClassifier } from '@/lib/classifier/classifier';
import { ImageTooSmallError } from '@/lib/classifier/imageSize';

import {
  createCanvas,
  createFakeModel,
  createImageFile,
  createSaliency,
  MANIFEST,
} from './fixtures';

function createTestClassifier(model, views) {
  return createClassifier({
    model,
    manifest: MANIFEST,
    imageEditor: sharpImageEditor,
    views,
  });
}

test('proposes a crop in the quadrant of the salient cells', async () => {
  const saliency = createSaliency({ rows: [2, 3], columns: [13, 14] });
  const classifier = createTestClassifier(createFakeModel({ saliency }));

  const crop = await classifier.proposeCrop(
    await createImageFile(createCanvas(400, 300))
  );

  expect(crop.originX).toBeGreaterThan(200);
  expect(crop.originY + crop.height).toBeLessThan(150);
});

test('shows the model only the surroundings of a chosen crop', async () => {
  const model = createFakeModel();
  const image = await createImageFile(
    createCanvas(200, 200, 'white').extend({ right: 200, background: 'black' })
  );
  const blackCrop = { originX: 250, originY: 50, width: 100, height: 100 };

  await createTestClassifier(model).classifyImage(image, blackCrop);

  const maxLevels = model.run.mock.calls.map(([[inputBuffer]]) =>
    Math.max(...new Uint8Array(inputBuffer))
  );
  expect(maxLevels).toEqual([0, 0]);
});

test('is not confident when the views disagree', async () => {
  const model = createFakeModel({ logits: [2, 0, 0, 0, 0] });
  model.run.mockImplementationOnce(
    createFakeModel({ logits: [0, 2, 0, 0, 0] }).run
  );
  const image = await createImageFile(createCanvas(100, 100));
  const crop = { originX: 0, originY: 0, width: 100, height: 100 };

  const { isConfident } = await createTestClassifier(model).classifyImage(
    image,
    crop
  );

  expect(isConfident).toBe(false);
});

test.each([
  ['the device', 3, undefined],
  ['the second opinion', 12, SECOND_OPINION_VIEWS],
])('%s runs %i forward passes', async (_, expectedCount, views) => {
  const model = createFakeModel();

  await createTestClassifier(model, views).classifyImage(
    await createImageFile(createCanvas(100, 100))
  );

  expect(model.run).toHaveBeenCalledTimes(expectedCount);
});

test('rejects a thumbnail', async () => {
  const image = await createImageFile(createCanvas(100, 31));

  await expect(
    createTestClassifier(createFakeModel()).classifyImage(image)
  ).rejects.toThrow(ImageTooSmallError);
});
