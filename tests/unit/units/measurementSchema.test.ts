import fc from 'fast-check';

import { catchSchema } from '@/lib/domain/records/catch';
import { createMeasurementSchema } from '@/lib/domain/units/measurementSchema';
import { createTypedMeasurement } from '@/lib/domain/units/typedMeasurement';

fc.configureGlobal({ seed: 1 });

const { lengthMm, weightG, waterTempC, pressureHpa, flowCfs } =
  catchSchema.shape;
const STORED_SCHEMAS = {
  length: lengthMm,
  weight: weightG,
  temperature: waterTempC,
  pressure: pressureHpa,
  flow: flowCfs,
};

function parseText(quantity, units, text, ounceText = '') {
  return createMeasurementSchema(quantity, STORED_SCHEMAS[quantity]).safeParse({
    text,
    ounceText,
    units,
  });
}

test.each([
  ['length', 'metric', '12,5', 125],
  ['length', 'imperial', ' 18 1/2 ', 470],
  ['length', 'imperial', '18”', 457],
  ['length', 'imperial', '18 “', 457],
  ['length', 'imperial', "18''", 457],
  ['length', 'imperial', '18’’', 457],
  ['length', 'imperial', '45 CM', 450],
  ['length', 'metric', '1,200 mm', 1200],
  ['length', 'metric', '  ', null],
  ['weight', 'metric', '1,250', 1250],
  ['weight', 'metric', '850g', 850],
  ['weight', 'imperial', '2.25', 1021],
  ['weight', 'imperial', '2 lbs. 4 oz', 1021],
  ['weight', 'imperial', '14 oz', 397],
  ['temperature', 'metric', '-1.5', -1.5],
  ['temperature', 'imperial', '68°', 20],
  ['temperature', 'imperial', '68 degrees', 20],
  ['temperature', 'metric', '68ºF', 20],
  ['temperature', 'imperial', '12 °C', 12],
  ['pressure', 'metric', '1.013,2', 1013.2],
  ['pressure', 'imperial', '29,92', 1013.21],
  ['flow', 'imperial', '1,250', 1250],
  ['flow', 'metric', '1 250 cfs', 1250],
  ['flow', 'imperial', '0', 0],
])('stores the %s (%s) "%s" as %p', (quantity, units, text, expected) => {
  expect(parseText(quantity, units, text).data).toBe(expected);
});

test('adds the ounces to the pounds', () => {
  expect(parseText('weight', 'imperial', '2', '4').data).toBe(1021);
});

test('accepts ounces alone', () => {
  expect(parseText('weight', 'imperial', '', '14').data).toBe(397);
});

test.each([
  ['length', '12abc', ''],
  ['length', '12 kg', ''],
  ['length', 'in', ''],
  ['length', "2'", ''],
  ['length', '1'.repeat(100_000), ''],
  ['weight', '2', '-4'],
  ['weight', '2 lb 4 oz', '3'],
])('rejects unreadable %s text (case %#)', (quantity, text, ounceText) => {
  expect(
    parseText(quantity, 'imperial', text, ounceText).error.issues[0].message
  ).toMatch(`can't read that as a ${quantity}`);
});

describe.each([
  ['length', 'metric', '5', '150', 'cm'],
  ['length', 'imperial', '2', '59', 'in'],
  ['weight', 'metric', '0.01', '30', 'kg'],
  ['weight', 'imperial', '0.03', '66.13', 'lb'],
  ['temperature', 'metric', '-2', '35', '°C'],
  ['temperature', 'imperial', '28.4', '95', '°F'],
  ['pressure', 'metric', '870', '1,085', 'hPa'],
  ['pressure', 'imperial', '25.7', '32.04', 'inHg'],
])('the range of %s (%s)', (quantity, units, minText, maxText, symbol) => {
  test('is stated in the displayed unit', () => {
    expect(parseText(quantity, units, '5000').error.issues[0].message).toBe(
      `Enter a ${quantity} from ${minText} to ${maxText} ${symbol}.`
    );
  });

  test.each([minText, maxText])('includes the stated limit %s', (text) => {
    expect(parseText(quantity, units, text).success).toBe(true);
  });
});

test.each([
  ['length', 'imperial', 2, 59, 4],
  ['length', 'imperial', 2, 59, 10],
  ['length', 'metric', 5, 150, 10],
  ['weight', 'metric', 1, 30, 1000],
  ['temperature', 'imperial', 29, 95, 10],
  ['pressure', 'metric', 870, 1085, 10],
  ['pressure', 'imperial', 26, 32, 100],
  ['flow', 'imperial', 0, 100_000, 100],
])(
  'shows a typed %s (%s) from %d to %d in steps of 1/%d unchanged',
  (quantity, units, min, max, stepsPerUnit) => {
    fc.assert(
      fc.property(
        fc.integer({ min: min * stepsPerUnit, max: max * stepsPerUnit }),
        (stepCount) => {
          const value = stepCount / stepsPerUnit;
          const storedValue = parseText(quantity, units, String(value)).data;
          expect(
            Number(createTypedMeasurement(quantity, storedValue, units).text)
          ).toBe(value);
        }
      )
    );
  }
);

test('shows typed pounds and ounces unchanged', () => {
  fc.assert(
    fc.property(
      fc.nat(65).map(String),
      fc.integer({ min: 1, max: 15 }).map(String),
      (text, ounceText) => {
        const storedValue = parseText(
          'weight',
          'imperial',
          text,
          ounceText
        ).data;
        expect(
          createTypedMeasurement('weight', storedValue, 'imperial')
        ).toMatchObject({ text, ounceText });
      }
    )
  );
});
