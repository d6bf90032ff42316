import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import type { HatchSeason } from '@/lib/domain/hatches/hatchChart';
import { listMonthRanges, MONTHS } from '@/lib/domain/hatches/season';
import { BODY_COLOR_SWATCHES } from '@/lib/theme/tokens';

import { getMonthSpanStyle } from './getMonthSpanStyle';

/** One unit is a month. A single path mounts faster than twelve views in each row. */
const MONTH_DASHES_PATH = MONTHS.map(
  (month) => `M${month - 0.875} 0h0.75v1h-0.75z`
).join('');

/** A dash for each month, under bars in the body color of the hatch. */
export function SeasonBar({
  season: { hatch, months },
}: {
  season: HatchSeason;
}): ReactElement {
  const colors = useColors();
  return (
    <View className="h-3.5 justify-center">
      <Svg
        width="100%"
        height={5}
        viewBox="0 0 12 1"
        preserveAspectRatio="none"
      >
        <Path d={MONTH_DASHES_PATH} fill={colors.border} />
      </Svg>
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
