import type { ReactElement } from 'react';

import { FlyCard } from '@/components/flies/FlyCard';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { PRESENTATION_LABELS } from '@/lib/domain/angling';
import { formatCatchFly } from '@/lib/domain/catches/formatCatch';
import type { Catch } from '@/lib/domain/records/catch';

import { CatchFlyPicture } from './CatchFlyPicture';

/** Shows the name and size that the fly had at the catch, also after it was edited or deleted. */
export function CatchFlyCard({ record }: { record: Catch }): ReactElement {
  const { flyId, flyName, flyHookSize, presentation } = record;
  const fly = useFlyInventory().fliesById.get(flyId ?? '');
  const detail = presentation ? PRESENTATION_LABELS[presentation] : undefined;

  if (!fly) {
    return (
      <Card className="px-2">
        <ListRow
          title={formatCatchFly(record) ?? 'Fly not recorded'}
          subtitle={detail}
          leading={<CatchFlyPicture flyId={flyId} className="h-[60px] w-20" />}
        />
      </Card>
    );
  }

  return (
    <FlyCard
      fly={{
        ...fly,
        name: flyName ?? fly.name,
        hookSize: flyHookSize ?? fly.hookSize,
      }}
      detail={detail}
    />
  );
}
