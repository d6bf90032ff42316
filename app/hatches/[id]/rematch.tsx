import type { ReactElement } from 'react';

import { RematchForm } from '@/components/hatches/RematchForm';
import { RecordRoute } from '@/components/journal/RecordRoute';
import { PaywallScreen } from '@/components/subscription/PaywallScreen';
import { useEntitlement } from '@/hooks/useEntitlement';

export default function RematchScreen(): ReactElement {
  if (!useEntitlement().canUse('hatchLog'))
    return <PaywallScreen feature="hatchLog" />;

  return (
    <RecordRoute collection="hatches" noun="Hatch">
      {(hatch) => <RematchForm hatch={hatch} />}
    </RecordRoute>
  );
}
