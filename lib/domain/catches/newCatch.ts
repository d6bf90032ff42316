import { millisecondsInHour } from 'date-fns/constants';

import type { Presentation } from '../angling';
import type { Catch, CatchFields } from '../records/catch';
import { NO_LOCATION, NO_PHOTO } from '../records/fields';
import type { Fly } from '../records/flyBox';
import { getDeviceUtcOffsetMinutes } from '../time';
import { fillMoonPhase } from './conditions';
import { SPECIES_NAMES } from './species';

/** How long after a catch its fly is assumed to be still tied on. */
const CURRENT_FLY_DURATION_MS = 4 * millisecondsInHour;

type FlyFields = Pick<Catch, 'flyId' | 'flyName' | 'flyHookSize'>;

interface NewCatchOptions {
  id: string;
  now: number;
  earlierCatches: readonly Catch[];
  fly?: Fly;
  presentation?: Presentation;
}

export const NO_FLY: FlyFields = {
  flyId: null,
  flyName: null,
  flyHookSize: null,
};

export function getFlyFields({ id, name, hookSize }: Fly): FlyFields {
  return { flyId: id, flyName: name, flyHookSize: hookSize };
}

function findLatestCatch(catches: readonly Catch[]): Catch | undefined {
  return catches.reduce(
    (latest, record) => (record.caughtAt > latest.caughtAt ? record : latest),
    catches[0]
  );
}

function getCurrentFly(
  { now, fly, presentation }: NewCatchOptions,
  latestCatch: Catch | undefined
): FlyFields & Pick<Catch, 'presentation'> {
  if (fly)
    return {
      ...getFlyFields(fly),
      presentation: presentation ?? fly.presentationTypes[0],
    };
  if (!latestCatch || now - latestCatch.caughtAt > CURRENT_FLY_DURATION_MS)
    return { ...NO_FLY, presentation: null };

  const { flyId, flyName, flyHookSize } = latestCatch;
  return {
    flyId,
    flyName,
    flyHookSize,
    presentation: latestCatch.presentation,
  };
}

/** Returns a catch at `now` that is valid as it is, with the species of the latest catch. */
export function createNewCatch(options: NewCatchOptions): CatchFields {
  const { id, now, earlierCatches } = options;
  const latestCatch = findLatestCatch(earlierCatches);
  return fillMoonPhase({
    ...NO_LOCATION,
    ...NO_PHOTO,
    ...getCurrentFly(options, latestCatch),
    id,
    caughtAt: now,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(now),
    species: latestCatch?.species ?? SPECIES_NAMES[0],
    lengthMm: null,
    weightG: null,
    note: '',
    weather: null,
    airTempC: null,
    pressureHpa: null,
    pressureTrend: null,
    flowCfs: null,
    waterTempC: null,
    moonPhase: null,
    fieldSources: {},
    fieldStations: {},
  });
}
