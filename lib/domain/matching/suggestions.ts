import type { Presentation } from '../angling';
import type { Advice } from '../catalog/advice';
import { getAdvice, getPresentationGuide } from '../catalog/adviceLookup';
import type { Catalog } from '../catalog/catalog';
import type { NoTakeStep } from '../catalog/presentationGuide';
import type { FlyInventory } from '../flyBox/flyInventory';
import { ALL_SPECIMENS } from '../specimen';
import type { MatchQuery } from './matchFlies';
import { isSamePattern, type MatchedFly, rankFlies } from './rankFlies';

type TutorialStep = Extract<NoTakeStep, { kind: 'tutorial' }>;
type FlyStep = Exclude<NoTakeStep, TutorialStep>;

interface FlySuggestion extends MatchedFly {
  kind: 'fly';
  title: string;
  detail: string;
}

export type Suggestion = FlySuggestion | TutorialStep;

/** Returns advice for `presentation` that covers every stage of the imitated insects. */
function changePresentation(
  advice: Advice,
  presentation: Presentation
): Advice {
  const insectIds = advice.imitatedSpecimens.map(({ insectId }) => insectId);
  return {
    ...advice,
    presentations: [presentation],
    imitatedSpecimens: ALL_SPECIMENS.filter(({ insectId }) =>
      insectIds.includes(insectId)
    ),
    preferredPatternIds: [],
  };
}

/**
 * Returns the "Still no takes?" steps for the match of `query`, in order.
 * A step is omitted when it has no fly that differs from the earlier ones.
 */
export function getNoTakeSuggestions(
  catalog: Catalog,
  inventory: FlyInventory,
  query: MatchQuery
): Suggestion[] {
  const advice = getAdvice(catalog, query.specimen, query.riseType);
  const [presentation] = advice.presentations;
  const rankedFlies = rankFlies(inventory, advice, query);
  const firstFly = rankedFlies[0].fly;
  const usedFlies = [firstFly];

  function listCandidates(step: FlyStep): MatchedFly[] {
    switch (step.kind) {
      case 'smaller_fly':
        return rankedFlies.filter(
          ({ fly }) => fly.hookSize > firstFly.hookSize
        );
      case 'other_pattern':
        return rankedFlies.filter(
          ({ fly }) => !usedFlies.some((usedFly) => isSamePattern(fly, usedFly))
        );
      case 'other_presentation': {
        const stepAdvice = changePresentation(advice, step.presentation);
        const hookSize = query.hookSize ?? firstFly.hookSize;
        return rankFlies(inventory, stepAdvice, { ...query, hookSize }).filter(
          ({ fly }) => !fly.presentationTypes.includes(presentation)
        );
      }
    }
  }

  const suggestions: Suggestion[] = [];
  for (const step of getPresentationGuide(catalog, presentation).noTakeSteps) {
    if (step.kind === 'tutorial') {
      suggestions.push(step);
      continue;
    }
    const match = listCandidates(step).find(
      ({ fly }) => !usedFlies.includes(fly)
    );
    if (match) {
      usedFlies.push(match.fly);
      suggestions.push({
        kind: 'fly',
        title: step.title,
        detail: step.detail,
        fly: match.fly,
        slot: match.slot,
      });
    }
  }
  return suggestions;
}
