import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDisplayUnits } from '@/hooks/useSession';
import { isWarmWater } from '@/lib/domain/catches/warmWater';
import { formatMeasurement } from '@/lib/domain/units/format';

export function WarmWaterBanner({
  waterTempC,
}: {
  waterTempC: number | null;
}): ReactElement | null {
  const units = useDisplayUnits();
  if (waterTempC === null || !isWarmWater(waterTempC)) return null;
  return (
    <Banner
      tone="warning"
      icon="thermometer-alert"
      title={`Warm water: ${formatMeasurement('temperature', waterTempC, units)}`}
      message="Trout may not survive release. Rest them until it cools, or find colder water."
    />
  );
}
