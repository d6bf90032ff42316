import { useState, type ReactElement } from 'react';

import { FlyCard } from '@/components/flies/FlyCard';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { listImitations } from '@/lib/domain/matching/imitations';
import type { Specimen } from '@/lib/domain/specimen';

const PAGE_SIZE = 5;

export function MatchingFlies({
  specimen,
}: {
  specimen: Specimen;
}): ReactElement | null {
  const inventory = useFlyInventory();
  const canSeeSlots = useEntitlement().canUse('slots');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The extra fly shows whether another page exists.
  const imitations = listImitations(inventory, specimen, visibleCount + 1);
  if (imitations.length === 0) return null;

  return (
    <Section title="Matching flies">
      {imitations.slice(0, visibleCount).map(({ fly, slot }) => (
        <FlyCard
          key={fly.id}
          fly={fly}
          slot={canSeeSlots ? slot : null}
          detail={fly.owner === 'kit' ? fly.summary : undefined}
        />
      ))}
      {imitations.length > visibleCount && (
        <TextButton
          label="Show more flies"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
