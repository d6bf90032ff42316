import {
  bodyColorSchema,
  flyTypeSchema,
  presentationSchema,
  riseTypeSchema,
} from '@/lib/domain/angling';
import { moonPhaseSchema } from '@/lib/domain/moonPhase';
import {
  conditionFieldSchema,
  pressureTrendSchema,
} from '@/lib/domain/records/catch';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';

const createRange = (min, max) => [min - 1, min, min + 0.5, max, max + 1];
const repeatValue = (value, count) => Array(count).fill(value);
const mapConditions = (value) =>
  Object.fromEntries(
    conditionFieldSchema.options.map((field) => [field, value])
  );

const IDS = ['', 'a/b', 'x'.repeat(128), 'x'.repeat(129)];
const NAMES = [
  '',
  '  ',
  'é'.repeat(80),
  '\u{1F41F}'.repeat(40),
  'x'.repeat(81),
];
const NOTES = ['', 'two\nlines', 'é'.repeat(4000), 'x'.repeat(4001)];
const INSTANTS = [-1, 0, 0.5];
const OFFSETS = createRange(-720, 840);
const HOOK_SIZES = createRange(1, 32);
const PRESENTATIONS = presentationSchema.options;
const POSITION = { lat: createRange(-90, 90), lon: createRange(-180, 180) };

const CANDIDATE = { insectId: 'scud', stage: 'any', confidence: 1 };
const SNAPSHOT = { name: 'Adams', hookSize: 14 };
const STATION = { name: 'Gauge', distanceKm: 0 };

/** The values at and beyond each limit of a field, by collection. */
export const BOUNDARY_VALUES = {
  identifications: {
    photoUri: ['photos/key.jpg', '../key.jpg', 'photos/key.png'],
    photoRemoteKey: IDS,
    method: ['manual'],
    candidates: [
      repeatValue(CANDIDATE, 3),
      repeatValue(CANDIDATE, 4),
      [CANDIDATE, CANDIDATE, { ...CANDIDATE, confidence: 1.1 }],
      [CANDIDATE, { ...CANDIDATE, confidence: -0.1 }],
      [{ ...CANDIDATE, stage: 'dun' }],
    ],
    hookSize: HOOK_SIZES,
    color: bodyColorSchema.options,
    createdAt: INSTANTS,
    utcOffsetMinutes: OFFSETS,
  },
  hatches: {
    ...POSITION,
    accuracyM: [-1, 0],
    observedAt: INSTANTS,
    updatedAt: INSTANTS,
    note: NOTES,
  },
  matches: {
    riseType: riseTypeSchema.options,
    presentation: PRESENTATIONS,
    flyIds: [
      repeatValue('fly', 5),
      repeatValue('fly', 6),
      [...repeatValue('fly', 4), 7],
    ],
    flySnapshots: [
      repeatValue(SNAPSHOT, 5),
      repeatValue(SNAPSHOT, 6),
      [{ ...SNAPSHOT, hookSize: 33 }],
      [{ ...SNAPSHOT, name: '' }],
    ],
  },
  catches: {
    species: NAMES,
    weightG: createRange(10, 30_000),
    lengthMm: createRange(50, 1500),
    flyHookSize: HOOK_SIZES,
    note: NOTES,
    airTempC: createRange(-60, 60),
    pressureHpa: createRange(870, 1085),
    pressureTrend: pressureTrendSchema.options,
    flowCfs: createRange(-1_000_000, 5_000_000),
    waterTempC: [...createRange(-2, 35), NaN],
    moonPhase: moonPhaseSchema.options,
    fieldSources: [
      mapConditions('auto'),
      { weather: 'guess' },
      { species: 'auto' },
    ],
    fieldStations: [
      mapConditions(STATION),
      { flowCfs: { ...STATION, distanceKm: -1 } },
      { species: STATION },
    ],
  },
  flies: {
    name: NAMES,
    type: flyTypeSchema.options,
    hookSize: HOOK_SIZES,
    patternDescription: NOTES,
    presentation: NOTES,
    conditions: NOTES,
    rigging: NOTES,
    presentationTypes: [PRESENTATIONS, repeatValue('dry', 6), ['trolled']],
    matchesInsect: [
      ALL_SPECIMENS,
      repeatValue(ALL_SPECIMENS[0], 25),
      [{ insectId: 'scud', stage: 'dun' }],
    ],
    owner: ['kit'],
  },
  flyBoxes: {
    name: NAMES,
    rowCount: createRange(1, 26),
    columnCount: createRange(1, 12),
  },
  flyInventory: {
    boxId: IDS,
    row: ['Z', 'a', 'AA'],
    col: createRange(1, 12),
    count: createRange(0, 99),
  },
  waterBodies: { ...POSITION, name: NAMES, flowStationId: IDS },
};
