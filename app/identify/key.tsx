import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { KeyResultScreen } from '@/components/guide/key/KeyResultScreen';
import { QuestionScreen } from '@/components/guide/key/QuestionScreen';
import { FIRST_QUESTION_ID } from '@/lib/domain/key/insectKey';
import { questionIdSchema } from '@/lib/domain/key/question';
import { specimenSchema } from '@/lib/domain/specimen';

export default function InsectKeyScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { data: specimen } = specimenSchema.safeParse(params);
  const { data: questionId } = questionIdSchema.safeParse(params.questionId);

  return specimen ? (
    <KeyResultScreen specimen={specimen} />
  ) : (
    <QuestionScreen questionId={questionId ?? FIRST_QUESTION_ID} />
  );
}
