import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { BarKey } from '@/lib/domain/analytics/charts';

import { BarButton } from './BarButton';
import { getBarFillClass, getBarLength, type BarChartProps } from './barStyles';

interface Props<Key extends BarKey> extends BarChartProps<Key> {
  /** The number of bars shown until the angler asks for the rest. */
  initialBarCount?: number;
}

export function RowChart<Key extends BarKey>({
  chart,
  renderPicture,
  initialBarCount = Infinity,
}: Props<Key>): ReactElement {
  const [barCount, setBarCount] = useState(initialBarCount);
  const hiddenCount = chart.bars.length - barCount;

  return (
    <View>
      {chart.bars.slice(0, barCount).map((bar) => (
        <BarButton
          key={bar.key}
          bar={bar}
          className="min-h-12 flex-row items-center gap-3 px-1 py-1.5"
        >
          {renderPicture?.(bar)}
          <View className="flex-1 gap-1">
            <View className="flex-row items-end justify-between gap-2">
              <Text variant="detail" className="shrink">
                {bar.label}
              </Text>
              <Text variant="label">
                {bar.catches.length.toLocaleString('en-US')}
              </Text>
            </View>
            <View className="h-2.5 rounded-full bg-surface-muted">
              <View
                className={clsx(
                  'h-full rounded-full',
                  getBarFillClass(bar, chart)
                )}
                style={{ width: getBarLength(bar, chart) }}
              />
            </View>
          </View>
        </BarButton>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show ${hiddenCount} more`}
          onPress={() => setBarCount(Infinity)}
        />
      )}
    </View>
  );
}
