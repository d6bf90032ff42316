import { conditionFieldSchema, type CatchFields } from '../records/catch';
import type { WaterBody } from '../records/waterBody';
import { getCatchFormValues, type ParsedCatchValues } from './catchForm';
import { canShareConditions, fillMoonPhase, setCondition } from './conditions';

/**
 * Applies only `changes`, so that a GPS fix or readings that arrived during editing survive.
 * A new time, position or flow station clears the `auto` conditions for another auto-fill.
 */
export function applyCatchChanges(
  record: CatchFields,
  changes: Partial<ParsedCatchValues>,
  waters: readonly WaterBody[]
): CatchFields {
  const values = { ...getCatchFormValues(record), ...changes };
  const {
    species,
    lengthMm,
    weightG,
    photo,
    fly,
    presentation,
    time,
    location,
    note,
  } = values;
  let changedRecord: CatchFields = {
    ...record,
    ...photo,
    ...fly,
    ...time,
    ...location,
    species,
    lengthMm,
    weightG,
    presentation,
    note,
  };

  const isAutoStale = !canShareConditions(record, changedRecord, waters);
  for (const field of conditionFieldSchema.options) {
    if (values.manualFields.includes(field)) {
      changedRecord = setCondition(changedRecord, field, {
        value: values[field],
        source: 'manual',
      });
    } else if (isAutoStale || record.fieldSources[field] === 'manual') {
      changedRecord = setCondition(changedRecord, field, { value: null });
    }
  }
  return fillMoonPhase(changedRecord);
}
