import {
  formatSeason,
  listMonthRanges,
  MONTHS,
} from '@/lib/domain/hatches/season';

describe('listMonthRanges', () => {
  it('merges consecutive months in any order', () => {
    expect(listMonthRanges([9, 4, 3, 5])).toEqual([
      { firstMonth: 3, lastMonth: 5 },
      { firstMonth: 9, lastMonth: 9 },
    ]);
  });

  it('keeps December and January apart', () => {
    expect(listMonthRanges([1, 12])).toHaveLength(2);
  });
});

describe('formatSeason', () => {
  it.each([
    [[5], 'May'],
    [[1, 2, 3], 'January to March'],
    [[5, 6, 7, 9], 'May to July and September'],
    [[1, 2, 3, 4, 10, 11, 12], 'October to April'],
    [[1, 6, 12], 'June and December to January'],
    [MONTHS, 'All year'],
  ])('formats %j as "%s"', (months, expectedText) => {
    expect(formatSeason(months)).toBe(expectedText);
  });
});
