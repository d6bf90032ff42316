// Stations around the fake location, with approximate positions and synthetic values.
import type { Position } from '@/lib/domain/position';

import montanaGauges from './montanaGauges.json';

export interface MockGauge extends Position {
  id: string;
  name: string;
  meanFlowCfs: number;
  hasTemperature: boolean;
  constantWaterTempC?: number;
  /** Makes every flow value null, with this qualifier. */
  flowQualifier?: string;
}

export interface MockAirport extends Position {
  icaoId: string;
  name: string;
}

export const MONTANA_GAUGES: MockGauge[] = montanaGauges;

export const MONTANA_AIRPORTS: MockAirport[] = [
  { icaoId: 'KEKS', name: 'Ennis/Big Sky Arpt, MT', lat: 45.27, lon: -111.65 },
  { icaoId: 'KBZN', name: 'Bozeman Intl, MT', lat: 45.79, lon: -111.16 },
  { icaoId: 'KDLN', name: 'Dillon Arpt, MT', lat: 45.26, lon: -112.55 },
  { icaoId: 'KWYS', name: 'West Yellowstone, MT', lat: 44.68, lon: -111.12 },
];
