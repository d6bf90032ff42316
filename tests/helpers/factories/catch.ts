import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import seedrandom from 'seedrandom';

import type { FeedConditions } from '@/lib/domain/feeds/conditions';
import { moonPhaseSchema } from '@/lib/domain/moonPhase';
import {
  conditionFieldSchema,
  type Catch,
  type CatchFields,
} from '@/lib/domain/records/catch';
import { UNITS } from '@/lib/domain/units/units';
import type { RecordInput } from '@/lib/storage/recordChanges';

import { SAMPLE_RECORDS, SAMPLE_TIME } from '../sync/sampleRecords';

const GAUGE = { name: 'Madison River near Cameron, MT', distanceKm: 12.4 };
const AIRPORT = { name: 'Ennis/Big Sky Arpt, MT', distanceKm: 9.1 };

const [MIDGE, PHEASANT_TAIL, BUGGER, SPARKLE_DUN, CADDIS, RS2, ADAMS] = (
  [
    ['zebra-midge-black', 'Zebra Midge', 20, 'nymph_under_indicator'],
    ['pheasant-tail-brown', 'Pheasant Tail Nymph', 16, 'nymph_under_indicator'],
    ['woolly-bugger-olive', 'Woolly Bugger', 10, 'streamer'],
    ['sparkle-dun-olive', 'Sparkle Dun', 18, 'dry'],
    ['elk-hair-caddis-tan', 'Elk Hair Caddis', 14, 'dry'],
    ['rs2-gray', 'RS2', 20, 'emerger_in_film'],
    ['parachute-adams-gray', 'Parachute Adams', 16, 'dry'],
  ] as const
).map(([illustrationId, flyName, flyHookSize, presentation]) => ({
  flyId: `${illustrationId}-${flyHookSize}`,
  flyName,
  flyHookSize,
  presentation,
}));

/** The default is an 18-inch brown trout on a Sparkle Dun, at 3:30 PM on April 18, 2026, on `water-1`, with every condition `auto`. */
export function createCatch(changes: Partial<CatchFields> = {}): Catch {
  return {
    ...SAMPLE_RECORDS.catches,
    ...SPARKLE_DUN,
    userId: 'angler-1',
    updatedAt: SAMPLE_TIME,
    deletedAt: null,
    weightG: 1021,
    fieldSources: Object.fromEntries(
      conditionFieldSchema.options.map((field) => [field, 'auto'])
    ),
    fieldStations: {
      weather: AIRPORT,
      airTempC: AIRPORT,
      pressureHpa: AIRPORT,
      pressureTrend: AIRPORT,
      flowCfs: GAUGE,
      waterTempC: GAUGE,
    },
    ...changes,
  };
}

export function createCatchInput(
  changes: Partial<CatchFields> = {}
): RecordInput<'catches'> {
  return { collection: 'catches', fields: createCatch(changes) };
}

/** Returns `catchCount` varied catches from the two years before `SAMPLE_TIME`, on `water-1` and `water-2`. Every call gives the same ones. */
export function createCatchLog(catchCount: number): Catch[] {
  const random = seedrandom('catch log');
  const pickInteger = (limit: number): number => Math.floor(random() * limit);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[pickInteger(items.length)];
  const dayCount = Math.min(730, Math.ceil(catchCount / 4));

  return Array.from({ length: catchCount }, (_, index) => {
    const ageDays = Math.floor((pickInteger(dayCount) * 730) / dayCount);
    const minutesAfterSample = pickInteger(400) + pickInteger(400) - 500;
    const waterTempC = 6 + pickInteger(7) + pickInteger(6);
    const inches = 9 + pickInteger(7) + pickInteger(8);
    const ounces = Math.round(inches ** 3 / 160);
    return createCatch({
      ...pickItem(
        waterTempC < 12
          ? [MIDGE, MIDGE, MIDGE, MIDGE, PHEASANT_TAIL, RS2, BUGGER]
          : [CADDIS, CADDIS, CADDIS, SPARKLE_DUN, PHEASANT_TAIL, ADAMS]
      ),
      id: `catch-${index + 1}`,
      caughtAt:
        SAMPLE_TIME -
        (ageDays + 1) * millisecondsInDay +
        minutesAfterSample * millisecondsInMinute,
      lat: 45.2 + random() / 5,
      lon: -111.8 + random() / 10,
      waterBodyId: pickItem(['water-1', 'water-1', 'water-2']),
      species: pickItem([
        'Rainbow trout',
        'Rainbow trout',
        'Brown trout',
        'Brown trout',
        'Cutthroat trout',
        'Brook trout',
      ]),
      lengthMm: Math.round(inches * UNITS.inch.scale),
      weightG: inches < 17 ? null : Math.round(ounces * UNITS.ounce.scale),
      waterTempC: random() < 0.1 ? null : waterTempC,
      pressureTrend: pickItem([
        'rising',
        'steady',
        'steady',
        'falling',
        'falling',
        'falling',
      ] as const),
      moonPhase: pickItem(moonPhaseSchema.options),
      note: '',
    });
  });
}

export function createCatchLogInputs(
  catchCount: number
): RecordInput<'catches'>[] {
  return createCatchLog(catchCount).map(createCatchInput);
}

/** The conditions of a catch that was saved offline. */
export const UNFILLED_CONDITIONS: Partial<CatchFields> = {
  weather: null,
  airTempC: null,
  pressureHpa: null,
  pressureTrend: null,
  flowCfs: null,
  waterTempC: null,
  fieldSources: { moonPhase: 'auto' },
  fieldStations: {},
};

/** Every default reading differs from that of `createCatch`. */
export function createFeedConditions(
  changes: Partial<FeedConditions> = {}
): FeedConditions {
  return {
    weather: { status: 'available', value: 'Clear', station: AIRPORT },
    airTempC: { status: 'available', value: 15, station: AIRPORT },
    pressureHpa: { status: 'available', value: 1020, station: AIRPORT },
    pressureTrend: { status: 'available', value: 'rising', station: AIRPORT },
    flowCfs: { status: 'available', value: 900, station: GAUGE },
    waterTempC: { status: 'available', value: 11, station: GAUGE },
    ...changes,
  };
}
