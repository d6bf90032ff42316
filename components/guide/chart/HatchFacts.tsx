import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { formatHookSizeRange } from '@/lib/domain/catalog/hookSize';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';
import { formatHour } from '@/lib/domain/time';
import { formatTemperatureRange } from '@/lib/domain/units/format';

function formatHours({ startHour, endHour }: NamedHatch): string {
  // `endHour` is inclusive, so activity ends when the next hour starts.
  return `${formatHour(startHour)}–${formatHour(endHour + 1)}`;
}

export function HatchFacts({ hatch }: { hatch: NamedHatch }): ReactElement {
  const units = useDisplayUnits();
  const facts = [
    { label: 'Hook size', value: formatHookSizeRange(hatch.hookSizeRange) },
    { label: 'Body color', value: BODY_COLOR_LABELS[hatch.color] },
    { label: 'Time of day', value: formatHours(hatch) },
    {
      label: 'Water',
      value: formatTemperatureRange(
        hatch.minWaterTempC,
        hatch.maxWaterTempC,
        units
      ),
    },
  ];

  return (
    <View className="flex-row flex-wrap gap-2">
      {facts.map(({ label, value }) => (
        <Card key={label} accessible className="grow basis-2/5 px-3 py-2.5">
          <Text variant="caption" color="muted-foreground">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </Card>
      ))}
    </View>
  );
}
