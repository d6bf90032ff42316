import { z } from 'zod';

import {
  parseMeasurement,
  typedMeasurementSchema,
  type TypedMeasurement,
} from './typedMeasurement';
import {
  convertFromStored,
  QUANTITY_UNITS,
  roundToDigits,
  type Quantity,
  type Unit,
} from './units';

/** A field keeps the stored value until the angler types, so that display rounding never alters it. */
export type MeasurementValue = number | null | TypedMeasurement;

const STORED_FRACTION_DIGITS: Record<Quantity, number> = {
  length: 0,
  weight: 0,
  temperature: 2,
  pressure: 2,
  flow: 3,
};

/** Discards the floating-point error of a conversion. */
const CONVERSION_FRACTION_DIGITS = 6;

/** Rounds both limits inward, so that each one in the message is itself valid. */
function formatRange({ minValue, maxValue }: z.ZodNumber, unit: Unit): string {
  const stepsPerUnit = 10 ** unit.fractionDigits;
  const [minSteps, maxSteps] = [
    minValue ?? -Infinity,
    maxValue ?? Infinity,
  ].map((limit) =>
    roundToDigits(
      convertFromStored(limit, unit) * stepsPerUnit,
      CONVERSION_FRACTION_DIGITS
    )
  );
  const [minText, maxText] = [Math.ceil(minSteps), Math.floor(maxSteps)].map(
    (steps) => (steps / stepsPerUnit).toLocaleString('en-US')
  );
  return `${minText} to ${maxText} ${unit.symbol}`;
}

/** Returns the schema of a form field whose result is valid for `storedSchema`. */
export function createMeasurementSchema(
  quantity: Quantity,
  storedSchema: z.ZodNullable<z.ZodNumber>
): z.ZodType<number | null, MeasurementValue> {
  return z
    .union([z.number(), z.null(), typedMeasurementSchema])
    .transform((value, context) => {
      if (value === null || typeof value === 'number') return value;
      const parsedValue = parseMeasurement(quantity, value);
      if (parsedValue === null) return null;

      const storedValue = roundToDigits(
        parsedValue,
        STORED_FRACTION_DIGITS[quantity]
      );
      if (!storedSchema.safeParse(storedValue).success) {
        const range = formatRange(
          storedSchema.unwrap(),
          QUANTITY_UNITS[quantity][value.units]
        );
        context.addIssue(
          Number.isNaN(storedValue)
            ? `We can't read that as a ${quantity}. Enter one number, from ${range}.`
            : `Enter a ${quantity} from ${range}.`
        );
      }
      return storedValue;
    });
}
