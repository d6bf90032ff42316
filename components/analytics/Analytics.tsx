import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FilterChips } from '@/components/catches/filters/FilterChips';
import { NoMatchesView } from '@/components/catches/filters/NoMatchesView';
import { LOG_CATCH_ACTION } from '@/components/catches/logCatchAction';
import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRecords } from '@/hooks/useRecords';

import { AnalyticsReport } from './AnalyticsReport';
import { LockedCharts } from './LockedCharts';
import { StatisticTiles } from './StatisticTiles';

function AnalyticsContent({
  isUnlocked,
}: {
  isUnlocked: boolean;
}): ReactElement {
  const allCatches = useRecords('catches');
  const { filter, catches, updateFilter, clearFilter } = useCatchFilter();

  if (allCatches.length === 0) {
    return (
      <StateView
        scene="empty-analytics"
        title="Nothing to chart yet"
        message="Log a few fish to see which flies, hours and conditions work for you."
        action={isUnlocked ? LOG_CATCH_ACTION : undefined}
      />
    );
  }
  if (!isUnlocked) return <StatisticTiles catches={allCatches} />;

  return (
    <>
      <View className="-my-1">
        <FilterChips
          fields={['waterBodyId', 'species']}
          filter={filter}
          updateFilter={updateFilter}
        />
      </View>
      {catches.length === 0 ? (
        <NoMatchesView onClear={clearFilter} />
      ) : (
        <AnalyticsReport catches={catches} />
      )}
    </>
  );
}

export function Analytics(): ReactElement {
  const isUnlocked = useEntitlement().canUse('analytics');
  return (
    <ScrollContent bottomInset={useTabBarInset()}>
      <RecordsGate subject="your catches">
        <AnalyticsContent isUnlocked={isUnlocked} />
        {!isUnlocked && <LockedCharts />}
      </RecordsGate>
    </ScrollContent>
  );
}
