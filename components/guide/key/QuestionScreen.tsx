import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getQuestionNumber, KEY_QUESTIONS } from '@/lib/domain/key/insectKey';
import type { QuestionId } from '@/lib/domain/key/question';

import { AnswerCard } from './AnswerCard';
import { KeyProgress } from './KeyProgress';

export function QuestionScreen({
  questionId,
}: {
  questionId: QuestionId;
}): ReactElement {
  const { text, hint, answers } = KEY_QUESTIONS[questionId];
  return (
    <Screen title="Help me identify it">
      <View className="gap-1.5">
        <KeyProgress questionNumber={getQuestionNumber(questionId)} />
        <Text role="heading" variant="title">
          {text}
        </Text>
        <Text variant="detail" color="muted-foreground">
          {hint}
        </Text>
      </View>
      <View className="gap-2.5">
        {answers.map((answer) => (
          <AnswerCard key={answer.label} answer={answer} />
        ))}
      </View>
    </Screen>
  );
}
