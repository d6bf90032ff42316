import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMonth, MONTHS } from '@/lib/domain/hatches/season';
import { MAX_TITLE_FONT_SCALE } from '@/lib/theme/tokens';

/** The axis of `SeasonBar`. Screen readers skip it, because each row's label names its months. */
export function MonthHeader({
  highlightedMonth,
}: {
  highlightedMonth: number;
}): ReactElement {
  return (
    <View aria-hidden className="flex-row">
      {MONTHS.map((month) => {
        const isHighlighted = month === highlightedMonth;
        return (
          <View
            key={month}
            className={clsx(
              'flex-1 items-center rounded-lg py-1',
              isHighlighted ? 'bg-primary' : 'bg-transparent'
            )}
          >
            <Text
              aria-hidden
              variant="tag"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              color={isHighlighted ? 'primary-foreground' : 'muted-foreground'}
            >
              {formatMonth(month).charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
