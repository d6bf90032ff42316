import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import type { FlyBox } from '@/lib/domain/flyBox/boxes';
import type { Slot } from '@/lib/domain/flyBox/slot';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

import { GridLabel } from './GridLabel';
import {
  COLUMN_LABEL_HEIGHT,
  getColumnWidth,
  GRID_PADDING,
  ROW_HEIGHT,
  ROW_LABEL_WIDTH,
} from './gridLayout';
import { GridRow } from './GridRow';
import { SlotButton } from './SlotButton';
import { useScrollToSlot } from './useScrollToSlot';

interface Props {
  box: FlyBox;
  selectedSlotId: string | undefined;
  /** The slot to scroll to the center of the viewport. */
  scrollSlotId: string | undefined;
  /** Dims every slot except the selected one. */
  isDimmed?: boolean;
  isSlotEnabled?: (slot: Slot) => boolean;
  header?: ReactNode;
  onPressSlot: (slot: Slot) => void;
}

function splitRows({ slots, rowCount, columnCount }: FlyBox): Slot[][] {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    slots.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}

/** The slots of `box`, in virtualized rows. It shrinks to the height that its parent has left. */
export function BoxGrid({
  box,
  selectedSlotId,
  scrollSlotId,
  isDimmed = false,
  isSlotEnabled = () => true,
  header,
  onPressSlot,
}: Props): ReactElement {
  const { columnCount } = box;
  const rows = useMemo(() => splitRows(box), [box]);
  const boxWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const columnWidth = getColumnWidth(boxWidth, columnCount);
  const handlePressSlot = useLatestCallback(onPressSlot);

  const { scrollViewProps, listProps } = useScrollToSlot(
    box.slots.find(({ id }) => id === scrollSlotId),
    columnWidth
  );
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x)
  );

  function renderRow({ item: slots }: { item: Slot[] }): ReactElement {
    return (
      <GridRow label={slots[0].row} height={ROW_HEIGHT} scrollX={scrollX}>
        {slots.map((slot) => (
          <SlotButton
            key={slot.col}
            {...slot}
            width={columnWidth}
            isSelected={slot.id === selectedSlotId}
            isDimmed={isDimmed}
            isDisabled={!isSlotEnabled(slot)}
            onPress={handlePressSlot}
          />
        ))}
      </GridRow>
    );
  }

  return (
    <View className="shrink overflow-hidden rounded-3xl bg-navy pb-2">
      {header}
      <Animated.ScrollView
        {...scrollViewProps}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={{
          flexGrow: 0,
          height: COLUMN_LABEL_HEIGHT + rows.length * ROW_HEIGHT + GRID_PADDING,
        }}
      >
        <View
          role="radiogroup"
          aria-label={`${box.name} slots`}
          style={{
            width: ROW_LABEL_WIDTH + columnCount * columnWidth + GRID_PADDING,
          }}
        >
          <GridRow height={COLUMN_LABEL_HEIGHT} scrollX={scrollX}>
            {rows[0].map(({ col }) => (
              <View
                key={col}
                aria-hidden
                className="justify-center"
                style={{ width: columnWidth }}
              >
                <GridLabel>{col}</GridLabel>
              </View>
            ))}
          </GridRow>
          <FlashList
            {...listProps}
            data={rows}
            keyExtractor={([{ row }]) => row}
            renderItem={renderRow}
            drawDistance={2 * ROW_HEIGHT}
            nestedScrollEnabled
            persistentScrollbar
            indicatorStyle="white"
            contentContainerStyle={{ paddingVertical: GRID_PADDING / 2 }}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}
