import fc from 'fast-check';

import {
  getPlayableStepCount,
  getPlaybackPosition,
} from '@/lib/learn/playback';
import { createTutorial } from '@/tests/helpers/factories/tutorial';

const tutorial = createTutorial();

test.each([
  [0, 0],
  [4.9, 0],
  [5, 1],
  [15, 2],
])('%d seconds is in step index %i', (timeSeconds, expectedIndex) => {
  expect(getPlaybackPosition(tutorial, timeSeconds).stepIndex).toBe(
    expectedIndex
  );
});

test('a seek that lands a millisecond early is in the requested step', () => {
  expect(getPlaybackPosition(tutorial, 4.999).stepIndex).toBe(1);
});

test('any time maps to an existing step', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true }), (timeSeconds) => {
      const { stepIndex } = getPlaybackPosition(tutorial, timeSeconds);
      expect(tutorial.steps[stepIndex]).toBeDefined();
    }),
    { seed: 1 }
  );
});

test('the preview of a two-step tutorial withholds the last step', () => {
  const shortTutorial = createTutorial({ steps: ['Thread.', 'Pull.'] });

  expect(getPlayableStepCount(shortTutorial, true)).toBe(1);
});
