import { useMemo, useState, type ReactElement } from 'react';

import { LogCatchButton } from '@/components/catches/LogCatchButton';
import { WarmWaterBanner } from '@/components/catches/WarmWaterBanner';
import { SaveHatchButton } from '@/components/hatches/SaveHatchButton';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useProbableHatch, useWaterReading } from '@/hooks/useHatchConditions';
import { useIdentification } from '@/hooks/useIdentification';
import { useIdentifyState } from '@/hooks/useIdentifyFlow';
import { useNow } from '@/hooks/useNow';
import { matchFlies, type MatchQuery } from '@/lib/domain/matching/matchFlies';
import { isOldPhoto } from '@/lib/domain/photoMetadata';

import { MatchChips } from './MatchChips';
import { MatchedFlies } from './MatchedFlies';
import { MatchSummary } from './MatchSummary';
import { NoTakeSuggestions } from './NoTakeSuggestions';
import { RigCard } from './RigCard';

export function MatchScreen({
  initialQuery,
}: {
  initialQuery: MatchQuery;
}): ReactElement {
  const catalog = useCatalog();
  const inventory = useFlyInventory();
  const [chosenQuery, setChosenQuery] = useState(initialQuery);
  const { photo } = useIdentifyState();
  const now = useNow();
  const probableToday = useProbableHatch(chosenQuery);
  // Today's hatches do not predict the size or color of an insect in an old photo.
  const probable = isOldPhoto(photo?.metadata ?? null, now)
    ? null
    : probableToday;
  const waterTempC = useWaterReading()?.waterTempC ?? null;
  const { hookSize, color } = probable ?? chosenQuery;
  const query = useMemo(
    () => ({ ...chosenQuery, hookSize, color }),
    [chosenQuery, color, hookSize]
  );
  const identification = useIdentification(query);

  const result = useMemo(
    () => matchFlies(catalog, inventory, query),
    [catalog, inventory, query]
  );
  const { topFlyPresentation } = result;
  const topFly = result.flies[0].fly;

  return (
    <Screen
      title="Your match"
      footer={
        <SaveHatchButton
          identification={identification}
          photo={photo}
          riseType={query.riseType}
          result={result}
        />
      }
    >
      <WarmWaterBanner waterTempC={waterTempC} />
      <MatchSummary
        observation={query}
        probableHatch={probable?.hatch}
        result={result}
      />
      <MatchChips
        query={query}
        onChange={(changes) => setChosenQuery({ ...chosenQuery, ...changes })}
      />
      <RecordsGate subject="your fly box">
        <MatchedFlies flies={result.flies} />
        <Section title="How to rig it">
          <RigCard fly={topFly} presentation={topFlyPresentation} />
        </Section>
        <LogCatchButton
          flyId={topFly.id}
          presentation={topFlyPresentation}
          variant="secondary"
        />
        <NoTakeSuggestions query={query} />
      </RecordsGate>
    </Screen>
  );
}
