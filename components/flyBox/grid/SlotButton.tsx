import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { formatFlyName } from '@/lib/domain/flyBox/formatFly';
import { formatSlotCount, type Slot } from '@/lib/domain/flyBox/slot';
import { BRAND_COLORS } from '@/lib/theme/tokens';

import { SlotTile } from './SlotTile';

const styles = StyleSheet.create({
  selected: {
    zIndex: 1,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: BRAND_COLORS.highlight,
    backgroundColor: BRAND_COLORS.highlight,
    boxShadow: `0 0 8px ${BRAND_COLORS.highlight}`,
  },
  dimmed: { opacity: 0.78 },
});

/** Any edit creates new `Slot` objects, so `memo` needs their fields as separate props. */
interface Props extends Slot {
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
  width,
  isSelected,
  isDimmed,
  isDisabled,
  onPress,
  ...slot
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
      <SlotTile slot={slot} isSelected={isSelected} />
    </Touchable>
  );
});
