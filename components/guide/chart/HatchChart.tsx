import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import type { ChartRow, HatchSeason } from '@/lib/domain/hatches/hatchChart';
import { SCREEN_PADDING, SHADOWS } from '@/lib/theme/tokens';

import { HatchChartRow } from './HatchChartRow';
import { MonthHeader } from './MonthHeader';

interface Props {
  rows: ChartRow[];
  highlightedMonth: number;
  notice: ReactElement | null;
  onSelect: (season: HatchSeason) => void;
}

/** The scrolling rows under a fixed month axis. */
export function HatchChart({
  rows,
  highlightedMonth,
  notice,
  onSelect,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();

  function renderRow({ item: row }: { item: ChartRow }): ReactElement {
    return row.type === 'group' ? (
      <Text role="heading" variant="heading" className="pb-1.5 pt-3.5">
        {row.label}
      </Text>
    ) : (
      <HatchChartRow
        season={row}
        highlightedMonth={highlightedMonth}
        onPress={() => onSelect(row)}
      />
    );
  }

  return (
    <View className="flex-1 rounded-t-3xl bg-surface" style={SHADOWS.card}>
      {/* The left padding is the screen padding plus a row's thumbnail and gap. */}
      <View className="border-b border-border pb-2 pl-20 pr-4 pt-3">
        <MonthHeader highlightedMonth={highlightedMonth} />
      </View>
      <FlashList
        data={rows}
        keyExtractor={(row) =>
          row.type === 'group' ? row.label : row.hatch.id
        }
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={notice && <View className="pt-3">{notice}</View>}
        ListFooterComponent={
          <Text variant="detail" color="muted-foreground" className="pt-4">
            Bars show the usual months, in the color of the insect. Hatches run
            later at high elevation and after a cold spring.
          </Text>
        }
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: insets.bottom + SCREEN_PADDING,
        }}
      />
    </View>
  );
}
