import {
  createJournalRows,
  formatDayHeading,
  getDayIndex,
} from '@/lib/domain/journal/journalRows';

const TODAY_INDEX = getDayIndex(Date.parse('2026-06-10T12:00Z'), 0);

function createRecord(id, isoTime, utcOffsetHours = 0) {
  return {
    id,
    instant: Date.parse(isoTime),
    utcOffsetMinutes: utcOffsetHours * 60,
  };
}

function describeRows(records) {
  return createJournalRows(records, ({ instant }) => instant).map((row) =>
    row.type === 'day'
      ? `${formatDayHeading(row.dayIndex, TODAY_INDEX)}: ${row.recordCount}`
      : row.record.id
  );
}

test('records are listed newest first under their dates', () => {
  const records = [
    createRecord('morning', '2026-06-10T07:00Z'),
    createRecord('previous', '2026-06-09T20:00Z'),
    createRecord('noon', '2026-06-10T12:00Z'),
  ];

  expect(describeRows(records)).toEqual([
    'Today: 2',
    'noon',
    'morning',
    'Yesterday: 1',
    'previous',
  ]);
});

test('an evening record keeps its local date after midnight UTC', () => {
  expect(
    describeRows([createRecord('dusk', '2026-04-18T21:00-06:00', -6)])
  ).toEqual(['Saturday, April 18: 1', 'dusk']);
});

test('a date has one heading when time zones interleave its records', () => {
  const records = [
    createRecord('montana-morning', '2026-04-18T08:00-06:00', -6),
    createRecord('new-zealand', '2026-04-19T08:00+12:00', 12),
    createRecord('montana-evening', '2026-04-18T20:00-06:00', -6),
  ];

  expect(describeRows(records)).toEqual([
    'Sunday, April 19: 1',
    'new-zealand',
    'Saturday, April 18: 2',
    'montana-evening',
    'montana-morning',
  ]);
});

test('a date in another year names its year', () => {
  expect(describeRows([createRecord('old', '2024-09-01T12:00Z')])).toEqual([
    'September 1, 2024: 1',
    'old',
  ]);
});
