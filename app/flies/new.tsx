import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FlyForm } from '@/components/flyForm/FlyForm';
import { useCatalog } from '@/hooks/useCatalog';
import { getKitFlies } from '@/lib/domain/catalog/flyLookup';
import { idSchema } from '@/lib/domain/records/fields';
import { navigateBack } from '@/lib/navigation';

export default function NewFlyScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { data: slotId } = idSchema.safeParse(params.slotId);
  const kitFly = getKitFlies(useCatalog()).find(
    ({ id }) => id === params.kitFlyId
  );

  function showSavedFly(flyId: string): void {
    // With `slotId`, the previous screen is the box that now shows the fly.
    if (slotId) navigateBack();
    else router.replace(`/flies/${flyId}`);
  }

  return <FlyForm fly={kitFly} slotId={slotId} onSaved={showSavedFly} />;
}
