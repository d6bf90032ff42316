import { formatAtOffset, getHourAtOffset } from '@/lib/domain/time';

const INSTANT = Date.parse('2026-06-15T01:30:00Z');

describe.each([
  [-360, 'Jun 14, 19:30', 19],
  [0, 'Jun 15, 01:30', 1],
  [345, 'Jun 15, 07:15', 7],
  [780, 'Jun 15, 14:30', 14],
])(
  'at an offset of %i minutes',
  (utcOffsetMinutes, expectedText, expectedHour) => {
    test('formats the wall-clock time', () => {
      expect(formatAtOffset(INSTANT, utcOffsetMinutes, 'MMM d, HH:mm')).toBe(
        expectedText
      );
    });

    test('returns the wall-clock hour', () => {
      expect(getHourAtOffset(INSTANT, utcOffsetMinutes)).toBe(expectedHour);
    });
  }
);
