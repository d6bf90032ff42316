import type { ReactElement } from 'react';

import { JournalList } from '@/components/journal/JournalList';
import { useLatestMatchesByHatchId } from '@/hooks/useHatchMatches';
import { useRecords } from '@/hooks/useRecords';
import { formatCount } from '@/lib/domain/formatCount';
import type { Hatch } from '@/lib/domain/records/hatch';

import { EmptyHatchLog } from './EmptyHatchLog';
import { HatchCard } from './HatchCard';

function getObservedAt(hatch: Hatch): number {
  return hatch.observedAt;
}

export function HatchLog(): ReactElement {
  const hatches = useRecords('hatches');
  const latestMatches = useLatestMatchesByHatchId();

  if (hatches.length === 0) return <EmptyHatchLog />;
  return (
    <JournalList
      records={hatches}
      getInstant={getObservedAt}
      formatDayCount={(count) => formatCount(count, 'hatch', 'hatches')}
      renderRecord={(hatch) => (
        <HatchCard hatch={hatch} latestMatch={latestMatches.get(hatch.id)} />
      )}
    />
  );
}
