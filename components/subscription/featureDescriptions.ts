import { FISH_ILLUSTRATIONS } from '@/assets/illustrations/fish';
import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import type { PaidFeature } from '@/lib/domain/subscription/paidFeature';

interface FeatureDescription {
  /** The paywall's title when this feature opened it. */
  headline: string;
  title: string;
  summary: string;
  picture: number;
  unlockLabel: string;
}

export const FEATURE_DESCRIPTIONS: Record<PaidFeature, FeatureDescription> = {
  identify: {
    headline: 'Match every hatch',
    title: 'Unlimited identifications',
    summary: 'By photo or by hand, offline',
    picture: INSECT_THUMBNAILS['mayfly-dun'],
    unlockLabel: 'Unlock identifications',
  },
  secondOpinion: {
    headline: 'Get a second opinion',
    title: 'Second opinions',
    summary: 'A closer look at tricky photos',
    picture: INSECT_THUMBNAILS['stonefly-nymph'],
    unlockLabel: 'Unlock second opinions',
  },
  slots: {
    headline: 'Go straight to the fly',
    title: 'The exact slot',
    summary: 'Box, row and slot for each fly',
    picture: FLY_ILLUSTRATIONS['sparkle-dun-olive'],
    unlockLabel: 'Unlock Find in box',
  },
  hatchLog: {
    headline: 'Remember every hatch',
    title: 'Your own Hatch Log',
    summary: 'Save a hatch, re-match it later',
    picture: SCENE_ILLUSTRATIONS['empty-hatch-log'],
    unlockLabel: 'Unlock the Hatch Log',
  },
  catchFilters: {
    headline: 'Find any fish you landed',
    title: 'Catch search and filters',
    summary: 'By species, fly or water',
    picture: FISH_ILLUSTRATIONS['brown-trout'],
    unlockLabel: 'Unlock search and filters',
  },
  analytics: {
    headline: 'See what catches fish',
    title: 'Catch analytics',
    summary: 'Your best flies and hours',
    picture: SCENE_ILLUSTRATIONS['empty-analytics'],
    unlockLabel: 'Unlock Analytics',
  },
  guideLayer: {
    headline: 'Know before you go',
    title: 'Reports from guides',
    summary: 'See what is hatching right now',
    picture: SCENE_ILLUSTRATIONS['empty-map'],
    unlockLabel: 'Unlock guide reports',
  },
  tutorials: {
    headline: 'Learn every knot and rig',
    title: 'Every tutorial',
    summary: 'Knots, rigs and seasonal tips',
    picture: SCENE_ILLUSTRATIONS['tile-learn'],
    unlockLabel: 'Unlock all tutorials',
  },
};
