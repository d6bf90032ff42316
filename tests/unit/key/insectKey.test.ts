import { getQuestionNumber, KEY_QUESTIONS } from '@/lib/domain/key/insectKey';
import { questionIdSchema } from '@/lib/domain/key/question';
import {
  ALL_SPECIMENS,
  getSpecimenKey,
  specimenSchema,
} from '@/lib/domain/specimen';
import { findKeyPath, listKeyPaths } from '@/tests/helpers/keyPaths';

const ALL_ANSWERS = Object.values(KEY_QUESTIONS).flatMap(
  ({ answers }) => answers
);

function getResultKey(labels) {
  const path = listKeyPaths().find((answers) =>
    answers.every(({ label }, index) => label === labels[index])
  );
  return getSpecimenKey(path.at(-1).specimen);
}

describe('KEY_QUESTIONS', () => {
  it.each(ALL_SPECIMENS)('reaches $insectId $stage', (specimen) => {
    expect(findKeyPath(specimen)).toBeDefined();
  });

  it('asks at most five questions on any path', () => {
    const questionCounts = listKeyPaths().map((path) => path.length);

    expect(Math.max(...questionCounts)).toBeLessThanOrEqual(5);
  });

  it('leads to each later question from exactly one answer', () => {
    const nextIds = ALL_ANSWERS.flatMap(
      (answer) => answer.nextQuestionId ?? []
    );

    expect(['wings', ...nextIds].sort()).toEqual(
      [...questionIdSchema.options].sort()
    );
  });

  it('illustrates every answer with a valid specimen', () => {
    const invalidAnswers = ALL_ANSWERS.filter(
      ({ specimen }) => !specimenSchema.safeParse(specimen).success
    );

    expect(invalidAnswers).toEqual([]);
  });

  it.each([
    [
      'a two-tailed mayfly nymph',
      ['No wings', 'Six', 'No case', 'Two tails', 'Yes, a row of gills'],
      'mayfly-nymph',
    ],
    [
      'a caddis larva without a case',
      ['No wings', 'Six', 'No case', 'No tails', 'A soft grub'],
      'caddis-larva',
    ],
    [
      'a caddis larva withdrawn into its case',
      ['No wings', 'None', 'A tube of sand or sticks'],
      'caddis-larva',
    ],
    [
      'a resting spinner',
      ['Full wings', 'Upright', 'Two or three tails', 'Yes, they are clear'],
      'mayfly-spinner',
    ],
    [
      'a spreadwing damselfly',
      ['Full wings', 'Out to the sides', 'A matchstick body'],
      'damselfly-adult',
    ],
    [
      'a flying ant',
      ['Full wings', 'Along its back', 'Pinched at the waist'],
      'ant-any',
    ],
  ])('identifies %s', (_, labels, expectedKey) => {
    expect(getResultKey(labels)).toBe(expectedKey);
  });
});

describe('getQuestionNumber', () => {
  it.each([
    ['wings', 1],
    ['legCount', 2],
    ['gills', 5],
  ])('numbers %s as %i', (questionId, expectedNumber) => {
    expect(getQuestionNumber(questionId)).toBe(expectedNumber);
  });
});
