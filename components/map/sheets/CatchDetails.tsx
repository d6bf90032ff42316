import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CatchFlyCard } from '@/components/catches/CatchFlyCard';
import { getSpeciesPicture } from '@/components/catches/getSpeciesPicture';
import { Button } from '@/components/ui/Button';
import { useDisplayUnits } from '@/hooks/useSession';
import { useWaterName } from '@/hooks/useWaters';
import { formatCatchTime } from '@/lib/domain/catches/formatCatch';
import type { Catch } from '@/lib/domain/records/catch';
import { formatMeasurement } from '@/lib/domain/units/format';
import type { DisplayUnits } from '@/lib/domain/user';

import { FigureCard } from './FigureCard';
import { SheetTitle } from './SheetTitle';

function getCatchFigure(
  record: Catch,
  units: DisplayUnits
): { figure: string; caption: string } {
  const { lengthMm, weightG } = record;
  const weight =
    weightG === null ? null : formatMeasurement('weight', weightG, units);
  if (lengthMm !== null)
    return {
      figure: formatMeasurement('length', lengthMm, units),
      caption: weight ?? 'Length',
    };
  if (weight !== null) return { figure: weight, caption: 'Weight' };
  return { figure: formatCatchTime(record, 'h:mm a'), caption: 'Not measured' };
}

export function CatchDetails({ record }: { record: Catch }): ReactElement {
  const units = useDisplayUnits();
  const waterName = useWaterName(record.waterBodyId);

  return (
    <>
      <SheetTitle
        title={record.species}
        subtitle={[formatCatchTime(record, 'MMMM d, yyyy'), waterName]
          .filter(Boolean)
          .join(' · ')}
      />
      <FigureCard
        {...getCatchFigure(record, units)}
        illustration={getSpeciesPicture(record.species)}
        photoRemoteKey={record.photoRemoteKey}
      />
      {record.flyName !== null && <CatchFlyCard record={record} />}
      <Button
        label="Open catch"
        onPress={() => router.push(`/catches/${record.id}`)}
      />
    </>
  );
}
