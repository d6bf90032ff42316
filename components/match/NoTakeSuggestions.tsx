import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getFlyLabel } from '@/components/flies/FlyCard';
import { FlyPicture } from '@/components/flies/FlyPicture';
import { TutorialRow } from '@/components/learn/TutorialRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import type { MatchQuery } from '@/lib/domain/matching/matchFlies';
import { getNoTakeSuggestions } from '@/lib/domain/matching/suggestions';

export function NoTakeSuggestions({
  query,
}: {
  query: MatchQuery;
}): ReactElement {
  const suggestions = getNoTakeSuggestions(
    useCatalog(),
    useFlyInventory(),
    query
  );
  const canSeeSlots = useEntitlement().canUse('slots');

  return (
    <Section title="Still no takes?">
      <Card className="px-3 py-1">
        {suggestions.map((suggestion, index) => {
          const title = `${index + 1}. ${suggestion.title}`;
          if (suggestion.kind === 'tutorial') {
            return (
              <TutorialRow
                key={title}
                tutorialId={suggestion.tutorialId}
                title={title}
                subtitle={suggestion.detail}
              />
            );
          }
          const { fly, slot, detail } = suggestion;
          return (
            <ListRow
              key={title}
              title={title}
              subtitle={`${detail} Try ${getFlyLabel(fly, canSeeSlots ? slot : null)}.`}
              leading={<FlyPicture fly={fly} className="h-14 w-14" />}
              onPress={() => router.push(`/flies/${fly.id}`)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
