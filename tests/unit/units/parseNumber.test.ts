import fc from 'fast-check';

import { parseNumber } from '@/lib/domain/units/parseNumber';

fc.configureGlobal({ seed: 1 });

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [',5', 0.5],
  ['12.', 12],
  [' 18 1/2 ', 18.5],
  ['18-1/2', 18.5],
  ['18½', 18.5],
  ['18\u00a0¼', 18.25],
  ['3/4', 0.75],
  ['1,250', 1250],
  ['1,250.5', 1250.5],
  ['1,250,000', 1_250_000],
  ['0,250', 0.25],
  ['18.125', 18.125],
  ['-1.5', -1.5],
  ['−1,5', -1.5],
  ['-1 1/2', -1.5],
  ['+4', 4],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  '',
  '-',
  '.',
  '12abc',
  '1e3',
  '0x10',
  'Infinity',
  '1.2.3',
  '1,25,0',
  '1,250,5',
  '18 5',
  '18-20',
  '181/2',
  '1/0',
  '0/0',
  '--1',
])('rejects "%s"', (text) => {
  expect(parseNumber(text)).toBeNaN();
});

test('reads a decimal comma as a decimal point', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), (hundredths) => {
      const value = hundredths / 100;
      expect(parseNumber(String(value).replace('.', ','))).toBe(value);
    })
  );
});

test('reads any number that has US grouping', () => {
  fc.assert(
    fc.property(fc.integer(), (hundredths) => {
      const value = hundredths / 100;
      expect(parseNumber(value.toLocaleString('en-US'))).toBe(value);
    })
  );
});

test('never ignores text after a number', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.stringMatching(/^[a-z#%!?]+$/),
      (value, suffix) => {
        expect(parseNumber(`${value}${suffix}`)).toBeNaN();
      }
    )
  );
});
