import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WarmWaterBanner } from '@/components/catches/WarmWaterBanner';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useDisplayUnits } from '@/hooks/useSession';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import { formatAge } from '@/lib/domain/map/formatAge';
import {
  listStationReadings,
  type StationReading,
} from '@/lib/domain/map/stationReadings';

import { FlowHistoryCard } from './FlowHistoryCard';
import { SheetTitle } from './SheetTitle';

const READING_VARIANTS = {
  main: { value: 'display', reason: 'title' },
  secondary: { value: 'heading', reason: 'label' },
} as const;

function Reading({
  reading,
  size,
}: {
  reading: StationReading;
  size: keyof typeof READING_VARIANTS;
}): ReactElement {
  const { label, text, hasValue } = reading;
  return (
    <View accessible className="max-w-full">
      <Text
        variant={READING_VARIANTS[size][hasValue ? 'value' : 'reason']}
        color="white"
      >
        {text}
      </Text>
      <Text variant="detail" color="white">
        {hasValue ? label : `No ${label.toLowerCase()} reading`}
      </Text>
    </View>
  );
}

export function StationDetails({
  station,
}: {
  station: FlowStation;
}): ReactElement {
  const [mainReading, secondaryReading] = listStationReadings(
    station,
    useDisplayUnits()
  );
  const age = formatAge(station.readAt, useNow());
  const source = station.isProvisional
    ? `${station.source}, provisional`
    : station.source;

  return (
    <>
      <SheetTitle title={station.name} subtitle={`Read ${age} · ${source}`} />
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2 overflow-hidden rounded-card bg-navy px-4 py-3">
        <Gradient name="navy" />
        <Reading reading={mainReading} size="main" />
        {secondaryReading && (
          <Reading reading={secondaryReading} size="secondary" />
        )}
      </View>
      <WarmWaterBanner waterTempC={station.waterTempC} />
      <FlowHistoryCard stationId={station.id} />
    </>
  );
}
