import { CHAR_SPECIES } from './fish/charSpecies';
import { drawFish } from './fish/drawFish';
import { OTHER_SPECIES } from './fish/otherSpecies';
import { SEA_RUN_SPECIES } from './fish/seaRunSpecies';
import { SUNFISH_SPECIES } from './fish/sunfishSpecies';
import { TROUT_SPECIES } from './fish/troutSpecies';
import { drawHomeHero } from './landscapes/homeHero';
import { drawPaywall } from './landscapes/paywall';
import { drawLearnTile, drawMapTile } from './landscapes/tiles';
import { drawWelcome } from './landscapes/welcome';
import { RISE_DRAWINGS } from './rises/riseDrawings';
import { drawCamera, drawEmptySearch } from './states/equipmentStates';
import { drawError } from './states/errorState';
import { drawEmptyFlyBox, drawKit, drawLocked } from './states/flyBoxStates';
import {
  drawEmptyAnalytics,
  drawEmptyCatchLog,
  drawEmptyHatchLog,
} from './states/journalStates';
import { drawEmptyMap, drawLocation } from './states/mapStates';
import { drawOffline } from './states/offlineState';
import { drawEmptyWater, drawSynced } from './states/riverStates';
import { positionDrawing } from './svg';

interface Illustration {
  name: string;
  width: number;
  height: number;
  drawContent: () => string;
}

export interface Collection {
  directoryName: string;
  exportName: string;
  illustrations: Illustration[];
}

const SPECIES = {
  ...TROUT_SPECIES,
  ...CHAR_SPECIES,
  ...SEA_RUN_SPECIES,
  ...SUNFISH_SPECIES,
  ...OTHER_SPECIES,
};

function createIllustrations(
  width: number,
  height: number,
  drawings: Record<string, () => string>
): Illustration[] {
  return Object.entries(drawings).map(([name, drawContent]) => ({
    name,
    width,
    height,
    drawContent,
  }));
}

export const COLLECTIONS: Collection[] = [
  {
    directoryName: 'fish',
    exportName: 'FISH_ILLUSTRATIONS',
    illustrations: Object.entries(SPECIES).map(([name, species]) => ({
      name,
      width: 720,
      height: 360,
      drawContent: (): string => positionDrawing(drawFish(species), [360, 180]),
    })),
  },
  {
    directoryName: 'rises',
    exportName: 'RISE_ILLUSTRATIONS',
    illustrations: createIllustrations(600, 480, RISE_DRAWINGS),
  },
  {
    directoryName: 'scenes',
    exportName: 'SCENE_ILLUSTRATIONS',
    illustrations: [
      {
        name: 'home-hero',
        width: 1170,
        height: 900,
        drawContent: drawHomeHero,
      },
      { name: 'welcome', width: 1170, height: 1500, drawContent: drawWelcome },
      { name: 'paywall', width: 1170, height: 660, drawContent: drawPaywall },
      ...createIllustrations(600, 240, {
        'tile-map': drawMapTile,
        'tile-learn': drawLearnTile,
      }),
      ...createIllustrations(600, 450, {
        'empty-hatch-log': drawEmptyHatchLog,
        'empty-catch-log': drawEmptyCatchLog,
        'empty-fly-box': drawEmptyFlyBox,
        'empty-analytics': drawEmptyAnalytics,
        'empty-search': drawEmptySearch,
        'empty-map': drawEmptyMap,
        'empty-water': drawEmptyWater,
        kit: drawKit,
        offline: drawOffline,
        synced: drawSynced,
        error: drawError,
        camera: drawCamera,
        location: drawLocation,
        locked: drawLocked,
      }),
    ],
  },
];
