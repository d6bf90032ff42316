import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useFlySlotActions } from '@/hooks/useFlySlotActions';
import type { Slot } from '@/lib/domain/flyBox/slot';
import type { Fly } from '@/lib/domain/records/flyBox';

import { FlyPickerSheet } from './FlyPickerSheet';
import { SlotCard } from './SlotCard';
import { SlotLocation } from './SlotLocation';

export function FreeSlotCard({ slot }: { slot: Slot }): ReactElement {
  const { assignFly } = useFlySlotActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectFly(fly: Fly): void {
    setIsPickerOpen(false);
    assignFly(slot, fly);
  }

  return (
    <SlotCard>
      <View className="flex-row items-center gap-3">
        <Illustration
          source={SCENE_ILLUSTRATIONS['empty-fly-box']}
          className="h-[60px] w-20"
        />
        <View className="flex-1">
          <Text variant="label">Empty slot</Text>
          <SlotLocation slot={slot} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          label="Pick a fly"
          className="grow"
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          label="New fly"
          variant="secondary"
          className="grow"
          onPress={() => router.push(`/flies/new?slotId=${slot.id}`)}
        />
      </View>
      {isPickerOpen && (
        <FlyPickerSheet
          onSelect={selectFly}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SlotCard>
  );
}
