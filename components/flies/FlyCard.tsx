import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatSlot, type Slot } from '@/lib/domain/flyBox/slot';
import type { Fly } from '@/lib/domain/records/flyBox';

import { FlyName } from './FlyName';
import { FlyPicture } from './FlyPicture';

/** Returns what a screen reader announces for a fly. */
export function getFlyLabel(
  fly: Fly,
  slot: Slot | null,
  detail?: string
): string {
  return [`${fly.name} #${fly.hookSize}`, slot && formatSlot(slot), detail]
    .filter(Boolean)
    .join(', ');
}

interface Props {
  fly: Fly;
  slot?: Slot | null;
  slotColor?: 'success' | 'accent';
  detail?: string;
  /** The default opens Fly Detail. */
  onPress?: () => void;
}

export function FlyCard({
  fly,
  slot = null,
  slotColor = 'success',
  detail,
  onPress = () => router.push(`/flies/${fly.id}`),
}: Props): ReactElement {
  return (
    <TouchableCard
      label={getFlyLabel(fly, slot, detail)}
      onPress={onPress}
      className="flex-row items-center gap-3 p-2"
    >
      <FlyPicture fly={fly} className="h-[60px] w-20" />
      <View className="flex-1 gap-0.5">
        <FlyName fly={fly} />
        {slot && (
          <Text variant="tag" color={slotColor}>
            {formatSlot(slot)}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="detail" color="muted-foreground">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted-foreground" />
    </TouchableCard>
  );
}
