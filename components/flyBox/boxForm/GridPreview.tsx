import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { getFliesByIndex, type GridSize } from '@/lib/domain/flyBox/resizeBox';
import type { Slot } from '@/lib/domain/flyBox/slot';

/** Above it, rows are too thin for the full gap. */
const MAX_SPACED_ROW_COUNT = 10;

interface Props {
  size: GridSize;
  slots: readonly Slot[];
}

/** A miniature of a box of `size`, with the flies that keep their slots. */
export function GridPreview({ size, slots }: Props): ReactElement {
  const { rowCount, columnCount } = size;
  const fliesByIndex = getFliesByIndex(slots, size);
  const gap = rowCount > MAX_SPACED_ROW_COUNT ? 2 : 5;

  function renderSlot(index: number): ReactElement {
    const fly = fliesByIndex.get(index);
    return fly ? (
      <FlyPicture key={index} fly={fly} className="flex-1" />
    ) : (
      <View key={index} className="flex-1 rounded-xl bg-navy-light" />
    );
  }

  return (
    <View
      aria-hidden
      className="max-h-60 rounded-card bg-navy p-2.5"
      style={{ gap }}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="h-12 shrink flex-row" style={{ gap }}>
          {Array.from({ length: columnCount }, (_, columnIndex) =>
            renderSlot(rowIndex * columnCount + columnIndex)
          )}
        </View>
      ))}
    </View>
  );
}
