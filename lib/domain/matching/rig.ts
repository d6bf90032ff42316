import type { Presentation } from '../angling';
import { getPresentationGuide } from '../catalog/adviceLookup';
import type { Catalog } from '../catalog/catalog';
import type { PresentationGuide } from '../catalog/presentationGuide';

const HOOK_SIZE_PER_TIPPET_RATING = 3;
const MAX_LARGE_HOOK_SIZE = 10;
const MAX_MEDIUM_HOOK_SIZE = 16;

export interface Rig {
  headline: string;
  castingTip: string;
  leader: string;
  tippet: string;
  depth: string;
  tutorialId: string;
}

function getLeader({ leaders }: PresentationGuide, hookSize: number): string {
  if (hookSize <= MAX_LARGE_HOOK_SIZE) {
    return leaders.large;
  }
  return hookSize <= MAX_MEDIUM_HOOK_SIZE ? leaders.medium : leaders.small;
}

/** The X rating is `hookSize` divided by 3, limited to `guide.maxTippetRating`. */
function getTippet(guide: PresentationGuide, hookSize: number): string {
  const rating = Math.round(hookSize / HOOK_SIZE_PER_TIPPET_RATING);
  return `${Math.min(rating, guide.maxTippetRating)}X`;
}

export function getRig(
  catalog: Catalog,
  presentation: Presentation,
  hookSize: number
): Rig {
  const guide = getPresentationGuide(catalog, presentation);
  return {
    headline: guide.headline,
    castingTip: guide.castingTip,
    leader: getLeader(guide, hookSize),
    tippet: getTippet(guide, hookSize),
    depth: guide.depth,
    tutorialId: guide.tutorialId,
  };
}
