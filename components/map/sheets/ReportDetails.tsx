import type { ReactElement } from 'react';

import { INSECT_ILLUSTRATIONS } from '@/assets/illustrations/insects';
import { openRiseReading } from '@/components/identify/openRiseReading';
import { UnpostedBanner } from '@/components/reports/UnpostedBanner';
import { WithdrawButton } from '@/components/reports/WithdrawButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useNow } from '@/hooks/useNow';
import { useDisplayUnits, useOwnerId } from '@/hooks/useSession';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import { formatAge } from '@/lib/domain/map/formatAge';
import {
  INTENSITY_LABELS,
  ROUNDING_DISTANCE_LABELS,
} from '@/lib/domain/reports/guideReport';
import type { ListedReport } from '@/lib/domain/reports/reportQueue';
import { getSpecimenKey } from '@/lib/domain/specimen';

import { FigureCard } from './FigureCard';
import { SheetTitle } from './SheetTitle';

export function ReportDetails({
  report,
}: {
  report: ListedReport;
}): ReactElement {
  const name = formatSpecimen(useCatalog(), report);
  const age = formatAge(report.observedAt, useNow());
  const roundingDistance = ROUNDING_DISTANCE_LABELS[useDisplayUnits()];
  const isOwnReport = useOwnerId() === report.reporterId;

  return (
    <>
      <SheetTitle title={name} subtitle={`Seen ${age}`} />
      <FigureCard
        figure={INTENSITY_LABELS[report.intensity]}
        caption="Hatch intensity"
        illustration={INSECT_ILLUSTRATIONS[getSpecimenKey(report)]}
      />
      <UnpostedBanner report={report} />
      <Card className="px-3 py-1">
        <ListRow
          title={report.reporterName ?? 'A verified guide'}
          subtitle={
            report.isExactPosition
              ? 'Pin is the exact spot'
              : `Pin is within ${roundingDistance}`
          }
          leading={<IconDisc icon="check-decagram" />}
        />
        {report.note !== '' && (
          <Text selectable className="px-1 pb-3">
            {report.note}
          </Text>
        )}
      </Card>
      <Button
        label="Match this hatch"
        icon="hook"
        variant="accent"
        onPress={() => openRiseReading(report)}
      />
      {isOwnReport && <WithdrawButton reportId={report.id} />}
    </>
  );
}
