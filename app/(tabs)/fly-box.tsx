import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AddMenuButton } from '@/components/flyBox/AddMenuButton';
import { FlyBoxSections } from '@/components/flyBox/FlyBoxSections';
import { RestockButton } from '@/components/flyBox/RestockButton';
import { IconButton } from '@/components/ui/IconButton';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { TabScreen } from '@/components/ui/TabScreen';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { listRestockSlots } from '@/lib/domain/flyBox/restockList';

export default function FlyBoxScreen(): ReactElement {
  const inventory = useFlyInventory();
  return (
    <TabScreen
      title="Fly Box"
      trailing={
        <>
          <IconButton
            label="Search flies"
            icon="magnify"
            onPress={() => router.push('/flies/search')}
          />
          {inventory.boxes.length > 0 && (
            <RestockButton flyCount={listRestockSlots(inventory).length} />
          )}
          <AddMenuButton />
        </>
      }
    >
      <RecordsGate subject="your fly box" isStandalone>
        <FlyBoxSections inventory={inventory} />
      </RecordsGate>
    </TabScreen>
  );
}
