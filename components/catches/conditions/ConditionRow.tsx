import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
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

const TONES: Record<ConditionField, Tone> = {
  waterTempC: 'primary',
  flowCfs: 'primary',
  weather: 'accent',
  airTempC: 'accent',
  pressureHpa: 'warning',
  pressureTrend: 'warning',
  moonPhase: 'primary',
};

function getConditionIcon(
  { weather, pressureTrend }: Catch,
  field: ConditionField
): IconName {
  if (field === 'weather') return getWeatherIcon(weather);
  if (field === 'moonPhase') return 'weather-night';
  if (field === 'pressureTrend')
    return pressureTrend ? PRESSURE_TREND_ICONS[pressureTrend] : 'chart-line';
  return MEASURED_CONDITION_ICONS[field];
}

function ConditionPicture({ record, field }: Props): ReactElement {
  if (field === 'moonPhase' && record.moonPhase)
    return <MoonPicture phase={record.moonPhase} />;
  return (
    <IconDisc
      icon={getConditionIcon(record, field)}
      tone={record[field] === null ? 'muted-foreground' : TONES[field]}
    />
  );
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
