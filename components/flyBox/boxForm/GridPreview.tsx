import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getAssignedIndexes,
  type GridSize,
} from '@/lib/domain/flyBox/resizeBox';
import type { Slot } from '@/lib/domain/flyBox/slot';

interface Props {
  size: GridSize;
  slots: readonly Slot[];
}

/** A diagram of a box of `size`, with its assigned slots filled. */
export function GridPreview({ size, slots }: Props): ReactElement {
  const { rowCount, columnCount } = size;
  const assignedIndexes = getAssignedIndexes(slots, size);
  const gap = rowCount > 10 ? 2 : 5;

  return (
    <View
      aria-hidden
      className="h-44 rounded-card bg-navy p-2.5"
      style={{ gap }}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row" style={{ gap }}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View
              key={columnIndex}
              className={clsx(
                'flex-1 rounded-lg',
                assignedIndexes.has(rowIndex * columnCount + columnIndex)
                  ? 'bg-illustration-background'
                  : 'bg-navy-light'
              )}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
