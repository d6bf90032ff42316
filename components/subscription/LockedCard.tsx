import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { PaidFeature } from '@/lib/domain/subscription/paidFeature';

import { FEATURE_DESCRIPTIONS } from './featureDescriptions';
import { FeatureRow } from './FeatureRow';
import { openPaywall } from './openPaywall';

interface Props {
  feature: PaidFeature;
}

/** Leads from the preview of a locked `feature` to the paywall. */
export function LockedCard({ feature }: Props): ReactElement {
  return (
    <Card className="gap-1 px-3 pb-3 pt-1">
      <FeatureRow feature={feature} />
      <Button
        label={FEATURE_DESCRIPTIONS[feature].unlockLabel}
        icon="lock-open-variant-outline"
        variant="accent"
        onPress={() => openPaywall(feature)}
      />
    </Card>
  );
}
