import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_QUESTION_COUNT } from '@/lib/domain/key/insectKey';

export function KeyProgress({
  questionNumber,
}: {
  questionNumber: number;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="caption" color="muted-foreground">
        Question {questionNumber}
      </Text>
      <View className="min-w-32 grow flex-row gap-1">
        {Array.from({ length: MAX_QUESTION_COUNT }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              index < questionNumber ? 'bg-primary' : 'bg-border'
            )}
          />
        ))}
      </View>
    </View>
  );
}
