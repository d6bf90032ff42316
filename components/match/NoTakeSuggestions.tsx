import { memo, type ReactElement } from 'react';

import { TutorialRow } from '@/components/learn/TutorialRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import type { MatchQuery } from '@/lib/domain/matching/matchFlies';
import { getNoTakeSuggestions } from '@/lib/domain/matching/suggestions';

import { SuggestedFlyRow } from './SuggestedFlyRow';

export const NoTakeSuggestions = memo(function NoTakeSuggestions({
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
      {suggestions.map((suggestion, index) => {
        const title = `${index + 1}. ${suggestion.title}`;
        return (
          <Card key={title} className="px-3 py-1">
            {suggestion.kind === 'tutorial' ? (
              <TutorialRow
                tutorialId={suggestion.tutorialId}
                title={title}
                subtitle={suggestion.detail}
              />
            ) : (
              <SuggestedFlyRow
                title={title}
                detail={suggestion.detail}
                fly={suggestion.fly}
                slot={canSeeSlots ? suggestion.slot : null}
              />
            )}
          </Card>
        );
      })}
    </Section>
  );
});
