import { FIRST_QUESTION_ID, KEY_QUESTIONS } from '@/lib/domain/key/insectKey';
import type { KeyAnswer } from '@/lib/domain/key/question';
import { isSameSpecimen, type Specimen } from '@/lib/domain/specimen';

/** Returns every sequence of answers from `questionId` to a result. */
export function listKeyPaths(questionId = FIRST_QUESTION_ID): KeyAnswer[][] {
  return KEY_QUESTIONS[questionId].answers.flatMap((answer) =>
    answer.nextQuestionId
      ? listKeyPaths(answer.nextQuestionId).map((path) => [answer, ...path])
      : [[answer]]
  );
}

export function findKeyPath(specimen: Specimen): KeyAnswer[] | undefined {
  return listKeyPaths().find((path) =>
    isSameSpecimen(path[path.length - 1].specimen, specimen)
  );
}
