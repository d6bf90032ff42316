import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useConnection';
import { useFlowHistory } from '@/hooks/useFlowStations';
import type { FlowTrend } from '@/lib/domain/feeds/flowHistory';

import { FlowChart } from './FlowChart';

const TREND_BADGES: Record<FlowTrend, ComponentProps<typeof Badge>> = {
  rising: { label: 'Rising', icon: 'trending-up', tone: 'warning' },
  steady: { label: 'Steady', icon: 'trending-neutral', tone: 'success' },
  falling: { label: 'Falling', icon: 'trending-down', tone: 'primary' },
};

export function FlowHistoryCard({
  stationId,
}: {
  stationId: string;
}): ReactElement {
  const isOnline = useIsOnline();
  const { data: history, isFetching, refetch } = useFlowHistory(stationId);

  if (!history) {
    if (!isOnline)
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="The flow chart needs a connection"
        />
      );
    if (isFetching)
      return <Skeleton label="Loading the flow chart" rowCount={2} />;
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        title="Couldn't load the flow chart"
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (history.points.length === 0) {
    return (
      <Banner
        tone="muted-foreground"
        icon="chart-line"
        title="No flow readings in the last 7 days"
      />
    );
  }

  return (
    <Card className="gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="label">Flow, last 7 days</Text>
        {history.trend && <Badge {...TREND_BADGES[history.trend]} />}
      </View>
      <FlowChart points={history.points} />
    </Card>
  );
}
