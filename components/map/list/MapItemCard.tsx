import type { ReactElement } from 'react';

import { getSpeciesPicture } from '@/components/catches/getSpeciesPicture';
import { SpecimenThumbnail } from '@/components/guide/SpecimenThumbnail';
import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { useCatalog } from '@/hooks/useCatalog';
import { useHatchInsect } from '@/hooks/useHatchInsect';
import { useNow } from '@/hooks/useNow';
import { useDisplayUnits } from '@/hooks/useSession';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import {
  formatCatchSize,
  formatCatchTime,
} from '@/lib/domain/catches/formatCatch';
import { formatAge } from '@/lib/domain/map/formatAge';
import type { MapItem } from '@/lib/domain/map/mapItem';
import type { Catch } from '@/lib/domain/records/catch';
import type { Hatch } from '@/lib/domain/records/hatch';
import { INTENSITY_LABELS } from '@/lib/domain/reports/guideReport';
import type { ListedReport } from '@/lib/domain/reports/reportQueue';
import { formatAtOffset } from '@/lib/domain/time';

import { ItemCard, PICTURE_CLASS, type ItemCardProps } from './ItemCard';
import { StationCard } from './StationCard';

const DATE_PATTERN = 'MMM d, yyyy';

function ReportItemCard({
  report,
  ...cardProps
}: ItemCardProps & { report: ListedReport }): ReactElement {
  const age = formatAge(report.observedAt, useNow());
  return (
    <ItemCard
      {...cardProps}
      category={report.isPosted ? 'Guide report' : 'Report not posted'}
      categoryColor="accent"
      title={formatSpecimen(useCatalog(), report)}
      detail={`${INTENSITY_LABELS[report.intensity]} · ${age}`}
      picture={
        <SpecimenThumbnail specimen={report} className={PICTURE_CLASS} />
      }
    />
  );
}

function CatchItemCard({
  record,
  ...cardProps
}: ItemCardProps & { record: Catch }): ReactElement {
  const size = formatCatchSize(record, useDisplayUnits());
  const date = formatCatchTime(record, DATE_PATTERN);
  return (
    <ItemCard
      {...cardProps}
      category="Your catch"
      categoryColor="success"
      title={record.species}
      detail={size ? `${size} · ${date}` : date}
      picture={
        <RecordPhoto
          photoRemoteKey={record.photoRemoteKey}
          placeholder={getSpeciesPicture(record.species)}
          className={PICTURE_CLASS}
        />
      }
    />
  );
}

function HatchItemCard({
  hatch,
  ...cardProps
}: ItemCardProps & { hatch: Hatch }): ReactElement {
  const { name, photoRemoteKey, thumbnail } = useHatchInsect(hatch);
  return (
    <ItemCard
      {...cardProps}
      category="Your hatch"
      categoryColor="warning"
      title={name}
      detail={formatAtOffset(
        hatch.observedAt,
        hatch.utcOffsetMinutes,
        DATE_PATTERN
      )}
      picture={
        <RecordPhoto
          photoRemoteKey={photoRemoteKey}
          placeholder={thumbnail}
          className={PICTURE_CLASS}
        />
      }
    />
  );
}

export function MapItemCard({
  item: { kind, record },
  ...cardProps
}: ItemCardProps & { item: MapItem }): ReactElement {
  switch (kind) {
    case 'report':
      return <ReportItemCard report={record} {...cardProps} />;
    case 'catch':
      return <CatchItemCard record={record} {...cardProps} />;
    case 'hatch':
      return <HatchItemCard hatch={record} {...cardProps} />;
    case 'station':
      return <StationCard station={record} {...cardProps} />;
  }
}
