import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { StateView } from '@/components/ui/StateView';
import { useRecords } from '@/hooks/useRecords';
import type { FlyInventory } from '@/lib/domain/flyBox/flyInventory';

import { FlyList } from './FlyList';

/** Every custom fly, with or without a slot, most recently saved first. */
export function MyFlies({
  inventory,
}: {
  inventory: FlyInventory;
}): ReactElement {
  const records = useRecords('flies');
  const flies = useMemo(
    () => [...records].sort((left, right) => right.updatedAt - left.updatedAt),
    [records]
  );

  return (
    <FlyList
      flies={flies}
      inventory={inventory}
      bottomInset={useTabBarInset()}
      emptyState={
        <StateView
          scene="empty-fly-box"
          title="Add the flies you trust"
          message="Tied it yourself or found it at the shop? Add it, and it shows up in your matches."
          action={{
            label: 'New fly',
            onPress: () => router.push('/flies/new'),
          }}
        />
      }
    />
  );
}
