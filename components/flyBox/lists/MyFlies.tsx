import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useRecords } from '@/hooks/useRecords';
import type { FlyInventory } from '@/lib/domain/flyBox/flyInventory';

import { FlyList } from './FlyList';

const NEW_FLY_ACTION = {
  label: 'New fly',
  onPress: (): void => router.push('/flies/new'),
};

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
      footer={
        flies.length > 0 ? (
          <Button {...NEW_FLY_ACTION} icon="plus" variant="secondary" />
        ) : undefined
      }
      emptyState={
        <StateView
          scene="empty-fly-box"
          title="Add the flies you trust"
          message="Tied it yourself or found it at the shop? Add it, and it shows up in your matches."
          action={NEW_FLY_ACTION}
        />
      }
    />
  );
}
