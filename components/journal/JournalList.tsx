import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import {
  createJournalRows,
  formatDayHeading,
  getDayIndex,
  type JournalRecord,
  type JournalRow,
} from '@/lib/domain/journal/journalRows';
import { getDeviceUtcOffsetMinutes } from '@/lib/domain/time';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

interface Props<Entry> {
  records: readonly Entry[];
  /** Must keep its identity between renders, because a new function sorts `records` again. */
  getInstant: (record: Entry) => number;
  renderRecord: (record: Entry) => ReactElement;
  formatDayCount: (recordCount: number) => string;
  header?: ReactElement;
  empty?: ReactElement;
}

/** Returns the `value` from the last render in which the screen was focused. */
function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}

/** A list for the Journal tab: newest first, under a heading for each date. */
export function JournalList<Entry extends JournalRecord>({
  records,
  getInstant,
  renderRecord,
  formatDayCount,
  header,
  empty,
}: Props<Entry>): ReactElement {
  const tabBarInset = useTabBarInset();
  const now = useNow();
  const todayIndex = getDayIndex(now, getDeviceUtcOffsetMinutes(now));
  // A save on another screen must not wait for this list to sort.
  const shownRecords = useFocusedValue(records);
  const rows = useMemo(
    () => createJournalRows(shownRecords, getInstant),
    [getInstant, shownRecords]
  );

  function renderRow({ item: row }: { item: JournalRow<Entry> }): ReactElement {
    if (row.type === 'record')
      return <View className="pb-2.5">{renderRecord(row.record)}</View>;
    return (
      <View className="pb-2.5 pt-2">
        <Section
          title={formatDayHeading(row.dayIndex, todayIndex)}
          trailing={
            <Text variant="detail" color="muted-foreground">
              {formatDayCount(row.recordCount)}
            </Text>
          }
        />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) =>
        row.type === 'record' ? row.record.id : `day:${row.dayIndex}`
      }
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new record is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: tabBarInset + SCREEN_PADDING,
      }}
    />
  );
}
