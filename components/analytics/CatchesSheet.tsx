import { useMemo, type ReactElement } from 'react';

import { CatchList } from '@/components/catches/CatchList';
import { Sheet } from '@/components/ui/Sheet';
import { useRecords } from '@/hooks/useRecords';
import type { Catch } from '@/lib/domain/records/catch';

interface Props {
  title: string;
  catches: readonly Catch[];
  onClose: () => void;
}

export function CatchesSheet({ title, catches, onClose }: Props): ReactElement {
  const allCatches = useRecords('catches');
  const storedCatches = useMemo(() => {
    const ids = new Set(catches.map(({ id }) => id));
    return allCatches.filter(({ id }) => ids.has(id));
  }, [allCatches, catches]);

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <CatchList catches={storedCatches} />
    </Sheet>
  );
}
