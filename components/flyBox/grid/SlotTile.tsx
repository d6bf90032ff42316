import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Icon } from '@/components/ui/Icon';
import type { AssignedSlot } from '@/lib/domain/flyBox/slot';

import { GridLabel } from './GridLabel';

export function FreeSlotTile(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center rounded-xl bg-navy-light">
      <Icon name="plus" size={18} color="white" />
    </View>
  );
}

export function AssignedSlotTile({
  slot: { fly, count },
}: {
  slot: AssignedSlot;
}): ReactElement {
  return (
    <View className="flex-1 rounded-xl bg-illustration-background p-0.5">
      <View className="flex-1" style={{ opacity: count === 0 ? 0.25 : 1 }}>
        <FlyPicture fly={fly} className="flex-1" />
      </View>
      <GridLabel color="illustration-foreground">#{fly.hookSize}</GridLabel>
      {count !== 1 && (
        <View
          className={clsx(
            'absolute left-0.5 top-0.5 rounded-full px-1.5',
            count === 0 ? 'bg-orange' : 'bg-navy'
          )}
        >
          <GridLabel>{count === 0 ? 'Out' : count}</GridLabel>
        </View>
      )}
    </View>
  );
}
