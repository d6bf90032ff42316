import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import { getConditionTag } from '@/lib/domain/catches/conditions';
import type { Catch, ConditionField } from '@/lib/domain/records/catch';

import { ConditionBadge } from './ConditionBadge';
import {
  CONDITION_LABELS,
  describeConditionSource,
  formatCondition,
  getWeatherIcon,
  MEASURED_CONDITION_ICONS,
  PRESSURE_TREND_ICONS,
} from './conditionDescriptions';
import { MoonPicture } from './MoonPicture';

interface Props {
  record: Catch;
  field: ConditionField;
}

function ConditionPicture({ record, field }: Props): ReactElement {
  switch (field) {
    case 'weather':
      return <IconDisc icon={getWeatherIcon(record.weather)} tone="accent" />;
    case 'airTempC':
      return <IconDisc icon={MEASURED_CONDITION_ICONS[field]} tone="accent" />;
    case 'pressureHpa':
      return <IconDisc icon={MEASURED_CONDITION_ICONS[field]} tone="warning" />;
    case 'pressureTrend':
      return (
        <IconDisc
          icon={PRESSURE_TREND_ICONS[record.pressureTrend ?? 'steady']}
          tone="warning"
        />
      );
    case 'moonPhase':
      return <MoonPicture phase={record.moonPhase ?? 'new'} />;
    default:
      return <IconDisc icon={MEASURED_CONDITION_ICONS[field]} />;
  }
}

export function ConditionRow({ record, field }: Props): ReactElement {
  const units = useDisplayUnits();
  const value = formatCondition(record, field, units);
  const source = describeConditionSource(record, field, units);

  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <ConditionPicture record={record} field={field} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View accessible className="shrink">
            <Text variant="detail" color="muted-foreground">
              {CONDITION_LABELS[field]}
            </Text>
            {value !== null && <Text variant="heading">{value}</Text>}
          </View>
          <ConditionBadge field={field} tag={getConditionTag(record, field)} />
        </View>
        {source !== undefined && (
          <Text variant="caption" color="muted-foreground">
            {source}
          </Text>
        )}
      </View>
    </View>
  );
}
