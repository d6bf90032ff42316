import {
  feedConditionsSchema,
  type ConditionsRequest,
  type FeedConditions,
} from '../feeds/conditions';
import { getMoonPhase } from '../moonPhase';
import { getPosition } from '../position';
import type {
  CatchFields,
  ConditionField,
  SourceStation,
} from '../records/catch';
import type { WaterBody } from '../records/waterBody';

export type ConditionTag = 'auto' | 'manual' | 'unavailable';

interface Condition {
  value: CatchFields[ConditionField];
  /** Omitted for a field that awaits auto-fill. */
  source?: 'auto' | 'manual';
  station?: SourceStation;
}

const FEED_FIELDS = feedConditionsSchema.keyof().options;

export function getConditionTag(
  record: CatchFields,
  field: ConditionField
): ConditionTag {
  if (record.fieldSources[field] === 'manual') return 'manual';
  return record[field] === null ? 'unavailable' : 'auto';
}

export function setCondition(
  record: CatchFields,
  field: ConditionField,
  { value, source, station }: Condition
): CatchFields {
  const fieldSources = { ...record.fieldSources, [field]: source };
  const fieldStations = { ...record.fieldStations, [field]: station };
  // Firestore rejects undefined values.
  if (!source) delete fieldSources[field];
  if (!station) delete fieldStations[field];
  return { ...record, [field]: value, fieldSources, fieldStations };
}

export function needsAutoFill({ fieldSources }: CatchFields): boolean {
  return FEED_FIELDS.some((field) => !fieldSources[field]);
}

/** Returns null for a catch with no pin. */
export function getConditionsRequest(
  record: CatchFields,
  waters: readonly WaterBody[]
): ConditionsRequest | null {
  const position = getPosition(record);
  const water = waters.find(({ id }) => id === record.waterBodyId);
  return (
    position && {
      ...position,
      instant: record.caughtAt,
      flowStationId: water?.flowStationId ?? null,
    }
  );
}

/** Returns true when two versions of a catch have the same time, position and flow station. */
export function canShareConditions(
  left: CatchFields,
  right: CatchFields,
  waters: readonly WaterBody[]
): boolean {
  return (
    left.caughtAt === right.caughtAt &&
    JSON.stringify(getConditionsRequest(left, waters)) ===
      JSON.stringify(getConditionsRequest(right, waters))
  );
}

/** Fills the fields that have no source, except where the feed failed. Returns `record` itself when there is none. */
export function fillConditions(
  record: CatchFields,
  feed: FeedConditions
): CatchFields {
  let filledRecord = record;
  for (const field of FEED_FIELDS) {
    const result = feed[field];
    if (record.fieldSources[field] || result.status === 'failed') continue;
    const reading = result.status === 'available' ? result : { value: null };
    filledRecord = setCondition(filledRecord, field, {
      ...reading,
      source: 'auto',
    });
  }
  return filledRecord;
}

export function fillMoonPhase(record: CatchFields): CatchFields {
  if (record.fieldSources.moonPhase) return record;
  return setCondition(record, 'moonPhase', {
    value: getMoonPhase(record.caughtAt),
    source: 'auto',
  });
}
