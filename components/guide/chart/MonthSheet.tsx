import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatMonth, MONTHS } from '@/lib/domain/hatches/season';

export function formatMonthFilter(month: number | null): string {
  return month === null ? 'All year' : formatMonth(month);
}

interface Props {
  value: number | null;
  onSelect: (month: number | null) => void;
  onClose: () => void;
}

export function MonthSheet({ value, onSelect, onClose }: Props): ReactElement {
  const monthClass = useIsLargeText() ? 'grow' : 'grow basis-2/5';

  function selectMonth(month: number | null): void {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title="When are you fishing?" onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {[null, ...MONTHS].map((month) => (
          <View
            key={formatMonthFilter(month)}
            className={month === null ? 'w-full items-start' : monthClass}
          >
            <Chip
              label={formatMonthFilter(month)}
              isSelected={month === value}
              onPress={() => selectMonth(month)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
