import type { ReactElement } from 'react';

import { JournalList } from '@/components/journal/JournalList';
import { formatFishCount } from '@/lib/domain/catches/formatCatch';
import type { Catch } from '@/lib/domain/records/catch';
import type { StoredRecord } from '@/lib/storage/storedValues';

import { CatchCard } from './CatchCard';

interface Props {
  catches: readonly StoredRecord<'catches'>[];
  header?: ReactElement;
  empty?: ReactElement;
}

function getCaughtAt(record: Catch): number {
  return record.caughtAt;
}

export function CatchList({ catches, ...listProps }: Props): ReactElement {
  return (
    <JournalList
      {...listProps}
      records={catches}
      getInstant={getCaughtAt}
      formatDayCount={formatFishCount}
      renderRecord={(record) => <CatchCard record={record} />}
    />
  );
}
