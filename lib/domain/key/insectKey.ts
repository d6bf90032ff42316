import { CONCEALED_WING_QUESTIONS } from './concealedWingQuestions';
import {
  questionIdSchema,
  type KeyQuestion,
  type QuestionId,
} from './question';
import { SIX_LEGGED_QUESTIONS } from './sixLeggedQuestions';
import { WINGED_QUESTIONS } from './wingedQuestions';
import { WINGLESS_QUESTIONS } from './winglessQuestions';

export const FIRST_QUESTION_ID: QuestionId = 'wings';
export const MAX_QUESTION_COUNT = 5;

/** The questions form a tree. A specimen whose appearance varies is the result of several answers. */
export const KEY_QUESTIONS: Record<QuestionId, KeyQuestion> = {
  wings: {
    text: 'Does it have wings?',
    hint: 'Go by shape. Yours may be another color or size.',
    answers: [
      {
        label: 'Full wings',
        detail: 'Flying, perched or riding on the water.',
        specimen: { insectId: 'mayfly', stage: 'dun' },
        nextQuestionId: 'wingPosture',
      },
      {
        label: 'No wings',
        detail: 'At most, small flat pads on its back.',
        specimen: { insectId: 'stonefly', stage: 'nymph' },
        nextQuestionId: 'legCount',
      },
      {
        label: 'Half-formed wings',
        detail: 'Crumpled or drooping, as it hatches at the surface.',
        specimen: { insectId: 'mayfly', stage: 'emerger' },
        nextQuestionId: 'emergerBody',
      },
      {
        label: 'A shell instead',
        detail: 'Hard or leathery covers over its back.',
        specimen: { insectId: 'beetle', stage: 'any' },
        nextQuestionId: 'hindLegs',
      },
    ],
  },
  ...WINGED_QUESTIONS,
  ...CONCEALED_WING_QUESTIONS,
  ...WINGLESS_QUESTIONS,
  ...SIX_LEGGED_QUESTIONS,
};

/** Returns the depth of `questionId` in the tree. The first question is 1. */
export function getQuestionNumber(questionId: QuestionId): number {
  const parentId = questionIdSchema.options.find((id) =>
    KEY_QUESTIONS[id].answers.some(
      ({ nextQuestionId }) => nextQuestionId === questionId
    )
  );
  return parentId === undefined ? 1 : getQuestionNumber(parentId) + 1;
}
