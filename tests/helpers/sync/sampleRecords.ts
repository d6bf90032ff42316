import type { CollectionName } from '@/lib/domain/records/collections';
import {
  getPhotoPath,
  NO_PHOTO,
  type PhotoFields,
} from '@/lib/domain/records/fields';
import type { RecordFields, RecordInput } from '@/lib/storage/recordChanges';

export const SAMPLE_TIME = Date.UTC(2026, 3, 18, 21, 30);

const LOCATION = {
  lat: 45.3467,
  lon: -111.7297,
  accuracyM: 8,
  waterBodyId: 'water-1',
};
const GAUGE = { name: 'Madison River near Cameron', distanceKm: 12.4 };
const AIRPORT = { name: 'Ennis Big Sky Airport', distanceKm: 9.1 };

/** One valid record of each collection. */
export const SAMPLE_RECORDS: { [Name in CollectionName]: RecordFields<Name> } =
  {
    identifications: {
      id: 'identification-1',
      ...NO_PHOTO,
      method: 'photo',
      candidates: [
        { insectId: 'mayfly', stage: 'dun', confidence: 0.82 },
        { insectId: 'caddis', stage: 'adult', confidence: 0.1 },
        { insectId: 'midge', stage: 'adult', confidence: 0.03 },
      ],
      chosenInsectId: 'mayfly',
      chosenStage: 'dun',
      hookSize: 18,
      color: 'olive',
      createdAt: SAMPLE_TIME,
      utcOffsetMinutes: -360,
    },
    hatches: {
      id: 'hatch-1',
      ...LOCATION,
      identificationId: 'identification-1',
      observedAt: SAMPLE_TIME,
      utcOffsetMinutes: -360,
      note: 'Heavy in the tailout',
    },
    matches: {
      id: 'match-1',
      hatchId: 'hatch-1',
      riseType: 'sipping',
      presentation: 'dry',
      flyIds: ['fly-1'],
      flySnapshots: [{ name: 'Olive Cripple', hookSize: 18 }],
      createdAt: SAMPLE_TIME,
      utcOffsetMinutes: -360,
    },
    catches: {
      id: 'catch-1',
      ...LOCATION,
      ...NO_PHOTO,
      caughtAt: SAMPLE_TIME,
      utcOffsetMinutes: -360,
      species: 'Brown trout',
      weightG: 910,
      lengthMm: 457,
      flyId: 'fly-1',
      flyName: 'Olive Cripple',
      flyHookSize: 18,
      presentation: 'dry',
      note: 'Under the willows',
      weather: 'Overcast',
      airTempC: 9.5,
      pressureHpa: 1012.4,
      pressureTrend: 'falling',
      flowCfs: 1250,
      waterTempC: 8,
      moonPhase: 'new',
      fieldSources: {
        weather: 'auto',
        pressureHpa: 'auto',
        flowCfs: 'auto',
        waterTempC: 'manual',
      },
      fieldStations: { weather: AIRPORT, pressureHpa: AIRPORT, flowCfs: GAUGE },
    },
    flies: {
      id: 'fly-1',
      ...NO_PHOTO,
      owner: 'user',
      name: 'Olive Cripple',
      type: 'dry',
      hookSize: 18,
      color: 'olive',
      patternDescription: 'Deer hair wing over a trailing shuck',
      presentation: 'Dead drift',
      presentationTypes: ['dry'],
      conditions: 'Cloudy afternoons',
      rigging: '6X',
      matchesInsect: [{ insectId: 'mayfly', stage: 'dun' }],
      patternId: null,
      illustrationId: null,
    },
    flyBoxes: {
      id: 'box-1',
      name: 'Chest pack',
      rowCount: 4,
      columnCount: 6,
      createdAt: SAMPLE_TIME,
    },
    flyInventory: {
      id: 'box-1_A_1',
      boxId: 'box-1',
      row: 'A',
      col: 1,
      flyId: 'fly-1',
      count: 3,
    },
    waterBodies: {
      id: 'water-1',
      name: 'Madison River',
      lat: LOCATION.lat,
      lon: LOCATION.lon,
      flowStationId: 'USGS-06040000',
      flowStationName: GAUGE.name,
    },
  };

export function createPhotoFields(photoKey: string): PhotoFields {
  return { photoUri: getPhotoPath(photoKey), photoRemoteKey: photoKey };
}

export function createCatchInputs(count: number): RecordInput<'catches'>[] {
  return Array.from({ length: count }, (_, index) => ({
    collection: 'catches',
    fields: { ...SAMPLE_RECORDS.catches, id: `catch-${index + 1}` },
  }));
}
