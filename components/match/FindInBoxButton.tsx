import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openPaywall } from '@/components/subscription/openPaywall';
import { Button } from '@/components/ui/Button';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { Slot } from '@/lib/domain/flyBox/slot';

export function FindInBoxButton({
  slot,
}: {
  slot: Slot | null;
}): ReactElement | null {
  const isUnlocked = useEntitlement().canUse('slots');

  if (!isUnlocked) {
    return (
      <Button
        label="Find in box"
        icon="lock-outline"
        variant="secondary"
        onPress={() => openPaywall('slots')}
      />
    );
  }
  return (
    slot && (
      <Button
        label="Find in box"
        icon="target"
        variant="accent"
        onPress={() => router.push(`/find-fly?slotId=${slot.id}`)}
      />
    )
  );
}
