import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import type { WaterReading } from '@/lib/domain/hatches/waterReading';
import { formatMeasurement } from '@/lib/domain/units/format';

export function WaterReadingLabel({
  reading: { waterTempC, stationName },
}: {
  reading: WaterReading;
}): ReactElement {
  const units = useDisplayUnits();
  const temperature = formatMeasurement('temperature', waterTempC, units);
  return (
    <View className="flex-1 flex-row items-center gap-1">
      <Icon name="thermometer-water" size={18} color="muted-foreground" />
      <Text variant="caption" color="muted-foreground" className="flex-1">
        Water {temperature} at {stationName ?? 'your recent catch'}
      </Text>
    </View>
  );
}
