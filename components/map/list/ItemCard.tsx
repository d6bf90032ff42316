import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text, type TextColor } from '@/components/ui/Text';

export interface ItemCardProps {
  distance?: string;
  onPress: () => void;
}

interface Props extends ItemCardProps {
  category: string;
  categoryColor: TextColor;
  title: string;
  detail: string;
  picture: ReactNode;
  /** The text of `picture`, for screen readers. */
  pictureLabel?: string;
}

export const PICTURE_CLASS = 'h-[72px] w-24';

export function ItemCard({
  category,
  categoryColor,
  title,
  detail,
  picture,
  pictureLabel,
  distance,
  onPress,
}: Props): ReactElement {
  const labelParts = [
    title,
    category,
    pictureLabel,
    detail,
    distance && `${distance} away`,
  ];
  return (
    <TouchableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 p-2 pr-3"
    >
      {picture}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="tag" color={categoryColor}>
            {category}
          </Text>
          <Text variant="tag" color="muted-foreground">
            {distance}
          </Text>
        </View>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="detail" color="muted-foreground">
          {detail}
        </Text>
      </View>
    </TouchableCard>
  );
}
