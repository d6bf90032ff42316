import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { TextButton } from '@/components/ui/TextButton';
import { useFlySlotActions } from '@/hooks/useFlySlotActions';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { formatFlyName } from '@/lib/domain/flyBox/formatFly';
import { formatSlot, type AssignedSlot } from '@/lib/domain/flyBox/slot';
import { formatCount } from '@/lib/domain/formatCount';
import { navigateBack } from '@/lib/navigation';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

export function RestockList({
  slots,
}: {
  slots: readonly AssignedSlot[];
}): ReactElement {
  const { restockSlots } = useFlySlotActions();

  function renderSlot({ item: slot }: { item: AssignedSlot }): ReactElement {
    const { fly } = slot;
    return (
      <Card className="mb-2.5 px-2 pb-2">
        <ListRow
          title={formatFlyName(fly)}
          subtitle={`${BODY_COLOR_LABELS[fly.color]} · ${formatSlot(slot)}`}
          leading={<FlyPicture fly={fly} className="h-[60px] w-20" />}
          onPress={() => router.push(`/flies/${fly.id}`)}
        />
        <Button
          label="Restocked"
          variant="secondary"
          onPress={() => restockSlots([slot])}
        />
      </Card>
    );
  }

  if (slots.length === 0) {
    return (
      <StateView
        scene="kit"
        title="Nothing to restock"
        message="Tap “Lost it” when a tree takes a fly. Once a slot runs out, it shows up here."
        action={{ label: 'Back to my flies', onPress: navigateBack }}
      />
    );
  }
  return (
    <FlashList
      data={slots}
      keyExtractor={({ id }) => id}
      renderItem={renderSlot}
      ListHeaderComponent={
        <View className="min-h-12 justify-center">
          <Section
            title={`${formatCount(slots.length, 'fly', 'flies')} to replace`}
            trailing={
              slots.length > 1 && (
                <TextButton
                  label="Restock all"
                  onPress={() => restockSlots(slots)}
                />
              )
            }
          />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
    />
  );
}
