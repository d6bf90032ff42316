import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFlyLabel } from '@/components/flies/FlyCard';
import { FlyPicture } from '@/components/flies/FlyPicture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatFlyName } from '@/lib/domain/flyBox/formatFly';
import { formatSlot } from '@/lib/domain/flyBox/slot';
import type { MatchedFly } from '@/lib/domain/matching/rankFlies';

interface Props extends MatchedFly {
  title: string;
  detail: string;
}

/** A step of "Still no takes?" that suggests another fly. */
export function SuggestedFlyRow({
  title,
  detail,
  fly,
  slot,
}: Props): ReactElement {
  return (
    <Touchable
      label={`${title}, ${detail} Try ${getFlyLabel(fly, slot)}.`}
      onPress={() => router.push(`/flies/${fly.id}`)}
      className="flex-row items-center gap-3 py-2"
    >
      <FlyPicture fly={fly} className="h-14 w-14" />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="detail" color="muted-foreground">
          {detail}
        </Text>
        <Text variant="tag" className="pt-1">
          Try {formatFlyName(fly)}
        </Text>
        {slot && (
          <Text variant="tag" color="success">
            {formatSlot(slot)}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted-foreground" />
    </Touchable>
  );
}
