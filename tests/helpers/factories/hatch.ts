import { millisecondsInHour } from 'date-fns/constants';

import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import type { RiseType } from '@/lib/domain/angling';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { buildFlyInventory } from '@/lib/domain/flyBox/flyInventory';
import { getObservation } from '@/lib/domain/journal/identification';
import { matchFlies } from '@/lib/domain/matching/matchFlies';
import { createMatchFields } from '@/lib/hatches/createMatchFields';
import type { RecordFields, RecordInput } from '@/lib/storage/recordChanges';

import { SAMPLE_RECORDS, SAMPLE_TIME } from '../sync/sampleRecords';

const KIT_INVENTORY = buildFlyInventory({
  catalog: bundledCatalog,
  kitId: RISEFORM_KIT_ID,
  customBoxes: [],
  customFlies: [],
  inventoryEntries: [],
});

interface HatchOptions {
  id?: string;
  riseType?: RiseType;
  hatch?: Partial<RecordFields<'hatches'>>;
  identification?: Partial<RecordFields<'identifications'>>;
  match?: Partial<RecordFields<'matches'>>;
}

/** Returns the three records of one entry: by default a mayfly dun at 3:30 PM on April 18, 2026, on `water-1`. */
export function createHatchInputs({
  id = 'hatch-1',
  riseType = 'subsurface',
  ...changes
}: HatchOptions = {}): [
  RecordInput<'identifications'>,
  RecordInput<'hatches'>,
  RecordInput<'matches'>,
] {
  const identification = {
    ...SAMPLE_RECORDS.identifications,
    id,
    ...changes.identification,
  };
  const hatch = {
    ...SAMPLE_RECORDS.hatches,
    id,
    identificationId: id,
    ...changes.hatch,
  };
  const result = matchFlies(bundledCatalog, KIT_INVENTORY, {
    ...getObservation(identification),
    riseType,
  });
  const match = {
    ...createMatchFields(
      id,
      { riseType, result, latestMatch: undefined },
      hatch.observedAt
    ),
    id: `${id}-match`,
    utcOffsetMinutes: hatch.utcOffsetMinutes,
    ...changes.match,
  };
  return [
    { collection: 'identifications', fields: identification },
    { collection: 'hatches', fields: hatch },
    { collection: 'matches', fields: match },
  ];
}

/** Returns `hatchCount` entries, eight hours apart and in no date order. */
export function createHatchLogInputs(hatchCount: number): RecordInput[] {
  const [identification, hatch, match] = createHatchInputs();
  const shuffleMultiplier = 7919;

  return Array.from({ length: hatchCount }, (_, index): RecordInput[] => {
    const id = `hatch-${index + 1}`;
    const observedAt =
      SAMPLE_TIME -
      ((index * shuffleMultiplier) % hatchCount) * 8 * millisecondsInHour;
    return [
      { ...identification, fields: { ...identification.fields, id } },
      {
        ...hatch,
        fields: { ...hatch.fields, id, identificationId: id, observedAt },
      },
      { ...match, fields: { ...match.fields, id: `${id}-match`, hatchId: id } },
    ];
  }).flat();
}
