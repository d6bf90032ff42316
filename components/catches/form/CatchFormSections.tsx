import { memo, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import type { AutoFill } from '@/hooks/useConditions';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import type { PhotoMetadata } from '@/lib/domain/photoMetadata';
import { formatAtOffset } from '@/lib/domain/time';

import { ConditionsSection } from './ConditionsSection';
import { FishSection } from './FishSection';
import { FlySection } from './FlySection';
import { SpeciesCard } from './SpeciesCard';
import {
  TimeAndLocationSection,
  type LocatingProps,
} from './TimeAndLocationSection';

interface Props extends LocatingProps {
  autoFill: AutoFill;
}

function describeMetadata({ takenAt, position }: PhotoMetadata): string {
  return [
    takenAt &&
      formatAtOffset(
        takenAt.instant,
        takenAt.utcOffsetMinutes,
        'MMM d, yyyy, h:mm a'
      ),
    position && 'Has a pin',
  ]
    .filter(Boolean)
    .join('\n');
}

/** A gallery photo gives a new catch its time and position. A saved catch takes them only on request. */
export const CatchFormSections = memo(function CatchFormSections({
  autoFill,
  ...locatingProps
}: Props): ReactElement {
  const { setValue } = useFormContext<CatchFormValues>();
  const [offeredMetadata, setOfferedMetadata] = useState<PhotoMetadata | null>(
    null
  );
  const [appliedMetadata, setAppliedMetadata] = useState<PhotoMetadata | null>(
    null
  );

  function offerMetadata(metadata: PhotoMetadata): void {
    setOfferedMetadata(metadata.takenAt || metadata.position ? metadata : null);
  }

  function applyMetadata(metadata: PhotoMetadata): void {
    const { takenAt, position } = metadata;
    if (takenAt)
      setValue(
        'time',
        {
          caughtAt: takenAt.instant,
          utcOffsetMinutes: takenAt.utcOffsetMinutes,
        },
        { shouldValidate: true }
      );
    // A photo without a position removes the GPS fix of a new catch, never a saved pin.
    if (position || locatingProps.isNew) setAppliedMetadata(metadata);
    setOfferedMetadata(null);
  }

  return (
    <>
      <SpeciesCard />
      <FishSection
        onPhotoMetadata={locatingProps.isNew ? applyMetadata : offerMetadata}
      />
      {offeredMetadata && (
        <Banner
          icon="image-marker-outline"
          title="Use this photo's details?"
          message={describeMetadata(offeredMetadata)}
          action={{
            label: 'Use them',
            onPress: () => applyMetadata(offeredMetadata),
          }}
        />
      )}
      <FlySection />
      <TimeAndLocationSection
        {...locatingProps}
        photoMetadata={appliedMetadata}
      />
      <ConditionsSection autoFill={autoFill} />
    </>
  );
});
