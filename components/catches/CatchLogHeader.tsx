import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FEATURE_DESCRIPTIONS } from '@/components/subscription/featureDescriptions';
import { openPaywall } from '@/components/subscription/openPaywall';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { CatchFilterState } from '@/hooks/useCatchFilter';
import { useEntitlement } from '@/hooks/useEntitlement';
import { formatFishCount } from '@/lib/domain/catches/formatCatch';

import { FilterChips } from './filters/FilterChips';
import { LOG_CATCH_ACTION } from './logCatchAction';

export function CatchLogHeader({
  filter,
  isFiltered,
  catches,
  updateFilter,
  clearFilter,
}: CatchFilterState): ReactElement {
  const isUnlocked = useEntitlement().canUse('catchFilters');

  return (
    <View className="gap-1 pb-1 pt-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {isUnlocked ? (
            <SearchField
              label="Search your catches"
              value={filter.query}
              onChangeText={(query) => updateFilter({ query })}
            />
          ) : (
            <Button
              label={FEATURE_DESCRIPTIONS.catchFilters.unlockLabel}
              icon="lock-outline"
              variant="secondary"
              onPress={() => openPaywall('catchFilters')}
            />
          )}
        </View>
        <IconButton {...LOG_CATCH_ACTION} icon="plus" variant="primary" />
      </View>
      {isUnlocked && (
        <FilterChips
          fields={['waterBodyId', 'species', 'flyName']}
          filter={filter}
          updateFilter={updateFilter}
        />
      )}
      {isFiltered && catches.length > 0 && (
        <View
          aria-live="polite"
          className="-mb-2 flex-row items-center justify-between gap-2"
        >
          <Text variant="detail" color="muted-foreground" className="shrink">
            {formatFishCount(catches.length)} found
          </Text>
          <TextButton label="Show all" onPress={clearFilter} />
        </View>
      )}
    </View>
  );
}
