import { memo, type ReactElement } from 'react';

import { CatchFlyPicture } from '@/components/catches/CatchFlyPicture';
import { PRESSURE_TREND_ICONS } from '@/components/catches/conditions/conditionDescriptions';
import { MoonPicture } from '@/components/catches/conditions/MoonPicture';
import { IconDisc } from '@/components/ui/IconDisc';
import { useAnalytics } from '@/hooks/useAnalytics';
import { isWarmWater } from '@/lib/domain/catches/warmWater';
import type { Catch } from '@/lib/domain/records/catch';

import { ChartSection } from './ChartSection';
import { ColumnChart } from './ColumnChart';
import { Findings } from './Findings';
import { PersonalBests } from './PersonalBests';
import { RowChart } from './RowChart';
import { StatisticTiles } from './StatisticTiles';

export const AnalyticsReport = memo(function AnalyticsReport({
  catches,
}: {
  catches: readonly Catch[];
}): ReactElement {
  const { charts, findings, personalBests } = useAnalytics(catches);
  const { fly, waterTemp, pressureTrend, moonPhase, hour, season } = charts;

  return (
    <>
      <StatisticTiles catches={catches} />
      <Findings findings={findings} />
      <ChartSection subject="fly" chart={fly}>
        <RowChart
          chart={fly}
          initialBarCount={5}
          renderPicture={(bar) => (
            <CatchFlyPicture
              flyId={bar.catches[0].flyId}
              className="h-[42px] w-14"
            />
          )}
        />
      </ChartSection>
      <PersonalBests bests={personalBests} />
      <ChartSection subject="water temperature" chart={waterTemp}>
        <RowChart
          chart={waterTemp}
          renderPicture={({ key }) =>
            isWarmWater(key) ? (
              <IconDisc icon="thermometer-alert" tone="warning" />
            ) : (
              <IconDisc icon="coolant-temperature" />
            )
          }
        />
      </ChartSection>
      <ChartSection subject="hour" chart={hour}>
        <ColumnChart
          chart={hour}
          rowTitles={['Night', 'Morning', 'Afternoon', 'Evening']}
        />
      </ChartSection>
      <ChartSection subject="pressure trend" chart={pressureTrend}>
        <RowChart
          chart={pressureTrend}
          renderPicture={({ key }) => (
            <IconDisc icon={PRESSURE_TREND_ICONS[key]} tone="warning" />
          )}
        />
      </ChartSection>
      <ChartSection subject="moon phase" chart={moonPhase}>
        <ColumnChart
          chart={moonPhase}
          rowTitles={['Waxing', 'Waning']}
          renderPicture={({ key }) => <MoonPicture phase={key} size={32} />}
        />
      </ChartSection>
      <ChartSection subject="season" chart={season}>
        <RowChart chart={season} />
      </ChartSection>
    </>
  );
});
