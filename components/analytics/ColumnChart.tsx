import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { BarKey } from '@/lib/domain/analytics/charts';

import { BarButton } from './BarButton';
import { getBarFillClass, getBarLength, type BarChartProps } from './barStyles';

interface Props<Key extends BarKey> extends BarChartProps<Key> {
  /** Splits the bars evenly into rows on one scale, which keeps each bar wide enough to tap. */
  rowTitles?: string[];
}

function Columns<Key extends BarKey>({
  chart,
  renderPicture,
}: BarChartProps<Key>): ReactElement {
  return (
    <View className="flex-row">
      {chart.bars.map((bar) => (
        <BarButton
          key={bar.key}
          bar={bar}
          className="flex-1 items-center gap-1 py-1"
        >
          <Text
            variant="tag"
            color={bar.catches.length === 0 ? 'muted-foreground' : 'foreground'}
          >
            {bar.catches.length.toLocaleString('en-US')}
          </Text>
          <View className="h-20 w-8 justify-end overflow-hidden rounded-lg bg-surface-muted">
            <View
              className={getBarFillClass(bar, chart)}
              style={{ height: getBarLength(bar, chart) }}
            />
          </View>
          {renderPicture?.(bar)}
          <Text
            variant="caption"
            color="muted-foreground"
            className="text-center"
          >
            {bar.label}
          </Text>
        </BarButton>
      ))}
    </View>
  );
}

/** A titled row that has no catches is left out. */
export function ColumnChart<Key extends BarKey>({
  chart,
  renderPicture,
  rowTitles,
}: Props<Key>): ReactElement {
  if (!rowTitles)
    return <Columns chart={chart} renderPicture={renderPicture} />;

  const rowLength = chart.bars.length / rowTitles.length;
  const rows = rowTitles
    .map((title, index) => ({
      title,
      bars: chart.bars.slice(index * rowLength, (index + 1) * rowLength),
    }))
    .filter(({ bars }) => bars.some(({ catches }) => catches.length > 0));

  return (
    <View className="gap-3">
      {rows.map(({ title, bars }) => (
        <View key={title} className="gap-1">
          <Text variant="label" className="px-1">
            {title}
          </Text>
          <Columns chart={{ ...chart, bars }} renderPicture={renderPicture} />
        </View>
      ))}
    </View>
  );
}
