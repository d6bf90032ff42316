import { formatMeasurement } from '@/lib/domain/units/format';

test.each([
  ['length', 457, '45.7 cm', '18 in'],
  ['length', 464, '46.4 cm', '18.25 in'],
  ['length', 465, '46.5 cm', '18.3 in'],
  ['weight', 1021, '1.021 kg', '2 lb 4 oz'],
  ['weight', 907, '0.907 kg', '2 lb'],
  ['weight', 10, '0.01 kg', '0.4 oz'],
  ['temperature', 20, '20 °C', '68 °F'],
  ['temperature', -0.01, '0 °C', '32 °F'],
  ['pressure', 1015.92, '1015.9 hPa', '30.00 inHg'],
  ['flow', 1250, '1,250 cfs', '1,250 cfs'],
  ['flow', 0, '0 cfs', '0 cfs'],
])(
  'formats a stored %s of %d as "%s" and "%s"',
  (quantity, storedValue, expectedMetric, expectedImperial) => {
    expect(formatMeasurement(quantity, storedValue, 'metric')).toBe(
      expectedMetric
    );
    expect(formatMeasurement(quantity, storedValue, 'imperial')).toBe(
      expectedImperial
    );
  }
);
