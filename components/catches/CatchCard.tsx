import { memo, type ReactElement } from 'react';

import { RecordCard } from '@/components/journal/RecordCard';
import { useDisplayUnits } from '@/hooks/useSession';
import {
  formatCatchFly,
  formatCatchSize,
} from '@/lib/domain/catches/formatCatch';
import type { StoredRecord } from '@/lib/storage/storedValues';

import { getSpeciesPicture } from './getSpeciesPicture';

export const CatchCard = memo(function CatchCard({
  record,
}: {
  record: StoredRecord<'catches'>;
}): ReactElement {
  const units = useDisplayUnits();
  return (
    <RecordCard
      record={record}
      href={`/catches/${record.id}`}
      title={record.species}
      instant={record.caughtAt}
      photoRemoteKey={record.photoRemoteKey}
      illustration={getSpeciesPicture(record.species)}
      sizeText={formatCatchSize(record, units)}
      flyText={formatCatchFly(record)}
    />
  );
});
