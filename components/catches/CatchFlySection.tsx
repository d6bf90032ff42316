import type { ReactElement } from 'react';

import { FlyCard } from '@/components/flies/FlyCard';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { PRESENTATION_LABELS } from '@/lib/domain/angling';
import { formatCatchFly } from '@/lib/domain/catches/formatCatch';
import type { Catch } from '@/lib/domain/records/catch';

/** Shows the name and size that the fly had at the catch, also after it was edited or deleted. */
export function CatchFlySection({
  record,
}: {
  record: Catch;
}): ReactElement | null {
  const { flyId, flyName, flyHookSize, presentation } = record;
  const fly = useFlyInventory().fliesById.get(flyId ?? '');
  if (flyName === null && presentation === null) return null;
  const detail = presentation ? PRESENTATION_LABELS[presentation] : undefined;

  return (
    <Section title="What it took">
      {fly ? (
        <FlyCard
          fly={{
            ...fly,
            name: flyName ?? fly.name,
            hookSize: flyHookSize ?? fly.hookSize,
          }}
          detail={detail}
        />
      ) : (
        <Card className="px-3 py-1">
          <ListRow
            title={formatCatchFly(record) ?? 'Fly not recorded'}
            subtitle={detail}
            leading={<IconDisc icon="hook" tone="accent" />}
          />
        </Card>
      )}
    </Section>
  );
}
