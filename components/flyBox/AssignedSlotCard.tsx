import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFlyLabel } from '@/components/flies/FlyCard';
import { FlyName } from '@/components/flies/FlyName';
import { FlyPicture } from '@/components/flies/FlyPicture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import {
  formatSlotCount,
  type AssignedSlot,
  type Slot,
} from '@/lib/domain/flyBox/slot';

import { SlotCard } from './SlotCard';
import { SlotControls } from './SlotControls';
import { SlotLocation } from './SlotLocation';

interface Props {
  slot: AssignedSlot;
  onMove: (destination: Slot) => void;
}

export function AssignedSlotCard({ slot, onMove }: Props): ReactElement {
  const { fly } = slot;
  const countText = formatSlotCount(slot.count);
  return (
    <SlotCard>
      <Touchable
        label={getFlyLabel(fly, slot, countText)}
        onPress={() => router.push(`/flies/${fly.id}`)}
        className="flex-row items-center gap-3"
      >
        <FlyPicture fly={fly} className="h-[60px] w-20" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            <FlyName fly={fly} />
          </Text>
          <SlotLocation slot={slot} />
          <Text
            variant="detail"
            color={slot.count === 0 ? 'warning' : 'muted-foreground'}
            numberOfLines={1}
          >
            {countText} · {BODY_COLOR_LABELS[fly.color]}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted-foreground" />
      </Touchable>
      <SlotControls slot={slot} onMove={onMove} />
    </SlotCard>
  );
}
