// Generated file. Do not edit.
import homeHeroWebp from './home-hero.webp';
import welcomeWebp from './welcome.webp';
import paywallWebp from './paywall.webp';
import tileMapWebp from './tile-map.webp';
import tileLearnWebp from './tile-learn.webp';
import emptyHatchLogWebp from './empty-hatch-log.webp';
import emptyCatchLogWebp from './empty-catch-log.webp';
import emptyFlyBoxWebp from './empty-fly-box.webp';
import emptyAnalyticsWebp from './empty-analytics.webp';
import emptySearchWebp from './empty-search.webp';
import emptyMapWebp from './empty-map.webp';
import emptyWaterWebp from './empty-water.webp';
import kitWebp from './kit.webp';
import offlineWebp from './offline.webp';
import syncedWebp from './synced.webp';
import errorWebp from './error.webp';
import cameraWebp from './camera.webp';
import locationWebp from './location.webp';
import lockedWebp from './locked.webp';

export const SCENE_ILLUSTRATIONS: Record<string, number> = {
  'home-hero': homeHeroWebp,
  welcome: welcomeWebp,
  paywall: paywallWebp,
  'tile-map': tileMapWebp,
  'tile-learn': tileLearnWebp,
  'empty-hatch-log': emptyHatchLogWebp,
  'empty-catch-log': emptyCatchLogWebp,
  'empty-fly-box': emptyFlyBoxWebp,
  'empty-analytics': emptyAnalyticsWebp,
  'empty-search': emptySearchWebp,
  'empty-map': emptyMapWebp,
  'empty-water': emptyWaterWebp,
  kit: kitWebp,
  offline: offlineWebp,
  synced: syncedWebp,
  error: errorWebp,
  camera: cameraWebp,
  location: locationWebp,
  locked: lockedWebp,
};
