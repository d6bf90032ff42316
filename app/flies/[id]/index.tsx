import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FlyDetail } from '@/components/flyDetail/FlyDetail';
import { RecordRoute } from '@/components/journal/RecordRoute';
import { useCatalog } from '@/hooks/useCatalog';
import { findKitFly } from '@/lib/domain/catalog/flyLookup';
import { idSchema } from '@/lib/domain/records/fields';

export default function FlyDetailScreen(): ReactElement {
  const catalog = useCatalog();
  const { data: id } = idSchema.safeParse(useLocalSearchParams().id);
  const kitFly = id && findKitFly(catalog, id);
  if (kitFly) return <FlyDetail fly={kitFly} />;

  return (
    <RecordRoute collection="flies" noun="Fly">
      {(fly) => <FlyDetail fly={fly} />}
    </RecordRoute>
  );
}
