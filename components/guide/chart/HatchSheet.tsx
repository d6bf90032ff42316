import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import type { HatchSeason } from '@/lib/domain/hatches/hatchChart';
import { formatSeason } from '@/lib/domain/hatches/season';
import { countStockedFlies } from '@/lib/domain/hatches/stockedFlies';

import { matchHatch } from '../matchHatch';
import { openInsectPage } from '../openInsectPage';
import { HatchThumbnail } from '../HatchThumbnail';
import { HatchFacts } from './HatchFacts';
import { MonthHeader } from './MonthHeader';
import { SeasonBar } from './SeasonBar';

interface Props {
  season: HatchSeason;
  highlightedMonth: number;
  onClose: () => void;
}

export function HatchSheet({
  season,
  highlightedMonth,
  onClose,
}: Props): ReactElement {
  const { hatch, months } = season;
  const specimenName = formatSpecimen(useCatalog(), hatch.specimen);
  const stockedFlyCount = countStockedFlies(useFlyInventory(), hatch);

  function handleMatch(): void {
    onClose();
    matchHatch(hatch);
  }

  function handleOpenInsect(): void {
    onClose();
    openInsectPage(hatch.specimen);
  }

  return (
    <Sheet
      title={hatch.name}
      onClose={onClose}
      footer={<Button label="Match this hatch" onPress={handleMatch} />}
    >
      <View className="flex-row items-center gap-3">
        <HatchThumbnail hatch={hatch} className="h-[84px] w-28" />
        <View className="flex-1 gap-1">
          <Text variant="subheading">{specimenName}</Text>
          <Text variant="detail" color="muted-foreground">
            {hatch.scientificName}
          </Text>
          {stockedFlyCount > 0 && (
            <Badge label={`${stockedFlyCount} in box`} tone="success" />
          )}
        </View>
      </View>
      <Text>{hatch.description}</Text>
      <Card className="gap-2 p-3">
        <MonthHeader highlightedMonth={highlightedMonth} />
        <SeasonBar season={season} />
        <Text variant="detail" color="muted-foreground">
          {formatSeason(months)} · {hatch.timing}
        </Text>
      </Card>
      <HatchFacts hatch={hatch} />
      <Button
        label="How to recognize it"
        icon="magnify"
        variant="secondary"
        onPress={handleOpenInsect}
      />
    </Sheet>
  );
}
