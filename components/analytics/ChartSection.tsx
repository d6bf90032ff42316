import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Chart } from '@/lib/domain/analytics/charts';
import { formatCount } from '@/lib/domain/formatCount';

interface Props extends PropsWithChildren {
  /** What the chart groups by, in lower case, such as "moon phase". */
  subject: string;
  chart: Chart;
}

/** Frames a chart and counts the catches that it omits. `children` render only when some bar has a catch. */
export function ChartSection({
  subject,
  chart,
  children,
}: Props): ReactElement {
  return (
    <Section title={`By ${subject}`}>
      <Card className="gap-2 p-3">
        {chart.maxCount > 0 && children}
        {chart.missingCount > 0 && (
          <Text variant="detail" color="muted-foreground" className="px-1">
            {formatCount(chart.missingCount, 'catch has', 'catches have')} no{' '}
            {subject}.
          </Text>
        )}
      </Card>
    </Section>
  );
}
