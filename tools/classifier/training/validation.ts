import { SECOND_OPINION_VIEWS } from '@/functions/src/secondOpinion/inference/views';
import {
  type Classification,
  rankCandidates,
} from '@/lib/classifier/candidates';
import { DEVICE_VIEWS } from '@/lib/classifier/imageScanner';

import { CLASS_LABELS, CLASS_NAMES } from '../data/classes';
import type { Example } from '../data/examples';
import type { Photo } from '../data/photoIndex';
import { isRepresentative } from '../data/sources';
import { FOLD_COUNT, getFoldIndex } from '../data/split';
import type { Prediction } from '../evaluation/metrics';
import { fitTemperature, getProbabilities } from './calibration';
import { embedBlocks, trainClassHead } from './classHead';
import type { ExampleFeatures } from './features';
import { computeLogits } from './linearLayer';

/** Every example's views start with the crop and the device's views. */
const DEVICE_VIEW_COUNT =
  1 + DEVICE_VIEWS.flatMap(({ orientations }) => orientations).length;

interface HeldOutScores {
  example: Example;
  logitsByView: number[][];
}

/** Scores the held-out photos with a head trained on all the others. */
export function scoreHeldOut(
  features: ExampleFeatures[],
  isHeldOut: (photo: Photo) => boolean
): HeldOutScores[] {
  const trainingFeatures = features.filter(
    ({ example }) => !isHeldOut(example.photo)
  );
  if (trainingFeatures.length === 0) return [];
  const { blockMeans, layer } = trainClassHead(trainingFeatures);
  return features
    .filter(
      ({ example: { kind } }) => kind === 'original' || kind === 'blurred'
    )
    .filter(
      ({ example: { photo } }) => isHeldOut(photo) && isRepresentative(photo)
    )
    .map(({ example, blocksByView }) => ({
      example,
      logitsByView: blocksByView.map((blocks) =>
        computeLogits(layer, embedBlocks(blocks, blockMeans))
      ),
    }));
}

export function crossValidate(features: ExampleFeatures[]): HeldOutScores[] {
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    scoreHeldOut(features, (photo) => getFoldIndex(photo) === foldIndex)
  ).flat();
}

export function fitDeviceTemperature(scores: HeldOutScores[]): number {
  return fitTemperature(
    scores.map(({ example, logitsByView }) => ({
      logitsByView: logitsByView.slice(0, DEVICE_VIEW_COUNT),
      classIndex: CLASS_NAMES.indexOf(example.className),
    }))
  );
}

export function getPredictions(
  scores: HeldOutScores[],
  temperature: number
): Prediction[] {
  function classifyViews(logitsByView: number[][]): Classification {
    return rankCandidates(
      getProbabilities(logitsByView, temperature),
      CLASS_LABELS
    );
  }

  return scores.map(({ example, logitsByView }) => {
    const result = classifyViews(logitsByView.slice(0, DEVICE_VIEW_COUNT));
    const hasSecondOpinion =
      !result.isConfident && example.views === SECOND_OPINION_VIEWS;
    return {
      photo: example.photo,
      expectedClass: example.className,
      ...result,
      secondOpinion: hasSecondOpinion ? classifyViews(logitsByView) : undefined,
    };
  });
}
