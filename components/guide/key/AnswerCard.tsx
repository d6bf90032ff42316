import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { KeyAnswer } from '@/lib/domain/key/question';

import { SpecimenThumbnail } from '../SpecimenThumbnail';
import { followAnswer } from './keyNavigation';

export function AnswerCard({ answer }: { answer: KeyAnswer }): ReactElement {
  return (
    <TouchableCard
      label={`${answer.label}. ${answer.detail}`}
      onPress={() => followAnswer(answer)}
      className="flex-row items-center p-2"
    >
      <SpecimenThumbnail
        specimen={answer.specimen}
        className="h-[92px] w-[116px]"
      />
      <View className="flex-1 gap-0.5 pl-3">
        <Text variant="subheading">{answer.label}</Text>
        <Text variant="detail" color="muted-foreground">
          {answer.detail}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted-foreground" />
    </TouchableCard>
  );
}
