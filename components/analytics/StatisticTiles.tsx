import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { computeTotals } from '@/lib/domain/analytics/totals';
import type { Catch } from '@/lib/domain/records/catch';

const TILES = [
  { name: 'catchCount', label: 'Fish landed', icon: 'fish', gradient: 'navy' },
  {
    name: 'bestDayCatchCount',
    label: 'Most in a day',
    icon: 'trophy-outline',
    gradient: 'orange',
  },
  {
    name: 'dayCount',
    label: 'Days with fish',
    icon: 'calendar-check-outline',
    gradient: 'teal',
  },
  {
    name: 'speciesCount',
    label: 'Species',
    icon: 'shape-outline',
    gradient: 'green',
  },
] as const;

export function StatisticTiles({
  catches,
}: {
  catches: readonly Catch[];
}): ReactElement {
  const totals = useMemo(() => computeTotals(catches), [catches]);
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ name, label, icon, gradient }) => (
        <View
          key={name}
          accessible
          aria-label={`${label}: ${totals[name]}`}
          className="grow basis-2/5 overflow-hidden rounded-card bg-navy px-4 py-3"
        >
          <Gradient name={gradient} />
          <View className="flex-row flex-wrap items-center justify-between">
            <Text variant="title" color="white">
              {totals[name].toLocaleString('en-US')}
            </Text>
            <View className="h-9 w-9 items-center justify-center rounded-full bg-white/15">
              <Icon name={icon} size={20} color="white" />
            </View>
          </View>
          <Text variant="tag" color="white">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
