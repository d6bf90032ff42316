import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useEntitlement } from '@/hooks/useEntitlement';
import { formatCount } from '@/lib/domain/formatCount';

export function FreeIdentificationsBadge(): ReactElement | null {
  const { isSubscriber, remainingIdentificationCount } = useEntitlement();

  if (isSubscriber) return null;
  if (remainingIdentificationCount === 0) {
    return (
      <Badge label="No free IDs left" icon="lock-outline" tone="warning" />
    );
  }
  return (
    <Badge
      label={`${formatCount(remainingIdentificationCount, 'free ID')} left`}
      tone="accent"
    />
  );
}
