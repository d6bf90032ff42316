import type { Scenario } from '@/dev/scenario';

import { createCatchInput } from './factories/catch';

/** The time zone of these scenarios, which a browser test must also use. */
export const SCENARIO_TIME_ZONE =
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export const CATSKILLS_FIX = { lat: 41.93, lon: -74.91, accuracyM: 8 };
export const NEW_ZEALAND_FIX = { lat: -45, lon: 168, accuracyM: 8 };

/** Returns an offline scenario at 1 PM local time in `month`. The default location is in the Rockies. */
export function createAfternoonScenario(month: number): Scenario {
  return { isOnline: false, now: new Date(2026, month - 1, 18, 13).getTime() };
}

/** Adds a catch at the current time and location, with `waterTempC`. */
export function createRecentCatchScenario(
  month: number,
  waterTempC: number
): Scenario {
  const scenario = createAfternoonScenario(month);
  const record = createCatchInput({
    caughtAt: scenario.now,
    lat: 45.2331,
    lon: -111.7516,
    waterTempC,
  });
  return { ...scenario, records: [record] };
}
