import { memo, type ReactElement } from 'react';

import { RecordCard } from '@/components/journal/RecordCard';
import { useHatchInsect } from '@/hooks/useHatchInsect';
import type { Match } from '@/lib/domain/records/hatch';
import type { StoredRecord } from '@/lib/storage/storedValues';

interface Props {
  hatch: StoredRecord<'hatches'>;
  latestMatch: Match | undefined;
}

export const HatchCard = memo(function HatchCard({
  hatch,
  latestMatch,
}: Props): ReactElement {
  const { name, photoRemoteKey, thumbnail } = useHatchInsect(hatch);
  const topFly = latestMatch?.flySnapshots[0];
  return (
    <RecordCard
      record={hatch}
      href={`/hatches/${hatch.id}`}
      title={name}
      instant={hatch.observedAt}
      photoRemoteKey={photoRemoteKey}
      illustration={thumbnail}
      flyText={topFly && `${topFly.name} #${topFly.hookSize}`}
    />
  );
});
