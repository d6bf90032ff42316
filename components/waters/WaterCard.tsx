import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/account/SceneThumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props extends PropsWithChildren {
  name: string;
  detail: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function WaterCard({
  name,
  detail,
  isSelected = false,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <TouchableCard
      label={`${name}, ${detail}${isSelected ? ', selected' : ''}`}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 border-2 p-2',
        isSelected ? 'border-primary' : 'border-transparent'
      )}
    >
      <SceneThumbnail scene="empty-water" />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{name}</Text>
        <Text variant="detail" color="muted-foreground">
          {detail}
        </Text>
        {children}
      </View>
      {isSelected ? (
        <Icon name="check-circle" color="primary" />
      ) : (
        <Icon name="chevron-right" color="muted-foreground" />
      )}
    </TouchableCard>
  );
}
