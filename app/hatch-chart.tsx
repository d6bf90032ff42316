import { useState, type ReactElement } from 'react';

import { ChartFilters } from '@/components/guide/chart/ChartFilters';
import { HatchChart } from '@/components/guide/chart/HatchChart';
import { HatchSheet } from '@/components/guide/chart/HatchSheet';
import { LocateNotice } from '@/components/guide/region/LocateNotice';
import { Screen } from '@/components/ui/Screen';
import { useCatalog } from '@/hooks/useCatalog';
import { useNow } from '@/hooks/useNow';
import { useRegion } from '@/hooks/useRegion';
import {
  createChartRows,
  type HatchSeason,
} from '@/lib/domain/hatches/hatchChart';
import type { Region } from '@/lib/domain/hatches/region';
import { getMonthNumber } from '@/lib/domain/hatches/season';

const DEFAULT_REGION: Region = 'northeast';

export default function HatchChartScreen(): ReactElement {
  const catalog = useCatalog();
  const now = useNow();
  const { region: homeRegion, isOutsideRegions } = useRegion();
  // Browsing another region leaves the region of Home and Match Result unchanged.
  const [browsedRegion, setBrowsedRegion] = useState<Region | null>(null);
  const [month, setMonth] = useState<number | null>(null);
  const [selectedSeason, setSelectedSeason] = useState<HatchSeason | null>(
    null
  );

  const knownRegion = browsedRegion ?? homeRegion;
  const region = knownRegion ?? DEFAULT_REGION;
  const highlightedMonth = month ?? getMonthNumber(now);

  return (
    <Screen title="Hatch chart" isScrollable={false}>
      <ChartFilters
        region={region}
        month={month}
        onRegionChange={setBrowsedRegion}
        onMonthChange={setMonth}
      />
      <HatchChart
        key={`${region}-${month}`}
        rows={createChartRows(catalog, region, month)}
        highlightedMonth={highlightedMonth}
        notice={
          isOutsideRegions && knownRegion === null ? (
            <LocateNotice outcome="outside" />
          ) : null
        }
        onSelect={setSelectedSeason}
      />
      {selectedSeason && (
        <HatchSheet
          season={selectedSeason}
          highlightedMonth={highlightedMonth}
          onClose={() => setSelectedSeason(null)}
        />
      )}
    </Screen>
  );
}
