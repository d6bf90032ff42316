import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '@/hooks/useAppContext';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useRecords } from '@/hooks/useRecords';
import type { Presentation } from '@/lib/domain/angling';
import { createNewCatch } from '@/lib/domain/catches/newCatch';

import { CatchForm } from './CatchForm';

interface Props {
  flyId?: string;
  presentation?: Presentation;
}

/** Mount it after the records have loaded, because its defaults come from them. */
export function NewCatchForm({
  flyId = '',
  presentation,
}: Props): ReactElement {
  const { clock } = useServices();
  const earlierCatches = useRecords('catches');
  const fly = useFlyInventory().fliesById.get(flyId);
  const [record] = useState(() =>
    createNewCatch({
      id: createUuid(),
      now: clock.getNow(),
      earlierCatches,
      fly,
      presentation,
    })
  );
  return <CatchForm record={record} isNew />;
}
