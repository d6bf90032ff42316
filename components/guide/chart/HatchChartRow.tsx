import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { formatHookSizeRange } from '@/lib/domain/catalog/hookSize';
import type { HatchSeason } from '@/lib/domain/hatches/hatchChart';
import { formatSeason } from '@/lib/domain/hatches/season';

import { HatchThumbnail } from '../HatchThumbnail';
import { getMonthSpanStyle } from './getMonthSpanStyle';
import { SeasonBar } from './SeasonBar';

interface Props {
  season: HatchSeason;
  highlightedMonth: number;
  onPress: () => void;
}

export function HatchChartRow({
  season,
  highlightedMonth,
  onPress,
}: Props): ReactElement {
  const { hatch, months } = season;
  const hookSizes = formatHookSizeRange(hatch.hookSizeRange);

  return (
    <Touchable
      label={`${hatch.name}, ${formatSeason(months)}, ${hookSizes}, ${BODY_COLOR_LABELS[hatch.color]}`}
      onPress={onPress}
      className="flex-row items-center gap-2"
    >
      <HatchThumbnail hatch={hatch} className="h-11 w-14" />
      <View className="flex-1 gap-1 pb-2.5 pt-2">
        <View
          className="bg-primary-surface"
          style={getMonthSpanStyle(highlightedMonth, highlightedMonth)}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {hatch.name}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {hookSizes}
          </Text>
        </View>
        <SeasonBar season={season} />
      </View>
    </Touchable>
  );
}
