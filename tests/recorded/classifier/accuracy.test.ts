import { createJpegDataUri } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { isAquatic } from '@/tools/classifier/data/classes';
import { blurPhoto } from '@/tools/classifier/data/examples';
import { readPhotoIndex } from '@/tools/classifier/data/photoIndex';
import { isRepresentative } from '@/tools/classifier/data/sources';
import { isTestPhoto } from '@/tools/classifier/data/split';
import {
  isAnswered,
  isAnsweredAsAquatic,
  isTop1,
  isTop3,
} from '@/tools/classifier/evaluation/metrics';
import { HEAVY_BLUR_SIGMA_FRACTION } from '@/tools/classifier/evaluation/testSplit';
import { DEFAULT_PHOTO_DIRECTORY } from '@/tools/classifier/paths';
import {
  loadBundledClassifier,
  predictFile,
} from '@/tools/classifier/predictFile';

// A regression check on a sample of the test split, which `classifier:evaluate`
// measures whole. Each photo takes about a second.
const TIMEOUT_MS = 600_000;

let classifier;
let aquaticPhotos;
let otherPhotos;

beforeAll(async () => {
  classifier = await loadBundledClassifier();
  const photos = (await readPhotoIndex(DEFAULT_PHOTO_DIRECTORY)).filter(
    (photo) =>
      isTestPhoto(photo) && isRepresentative(photo) && photo.style === 'field'
  );
  aquaticPhotos = photos.filter(({ className }) => isAquatic(className));
  otherPhotos = photos.filter(({ className }) => !isAquatic(className));
});

function predictSample(
  photos,
  interval,
  getUri = (photo) => photo.absolutePath
) {
  const sample = photos.filter((_, index) => index % interval === 0);
  return Promise.all(
    sample.map(async (photo) => ({
      expectedClass: photo.className,
      ...(await predictFile(classifier, await getUri(photo))),
    }))
  );
}

function getRate(predictions, predicate) {
  return predictions.filter(predicate).length / predictions.length;
}

describe('on field photos of aquatic classes', () => {
  let predictions;

  beforeAll(async () => {
    predictions = await predictSample(aquaticPhotos, 3);
  }, TIMEOUT_MS);

  test('top-1 accuracy is at least 80%', () => {
    expect(getRate(predictions, isTop1)).toBeGreaterThanOrEqual(0.8);
  });

  test('top-3 accuracy is at least 90%', () => {
    expect(getRate(predictions, isTop3)).toBeGreaterThanOrEqual(0.9);
  });

  test('at least 70% are answered', () => {
    expect(getRate(predictions, isAnswered)).toBeGreaterThanOrEqual(0.7);
  });

  test('at least 90% of the answers are right', () => {
    expect(
      getRate(predictions.filter(isAnswered), isTop1)
    ).toBeGreaterThanOrEqual(0.9);
  });
});

test(
  'at most 5% of other subjects are answered as aquatic',
  async () => {
    const predictions = await predictSample(otherPhotos, 6);

    expect(getRate(predictions, isAnsweredAsAquatic)).toBeLessThanOrEqual(0.05);
  },
  TIMEOUT_MS
);

test('no heavily blurred photo is answered', async () => {
  const predictions = await predictSample(aquaticPhotos, 12, async (photo) =>
    createJpegDataUri(await blurPhoto(photo, HEAVY_BLUR_SIGMA_FRACTION))
  );

  expect(getRate(predictions, ({ isConfident }) => isConfident === false)).toBe(
    1
  );
});
