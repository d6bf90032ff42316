import {
  getCellBounds,
  getCellId,
  listCellIds,
  type Bounds,
} from '@/lib/domain/feeds/gridCell';
import { containsPosition } from '@/lib/domain/map/bounds';
import type { Position } from '@/lib/domain/position';

import {
  MONTANA_AIRPORTS,
  MONTANA_GAUGES,
  type MockAirport,
  type MockGauge,
} from './montanaSites';

/** The contiguous states, Alaska, Hawaii and Puerto Rico. */
const COVERED_CELL_IDS = [
  { south: 24, west: -125, north: 48, east: -67 },
  { south: 54, west: -168, north: 70, east: -130 },
  { south: 18, west: -161, north: 22, east: -155 },
  { south: 17, west: -68, north: 18, east: -65 },
].flatMap(listCellIds);

const STREAM_NAMES = [
  'WILLOW C',
  'ELK R',
  'BEAVER C',
  'CEDAR R',
  'ROCK C',
  'PINE R',
  'SPRING C',
  'BLUE R',
  'OTTER C',
  'BEAR R',
  'TROUT C',
];
const TOWN_NAMES = [
  'Fairview',
  'Riverton',
  'Millbrook',
  'Ashland',
  'Granite',
  'Lakeside',
  'Clayton',
];

/** Identifies a cell in generated IDs, and varies its names and values. */
function getCellNumber(cellId: string): number {
  const { south, west } = getCellBounds(cellId);
  return south * 1000 - west;
}

/** Returns a 3 × 3 grid of gauges. Those at even indexes also measure temperature. */
function generateGauges(cellId: string): MockGauge[] {
  const { south, west } = getCellBounds(cellId);
  return Array.from({ length: 9 }, (_, index) => {
    const siteNumber = getCellNumber(cellId) * 10 + index;
    return {
      id: `USGS-99${siteNumber}`,
      name: `${STREAM_NAMES[siteNumber % STREAM_NAMES.length]} NR ${TOWN_NAMES[siteNumber % TOWN_NAMES.length].toUpperCase()}`,
      lat:
        south +
        (Math.floor(index / 3) + 0.5) / 3 +
        0.07 * Math.sin(siteNumber * 7),
      lon: west + ((index % 3) + 0.5) / 3 + 0.07 * Math.sin(siteNumber * 11),
      meanFlowCfs: 60 + ((siteNumber * 397) % 1900),
      hasTemperature: index % 2 === 0,
    };
  });
}

function generateAirports(cellId: string): MockAirport[] {
  const { south, west } = getCellBounds(cellId);
  const cellNumber = getCellNumber(cellId);
  return [
    {
      icaoId: cellNumber.toString(36).toUpperCase().padStart(4, 'K'),
      name: `${TOWN_NAMES[cellNumber % TOWN_NAMES.length]} Muni`,
      lat: south + 0.55,
      lon: west + 0.45,
    },
  ];
}

/** Returns `namedSites`, and generated sites for every covered cell that has none. */
function fillCoverage<Site extends Position>(
  namedSites: Site[],
  generateSites: (cellId: string) => Site[]
): Site[] {
  const namedCellIds = namedSites.map(getCellId);
  const emptyCellIds = COVERED_CELL_IDS.filter(
    (cellId) => !namedCellIds.includes(cellId)
  );
  return [...namedSites, ...emptyCellIds.flatMap(generateSites)];
}

export const MOCK_GAUGES = fillCoverage(MONTANA_GAUGES, generateGauges);
export const MOCK_AIRPORTS = fillCoverage(MONTANA_AIRPORTS, generateAirports);

export function listSitesInBounds<Site extends Position>(
  sites: Site[],
  bounds: Bounds
): Site[] {
  return sites.filter((site) => containsPosition(bounds, site));
}
