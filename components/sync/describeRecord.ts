import { INSECT_ILLUSTRATIONS } from '@/assets/illustrations/insects';
import { RISE_ILLUSTRATIONS } from '@/assets/illustrations/rises';
import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { getSpeciesPicture } from '@/components/catches/getSpeciesPicture';
import { PRESENTATION_LABELS } from '@/lib/domain/angling';
import type { Catalog } from '@/lib/domain/catalog/catalog';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import type { CollectionName } from '@/lib/domain/records/collections';
import type { Identification } from '@/lib/domain/records/hatch';
import { getSpecimenKey } from '@/lib/domain/specimen';
import type { RecordEntry, RecordVersion } from '@/lib/storage/storedValues';

interface RecordDescription {
  kind: string;
  title: string;
  illustration: number;
}

const COLLECTION_DEFAULTS: Record<
  CollectionName,
  { kind: string; scene: string }
> = {
  identifications: { kind: 'Identification', scene: 'empty-search' },
  hatches: { kind: 'Hatch', scene: 'empty-hatch-log' },
  matches: { kind: 'Match', scene: 'empty-hatch-log' },
  catches: { kind: 'Catch', scene: 'empty-catch-log' },
  flies: { kind: 'Fly', scene: 'kit' },
  flyBoxes: { kind: 'Fly box', scene: 'empty-fly-box' },
  flyInventory: { kind: 'Fly box slot', scene: 'kit' },
  waterBodies: { kind: 'Water', scene: 'empty-water' },
};

function describeContent(
  catalog: Catalog,
  record: RecordVersion
): Partial<RecordDescription> {
  if ('chosenInsectId' in record) {
    const specimen = {
      insectId: record.chosenInsectId,
      stage: record.chosenStage,
    };
    return {
      title: formatSpecimen(catalog, specimen),
      illustration: INSECT_ILLUSTRATIONS[getSpecimenKey(specimen)],
    };
  }
  if ('riseType' in record) {
    return {
      title: PRESENTATION_LABELS[record.presentation],
      illustration: RISE_ILLUSTRATIONS[record.riseType],
    };
  }
  if ('species' in record) {
    return {
      title: record.species,
      illustration: getSpeciesPicture(record.species),
    };
  }
  if ('row' in record)
    return { title: `Row ${record.row}, slot ${record.col}` };
  return 'name' in record ? { title: record.name } : {};
}

/** A hatch takes its title and picture from `hatchIdentification`. */
export function describeRecord(
  catalog: Catalog,
  { collection, record }: RecordEntry,
  hatchIdentification: Identification | undefined
): RecordDescription {
  const { kind, scene } = COLLECTION_DEFAULTS[collection];
  return {
    kind,
    title: record.deletedAt === null ? kind : `Deleted ${kind.toLowerCase()}`,
    illustration: SCENE_ILLUSTRATIONS[scene],
    ...describeContent(catalog, hatchIdentification ?? record),
  };
}
