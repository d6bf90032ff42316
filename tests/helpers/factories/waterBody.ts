import type { RecordFields, RecordInput } from '@/lib/storage/recordChanges';

/** The default water is about 1 km from the fake GPS position. */
export function createWaterInput(
  changes: Partial<RecordFields<'waterBodies'>> = {}
): RecordInput<'waterBodies'> {
  return {
    collection: 'waterBodies',
    fields: {
      id: 'water-1',
      name: 'Madison River',
      lat: 45.2421,
      lon: -111.7516,
      flowStationId: null,
      flowStationName: null,
      ...changes,
    },
  };
}
