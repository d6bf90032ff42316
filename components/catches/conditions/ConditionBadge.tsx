import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { ConditionTag } from '@/lib/domain/catches/conditions';
import type { ConditionField } from '@/lib/domain/records/catch';

import { CONDITION_LABELS } from './conditionDescriptions';

const BADGES: Record<ConditionTag | 'loading', ComponentProps<typeof Badge>> = {
  auto: { label: 'Auto', tone: 'success' },
  manual: { label: 'Manual', tone: 'primary' },
  unavailable: { label: 'Unavailable' },
  loading: { label: 'Checking…' },
};

interface Props {
  field: ConditionField;
  tag: keyof typeof BADGES;
}

export function ConditionBadge({ field, tag }: Props): ReactElement {
  const badge = BADGES[tag];
  return (
    <View
      accessible
      aria-label={`${CONDITION_LABELS[field]}: ${badge.label}`}
      className="shrink"
    >
      <Badge {...badge} />
    </View>
  );
}
