import type { ReactElement } from 'react';

import { FlyCard } from '@/components/flies/FlyCard';
import { Section } from '@/components/ui/Section';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { MatchedFly } from '@/lib/domain/matching/rankFlies';

import { TopFlyCard } from './TopFlyCard';

export function MatchedFlies({ flies }: { flies: MatchedFly[] }): ReactElement {
  const canSeeSlots = useEntitlement().canUse('slots');

  function getDetail({ slot }: MatchedFly): string | undefined {
    const notes = [canSeeSlots && !slot && 'Not in your box'].filter(Boolean);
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
}
