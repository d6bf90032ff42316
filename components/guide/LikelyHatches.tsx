import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { WarmWaterBanner } from '@/components/catches/WarmWaterBanner';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import {
  useHatchConditions,
  useWaterReading,
} from '@/hooks/useHatchConditions';
import type { HatchConditions } from '@/lib/domain/hatches/likelyHatches';
import { REGION_LABELS } from '@/lib/domain/hatches/region';
import { formatMonth } from '@/lib/domain/hatches/season';

import { LikelyHatchRow } from './LikelyHatchRow';
import { NoRegionCard } from './region/NoRegionCard';
import { RegionSheet } from './region/RegionSheet';
import { WaterReadingLabel } from './WaterReadingLabel';

interface RegionButtonProps {
  conditions: HatchConditions;
  onPress: () => void;
}

function RegionButton({
  conditions: { region, month },
  onPress,
}: RegionButtonProps): ReactElement {
  const label = `${REGION_LABELS[region]} · ${formatMonth(month)}`;
  return (
    <Touchable
      label={`${label}, change region`}
      onPress={onPress}
      className="-my-2.5 min-h-12 max-w-full flex-row items-center"
    >
      <Text variant="detail" color="muted-foreground" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={18} color="muted-foreground" />
    </Touchable>
  );
}

/** The section of Home. */
export function LikelyHatches(): ReactElement {
  const conditions = useHatchConditions();
  const reading = useWaterReading();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <View className="-mb-3">
      <Section
        title="Likely hatching now"
        trailing={
          conditions && (
            <RegionButton conditions={conditions} onPress={openSheet} />
          )
        }
      >
        {reading && <WarmWaterBanner waterTempC={reading.waterTempC} />}
        {conditions ? (
          <LikelyHatchRow key={conditions.region} {...conditions} />
        ) : (
          <NoRegionCard onPress={openSheet} />
        )}
      </Section>
      <View className="flex-row items-center justify-end gap-3">
        {reading && <WaterReadingLabel reading={reading} />}
        <TextButton
          label="Hatch chart"
          onPress={() => router.push('/hatch-chart')}
        />
      </View>
      {isSheetOpen && <RegionSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
