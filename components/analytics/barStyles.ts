import type { ReactNode } from 'react';

import type { Bar, BarKey, Chart } from '@/lib/domain/analytics/charts';

export interface BarChartProps<Key extends BarKey> {
  chart: Chart<Key>;
  renderPicture?: (bar: Bar<Key>) => ReactNode;
}

/** Returns the length of `bar` on a linear scale from 0 to the largest bar. */
export function getBarLength(
  { catches }: Bar,
  { maxCount }: Chart
): `${number}%` {
  return `${(100 * catches.length) / maxCount}%`;
}

export function getBarFillClass({ catches }: Bar, { maxCount }: Chart): string {
  return catches.length === maxCount ? 'bg-highlight' : 'bg-primary';
}
