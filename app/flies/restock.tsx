import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { RestockList } from '@/components/flyBox/lists/RestockList';
import { Button } from '@/components/ui/Button';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useAppContext';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import {
  formatRestockList,
  listRestockSlots,
} from '@/lib/domain/flyBox/restockList';
import { showToast } from '@/lib/toast';

export default function RestockScreen(): ReactElement {
  const { sharing } = useServices();
  const slots = listRestockSlots(useFlyInventory());
  const { mutate: shareList } = useMutation({
    mutationFn: () => sharing.shareText(formatRestockList(slots)),
    onError: () =>
      showToast({
        tone: 'danger',
        title: "Couldn't share the list",
        message: 'Try again in a moment.',
      }),
  });

  return (
    <Screen
      title="Restock list"
      isScrollable={false}
      footer={
        slots.length > 0 && (
          <Button
            label="Share list"
            icon="share-variant-outline"
            onPress={shareList}
          />
        )
      }
    >
      <RecordsGate subject="your restock list" isStandalone>
        <RestockList slots={slots} />
      </RecordsGate>
    </Screen>
  );
}
