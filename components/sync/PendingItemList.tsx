import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { usePendingItems, useSyncStatus } from '@/hooks/useSync';
import { formatCount } from '@/lib/domain/formatCount';
import type { PendingItem } from '@/lib/storage/pendingQueue';
import { getRecordPath } from '@/lib/storage/storageKeys';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

import { getSyncSummary } from './getSyncSummary';
import { PendingItemCard } from './PendingItemCard';
import { SyncSummaryCard } from './SyncSummaryCard';

/** Failed items first, then the newest. */
function compareItems(left: PendingItem, right: PendingItem): number {
  return (
    Number(right.hasFailed) - Number(left.hasFailed) ||
    right.record.updatedAt - left.record.updatedAt
  );
}

export function PendingItemList(): ReactElement {
  const status = useSyncStatus();
  const items = usePendingItems();
  const sortedItems = useMemo(() => [...items].sort(compareItems), [items]);
  const summary = getSyncSummary(status);

  const unreadableBanner = status.unreadableCount > 0 && (
    <Banner
      tone="warning"
      icon="file-alert-outline"
      title={`${formatCount(status.unreadableCount, 'record')} couldn't be opened`}
      message="Nothing was deleted, and the rest of your journal is fine. Check for an app update."
    />
  );

  if (items.length === 0) {
    return (
      <ScrollContent bottomInset={0}>
        {unreadableBanner}
        <StateView {...summary} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={sortedItems}
      keyExtractor={({ collection, record }) =>
        getRecordPath({ collection, id: record.id })
      }
      renderItem={({ item }) => (
        <PendingItemCard item={item} pendingCause={summary.pendingCause} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      ListHeaderComponent={
        <View className="gap-4 pb-2.5 pt-1">
          <SyncSummaryCard {...summary} />
          {unreadableBanner}
          <Section
            title="Not backed up yet"
            trailing={
              <Text variant="detail" color="muted-foreground">
                {formatCount(items.length, 'record')}
              </Text>
            }
          />
        </View>
      }
    />
  );
}
