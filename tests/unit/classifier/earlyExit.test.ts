import { sharpImageEditor } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { createClassifier } from '@/lib/classifier/classifier';

import {
  createCanvas,
  createFakeModel,
  createImageFile,
  MANIFEST,
} from './fixtures';

/** Every pass gives the first class `confidence` and the null class the rest. */
async function createFixture(confidence, options = {}) {
  const logits = [confidence, 1e-9, 1e-9, 1e-9, 1 - confidence].map(Math.log);
  const model = createFakeModel({ logits });
  return {
    model,
    image: await createImageFile(createCanvas(100, 100)),
    classifier: createClassifier({
      model,
      manifest: MANIFEST,
      imageEditor: sharpImageEditor,
      ...options,
    }),
  };
}

test.each([
  [0.99, 1],
  [0.97, 2],
  [0.91, 2],
  [0.89, 3],
  [0.01, 3],
])('confidence %d takes %i passes', async (confidence, expectedCount) => {
  const { classifier, image, model } = await createFixture(confidence);

  await classifier.classifyImage(image);

  expect(model.run).toHaveBeenCalledTimes(expectedCount);
});

test('an accepted proposal reuses the whole-photo pass', async () => {
  const { classifier, image, model } = await createFixture(0.99);
  const crop = await classifier.proposeCrop(image);

  await classifier.classifyImage({ ...image }, { ...crop });

  expect(model.run).toHaveBeenCalledTimes(1);
});

test('a changed crop gets its own pass', async () => {
  const { classifier, image, model } = await createFixture(0.99);
  const crop = await classifier.proposeCrop(image);

  await classifier.classifyImage(image, { ...crop, width: 50, height: 50 });

  expect(model.run).toHaveBeenCalledTimes(2);
});

test('the same crop of another image gets its own pass', async () => {
  const { classifier, image, model } = await createFixture(0.99);
  const crop = await classifier.proposeCrop(image);
  const otherImage = await createImageFile(createCanvas(100, 100, 'black'));

  await classifier.classifyImage(otherImage, crop);

  expect(model.run).toHaveBeenCalledTimes(2);
});

test('every pass runs when allowEarlyExit is false', async () => {
  const { classifier, image, model } = await createFixture(0.99, {
    allowEarlyExit: false,
  });

  await classifier.classifyImage(image);

  expect(model.run).toHaveBeenCalledTimes(3);
});
