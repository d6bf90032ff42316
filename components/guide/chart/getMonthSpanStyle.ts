import { monthsInYear } from 'date-fns/constants';
import type { ViewStyle } from 'react-native';

const MONTH_WIDTH_PERCENT = 100 / monthsInYear;

/** Positions a view over the inclusive range of months, in a parent that spans the year. */
export function getMonthSpanStyle(
  firstMonth: number,
  lastMonth: number
): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${(firstMonth - 1) * MONTH_WIDTH_PERCENT}%`,
    width: `${(lastMonth - firstMonth + 1) * MONTH_WIDTH_PERCENT}%`,
  };
}
