import { memo, type ReactElement } from 'react';

import { FlyCard } from '@/components/flies/FlyCard';
import { Section } from '@/components/ui/Section';
import { useCatchCountsByFly } from '@/hooks/useCatchCounts';
import { useEntitlement } from '@/hooks/useEntitlement';
import { formatFishCount } from '@/lib/domain/catches/formatCatch';
import type { MatchedFly } from '@/lib/domain/matching/rankFlies';

import { TopFlyCard } from './TopFlyCard';

export const MatchedFlies = memo(function MatchedFlies({
  flies,
}: {
  flies: MatchedFly[];
}): ReactElement {
  const canSeeSlots = useEntitlement().canUse('slots');
  const catchCounts = useCatchCountsByFly();

  function getDetail({ fly, slot }: MatchedFly): string | undefined {
    const catchCount = catchCounts.get(fly.id);
    const notes = [
      canSeeSlots && !slot && 'Not in your box',
      catchCount && `${formatFishCount(catchCount)} caught`,
    ].filter(Boolean);
    return notes.length > 0 ? notes.join(' · ') : undefined;
  }

  return (
    <Section title="Tie this on">
      {flies.map((match, index) => {
        const MatchCard = index === 0 ? TopFlyCard : FlyCard;
        return (
          <MatchCard
            key={match.fly.id}
            fly={match.fly}
            slot={canSeeSlots ? match.slot : null}
            detail={getDetail(match)}
          />
        );
      })}
    </Section>
  );
});
