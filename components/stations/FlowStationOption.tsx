import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import {
  MISSING_REASON_LABELS,
  type FlowStation,
} from '@/lib/domain/feeds/flowStation';
import type { WithDistance } from '@/lib/domain/feeds/nearest';
import { formatDistance } from '@/lib/domain/journal/distance';

type BadgeProps = ComponentProps<typeof Badge>;

const FLOW_BADGE: BadgeProps = { label: 'Flow', icon: 'waves' };
const TEMPERATURE_BADGE: BadgeProps = {
  label: 'Water temp',
  icon: 'thermometer',
};

interface Props {
  station: WithDistance<FlowStation>;
  isSelected: boolean;
  onSelect: () => void;
}

function listSensorBadges({
  flowMissingReason,
  waterTempC,
}: FlowStation): BadgeProps[] {
  const flowBadge: BadgeProps = flowMissingReason
    ? {
        label: MISSING_REASON_LABELS[flowMissingReason],
        icon: 'alert-outline',
        tone: 'warning',
      }
    : FLOW_BADGE;
  return waterTempC === null ? [flowBadge] : [flowBadge, TEMPERATURE_BADGE];
}

export function FlowStationOption({
  station,
  ...choiceProps
}: Props): ReactElement {
  const distance = formatDistance(station.distanceKm, useDisplayUnits());
  const badges = listSensorBadges(station);
  return (
    <ChoiceCard
      {...choiceProps}
      label={[
        station.name,
        `${distance} away`,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      picture={
        <View className="min-w-[72px] items-center justify-center gap-1 self-stretch rounded-xl bg-primary-surface p-2">
          <Icon name="gauge" color="primary" />
          <Text variant="label" color="primary">
            {distance}
          </Text>
        </View>
      }
    >
      <Text variant="label">{station.name}</Text>
      <View className="mt-1 flex-row flex-wrap gap-1">
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </ChoiceCard>
  );
}
