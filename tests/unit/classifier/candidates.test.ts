import { combineLogits, rankCandidates } from '@/lib/classifier/candidates';

import { MANIFEST } from './fixtures';

describe('rankCandidates', () => {
  test('returns the three most probable specimens in descending order', () => {
    const { candidates } = rankCandidates(
      [0.2, 0.05, 0.6, 0.15, 0],
      MANIFEST.labels
    );

    expect(candidates).toEqual([
      { insectId: 'scud', stage: 'any', confidence: 0.6 },
      { insectId: 'mayfly', stage: 'nymph', confidence: 0.2 },
      { insectId: 'ant', stage: 'any', confidence: 0.15 },
    ]);
  });

  test.each([
    [0.55, true],
    [0.549, false],
  ])('at confidence %d, isConfident is %s', (confidence, expected) => {
    const probabilities = [confidence, 1 - confidence, 0, 0, 0];

    expect(rankCandidates(probabilities, MANIFEST.labels).isConfident).toBe(
      expected
    );
  });

  test('is not confident when a null class is the most probable', () => {
    const probabilities = [0.09, 0.005, 0.005, 0, 0.9];

    expect(rankCandidates(probabilities, MANIFEST.labels).isConfident).toBe(
      false
    );
  });
});

describe('combineLogits', () => {
  test('takes the softmax of one view', () => {
    expect(combineLogits([[Math.log(3), 0]])).toEqual([
      expect.closeTo(0.75),
      expect.closeTo(0.25),
    ]);
  });

  test('splits the probability between views that disagree', () => {
    expect(
      combineLogits([
        [4, 0],
        [0, 4],
      ])
    ).toEqual([0.5, 0.5]);
  });

  test('does not overflow on large logits', () => {
    expect(combineLogits([[1000, 0]])).toEqual([1, 0]);
  });
});
