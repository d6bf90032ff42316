import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { REGION_LABELS, type Region } from '@/lib/domain/hatches/region';

import { REGION_OPTIONS } from '../region/regionOptions';
import { formatMonthFilter, MonthSheet } from './MonthSheet';

interface Props {
  region: Region;
  month: number | null;
  onRegionChange: (region: Region) => void;
  onMonthChange: (month: number | null) => void;
}

export function ChartFilters({
  region,
  month,
  onRegionChange,
  onMonthChange,
}: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'region' | 'month' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View className="px-4 pb-2">
      <ChipRow>
        <Chip
          role="button"
          label={REGION_LABELS[region]}
          trailingIcon="chevron-down"
          isSelected
          onPress={() => setOpenSheet('region')}
        />
        <Chip
          role="button"
          label={formatMonthFilter(month)}
          trailingIcon="chevron-down"
          isSelected={month !== null}
          onPress={() => setOpenSheet('month')}
        />
      </ChipRow>
      {openSheet === 'region' && (
        <OptionSheet
          title="Choose a region"
          options={REGION_OPTIONS}
          value={region}
          onSelect={onRegionChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'month' && (
        <MonthSheet
          value={month}
          onSelect={onMonthChange}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
