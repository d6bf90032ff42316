import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useHatchMatches } from '@/hooks/useHatchMatches';
import { formatCount } from '@/lib/domain/formatCount';

import { MatchCard } from './MatchCard';

export function MatchHistory({
  hatchId,
}: {
  hatchId: string;
}): ReactElement | null {
  const inventory = useFlyInventory();
  const matches = useHatchMatches(hatchId);
  if (matches.length === 0) return null;

  return (
    <Section
      title="What to tie on"
      trailing={
        <Text variant="detail" color="muted-foreground">
          {formatCount(matches.length, 'match', 'matches')}
        </Text>
      }
    >
      {matches.map((match, index) => (
        <MatchCard
          key={match.id}
          match={match}
          inventory={inventory}
          hasLatestBadge={index === 0 && matches.length > 1}
        />
      ))}
    </Section>
  );
}
