import './emulatorEnvironment';

import { millisecondsInHour } from 'date-fns/constants';

import { saveReport } from '@/functions/src/reports/reportDocuments';
import { createGuideReport } from '@/lib/domain/reports/guideReport';

import { LOGIN_NAMES } from '../logins';

const SAMPLE_REPORTS = [
  {
    insectId: 'mayfly',
    stage: 'dun',
    intensity: 'heavy',
    lat: 44.99,
    lon: -111.65,
    ageHours: 2,
    note: 'Olives from noon until about 3, best under cloud. Fish are sipping in the soft water along the banks.',
  },
  {
    insectId: 'caddis',
    stage: 'adult',
    intensity: 'moderate',
    lat: 45.58,
    lon: -111.59,
    ageHours: 19,
    note: 'Splashy rises in the last hour of light.',
  },
  {
    insectId: 'midge',
    stage: 'emerger',
    intensity: 'light',
    lat: 44.84,
    lon: -111.42,
    ageHours: 27,
    note: '',
  },
  {
    insectId: 'stonefly',
    stage: 'nymph',
    intensity: 'moderate',
    lat: 45.27,
    lon: -111.25,
    ageHours: 50,
    note: 'Nymphs are moving to the edges. Fish tight to the bank.',
  },
  {
    insectId: 'mayfly',
    stage: 'spinner',
    intensity: 'heavy',
    lat: 41.95,
    lon: -75.29,
    ageHours: 15,
    note: 'Rusty spinners at dusk in the long pools.',
  },
  {
    insectId: 'midge',
    stage: 'adult',
    intensity: 'heavy',
    lat: 36.81,
    lon: -107.63,
    ageHours: 5,
    note: 'Clusters on the flats by late morning.',
  },
] as const;

/** Stores reports by the `guide` test login, most of them around the fake location. */
export async function seedGuideReports(): Promise<void> {
  const reporter = { userId: 'guide', displayName: LOGIN_NAMES.guide };
  const reports = SAMPLE_REPORTS.map(({ ageHours, ...fields }, index) =>
    createGuideReport(
      {
        ...fields,
        id: `sample-report-${index + 1}`,
        isExactPosition: false,
        observedAt: Date.now() - ageHours * millisecondsInHour,
      },
      reporter
    )
  );
  await Promise.all(reports.map(saveReport));
}
