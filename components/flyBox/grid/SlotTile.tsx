import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Icon } from '@/components/ui/Icon';
import type { Slot } from '@/lib/domain/flyBox/slot';

import { GridLabel } from './GridLabel';

interface Props {
  slot: Slot;
  isSelected: boolean;
}

export function SlotTile({
  slot: { fly, count },
  isSelected,
}: Props): ReactElement {
  if (!fly) {
    return (
      <View className="flex-1 items-center justify-center rounded-xl bg-navy-light">
        <Icon
          name={isSelected ? 'plus-circle' : 'plus'}
          size={isSelected ? 26 : 18}
          color="white"
        />
      </View>
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-xl bg-illustration-background">
      <View className="flex-1 p-0.5" style={{ opacity: count === 0 ? 0.3 : 1 }}>
        <FlyPicture fly={fly} className="flex-1" />
      </View>
      <View
        className={clsx('py-px', isSelected ? 'bg-orange' : 'bg-transparent')}
      >
        <GridLabel color={isSelected ? 'white' : 'illustration-foreground'}>
          #{fly.hookSize}
        </GridLabel>
      </View>
      {count !== 1 && (
        <View
          className={clsx(
            'absolute left-0 top-0 rounded-br-lg px-1',
            count === 0 ? 'bg-orange' : 'bg-white'
          )}
        >
          {count === 0 ? (
            <GridLabel>Out</GridLabel>
          ) : (
            <GridLabel color="illustration-foreground">×{count}</GridLabel>
          )}
        </View>
      )}
    </View>
  );
}
