import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HatchSeason } from '@/lib/domain/hatches/hatchChart';
import { listMonthRanges, MONTHS } from '@/lib/domain/hatches/season';
import { BODY_COLOR_SWATCHES } from '@/lib/theme/tokens';

import { getMonthSpanStyle } from './getMonthSpanStyle';

/** A dot for each month, under bars in the body color of the hatch. */
export function SeasonBar({
  season: { hatch, months },
}: {
  season: HatchSeason;
}): ReactElement {
  return (
    <View className="h-3.5 flex-row items-center justify-around">
      {MONTHS.map((month) => (
        <View key={month} className="h-1.5 w-1.5 rounded-full bg-border" />
      ))}
      {listMonthRanges(months).map(({ firstMonth, lastMonth }) => (
        <View
          key={firstMonth}
          className="rounded-full border border-muted-foreground"
          style={[
            getMonthSpanStyle(firstMonth, lastMonth),
            { backgroundColor: BODY_COLOR_SWATCHES[hatch.color] },
          ]}
        />
      ))}
    </View>
  );
}
