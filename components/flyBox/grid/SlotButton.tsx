import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatFlyName } from '@/lib/domain/flyBox/formatFly';
import {
  formatSlotCount,
  isAssignedSlot,
  type Slot,
} from '@/lib/domain/flyBox/slot';
import { BRAND_COLORS } from '@/lib/theme/tokens';

import { AssignedSlotTile, FreeSlotTile } from './SlotTile';

const styles = StyleSheet.create({
  selected: {
    zIndex: 1,
    backgroundColor: BRAND_COLORS.highlight,
    boxShadow: `0 0 12px 1px ${BRAND_COLORS.highlight}`,
  },
  dimmed: { opacity: 0.7 },
});

interface Props {
  slot: Slot;
  width: number;
  isSelected: boolean;
  isDimmed: boolean;
  isDisabled: boolean;
  onPress: (slot: Slot) => void;
}

function getSlotLabel({ row, col, fly, count }: Slot): string {
  const content = fly
    ? `${formatFlyName(fly)}, ${formatSlotCount(count)}`
    : 'Empty';
  return `Row ${row}, slot ${col}, ${content}`;
}

export const SlotButton = memo(function SlotButton({
  slot,
  width,
  isSelected,
  isDimmed,
  isDisabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      label={getSlotLabel(slot)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(slot)}
      className="rounded-[15px] p-[3px]"
      style={[
        { width },
        isSelected
          ? styles.selected
          : (isDimmed || isDisabled) && styles.dimmed,
      ]}
    >
      {isAssignedSlot(slot) ? (
        <AssignedSlotTile slot={slot} />
      ) : (
        <FreeSlotTile />
      )}
      {isSelected && (
        <View className="absolute bottom-0 right-0 h-[19px] w-[19px] items-center justify-center rounded-full bg-orange">
          <Icon name="target" size={15} color="white" />
        </View>
      )}
    </Touchable>
  );
});
