import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { formatHookSizeRange } from '@/lib/domain/catalog/hookSize';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';
import { convertFromStored, QUANTITY_UNITS } from '@/lib/domain/units/units';
import type { DisplayUnits } from '@/lib/domain/user';

function formatHours({ startHour, endHour }: NamedHatch): string {
  // `endHour` is inclusive, so activity ends when the next hour starts.
  return [startHour, endHour + 1]
    .map((hour) => format(new Date(2000, 0, 1, hour), 'h a'))
    .join('–');
}

function formatWaterTemps(hatch: NamedHatch, units: DisplayUnits): string {
  const unit = QUANTITY_UNITS.temperature[units];
  const limits = [hatch.minWaterTempC, hatch.maxWaterTempC].map((tempC) =>
    Math.round(convertFromStored(tempC, unit))
  );
  return `${limits.join('–')} ${unit.symbol}`;
}

export function HatchFacts({ hatch }: { hatch: NamedHatch }): ReactElement {
  const units = useDisplayUnits();
  const facts = [
    { label: 'Hook size', value: formatHookSizeRange(hatch.hookSizeRange) },
    { label: 'Body color', value: BODY_COLOR_LABELS[hatch.color] },
    { label: 'Time of day', value: formatHours(hatch) },
    { label: 'Water', value: formatWaterTemps(hatch, units) },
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
