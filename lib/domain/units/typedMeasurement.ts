import { z } from 'zod';

import { displayUnitsSchema, type DisplayUnits } from '../user';
import { formatNumber, getPoundsAndOunces } from './format';
import { parseNumber } from './parseNumber';
import {
  convertToStored,
  QUANTITY_UNITS,
  UNITS,
  type Quantity,
  type Unit,
} from './units';

/** The text of a measurement field. It has its own `units`, because a draft can outlive that setting. */
export const typedMeasurementSchema = z.object({
  text: z.string(),
  /** The second input of an imperial weight, and otherwise empty. */
  ounceText: z.string(),
  units: displayUnitsSchema,
});
export type TypedMeasurement = z.infer<typeof typedMeasurementSchema>;

const MAX_TEXT_LENGTH = 40;
const SUFFIX_START_PATTERN = /[a-z°º˚"“”″'‘’]|$/;
const POUNDS_AND_OUNCES_PATTERN = /^(.*(?:lb|pound)s?)[., ]*(\d.*)$/i;

/** Returns the stored value of one number, in `defaultUnit` unless a unit follows it. Blank text is 0. */
function parseTerm(
  text: string,
  quantity: Quantity,
  defaultUnit: Unit
): number {
  const term = text.trim().toLowerCase();
  if (term === '') return 0;

  const suffixIndex = term.search(SUFFIX_START_PATTERN);
  const suffix = term.slice(suffixIndex).replace(/\.$/, '');
  const { metric, imperial, others = [] } = QUANTITY_UNITS[quantity];
  const unit =
    suffix === ''
      ? defaultUnit
      : [defaultUnit, metric, imperial, ...others].find(({ suffixPattern }) =>
          suffixPattern.test(suffix)
        );
  if (!unit) return NaN;
  return convertToStored(
    parseNumber(term.slice(0, suffixIndex), unit.thousandsSeparators),
    unit
  );
}

function parseWeight({ text, ounceText, units }: TypedMeasurement): number {
  const [, mainText = text, inlineOunceText = ''] =
    POUNDS_AND_OUNCES_PATTERN.exec(text) ?? [];
  if (inlineOunceText !== '' && ounceText.trim() !== '') return NaN;

  const mainWeightG = parseTerm(
    mainText,
    'weight',
    QUANTITY_UNITS.weight[units]
  );
  const ounceWeightG = parseTerm(
    inlineOunceText || ounceText,
    'weight',
    UNITS.ounce
  );
  return mainWeightG < 0 || ounceWeightG < 0 ? NaN : mainWeightG + ounceWeightG;
}

/** Returns the unrounded value in the stored unit, null for blank text, or NaN for any other text. */
export function parseMeasurement(
  quantity: Quantity,
  measurement: TypedMeasurement
): number | null {
  const { text, ounceText, units } = measurement;
  const textLength = text.trim().length + ounceText.trim().length;
  if (textLength === 0) return null;
  if (textLength > MAX_TEXT_LENGTH) return NaN;
  return quantity === 'weight'
    ? parseWeight(measurement)
    : parseTerm(text, quantity, QUANTITY_UNITS[quantity][units]);
}

/** Returns the text that a field shows for `storedValue`. */
export function createTypedMeasurement(
  quantity: Quantity,
  storedValue: number | null,
  units: DisplayUnits
): TypedMeasurement {
  const unit = QUANTITY_UNITS[quantity][units];
  if (storedValue === null) return { text: '', ounceText: '', units };
  if (unit !== UNITS.pound) {
    // Deleting the last digit of "1,250" would turn its comma into a decimal one.
    const text = formatNumber(storedValue, unit).replaceAll(',', '');
    return { text, ounceText: '', units };
  }

  const { pounds, ounces } = getPoundsAndOunces(storedValue);
  return {
    text: String(pounds),
    ounceText: ounces === 0 ? '' : String(ounces),
    units,
  };
}
