import type { ReactElement } from 'react';

import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import type { PaidFeature } from '@/lib/domain/subscription/paidFeature';

import { FEATURE_DESCRIPTIONS } from './featureDescriptions';

interface Props {
  feature: PaidFeature;
}

export function FeatureRow({ feature }: Props): ReactElement {
  const { title, summary, picture } = FEATURE_DESCRIPTIONS[feature];
  return (
    <ListRow
      title={title}
      subtitle={summary}
      leading={<Illustration source={picture} className="h-[54px] w-[72px]" />}
    />
  );
}
