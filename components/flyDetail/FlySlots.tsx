import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { SlotControls } from '@/components/flyBox/SlotControls';
import { SlotPickerSheet } from '@/components/flyBox/SlotPickerSheet';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useFlySlotActions } from '@/hooks/useFlySlotActions';
import { formatSlot, formatSlotCount } from '@/lib/domain/flyBox/slot';
import { listAssignedSlots } from '@/lib/domain/flyBox/slotLookup';
import type { Fly } from '@/lib/domain/records/flyBox';

export function FlySlots({ fly }: { fly: Fly }): ReactElement {
  const { assignFly } = useFlySlotActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const slots = listAssignedSlots(useFlyInventory()).filter(
    (slot) => slot.fly.id === fly.id
  );

  return (
    <Section
      title="In your boxes"
      trailing={
        <View className="-my-2.5">
          <TextButton
            label="Add to a box"
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      }
    >
      {slots.map((slot) => (
        <Card key={slot.id} className="px-3 pb-3 pt-1">
          <ListRow
            title={formatSlot(slot)}
            subtitle={formatSlotCount(slot.count)}
            leading={<IconDisc icon="target" tone="accent" />}
            onPress={() => router.push(`/find-fly?slotId=${slot.id}`)}
          />
          <SlotControls slot={slot} />
        </Card>
      ))}
      {slots.length === 0 && (
        <Card className="px-2">
          <ListRow
            title="Not in your boxes"
            subtitle="Flies you carry come first in a match."
            leading={
              <Illustration
                source={SCENE_ILLUSTRATIONS['empty-fly-box']}
                className="h-[60px] w-20"
              />
            }
          />
        </Card>
      )}
      {isPickerOpen && (
        <SlotPickerSheet
          onSelect={(slot) => assignFly(slot, fly)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
