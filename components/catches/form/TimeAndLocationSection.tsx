import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { LocationField } from '@/components/location/LocationField';
import { Banner } from '@/components/ui/Banner';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormSection } from '@/components/ui/FormSection';
import { FormTextField } from '@/components/ui/FormTextField';
import { useServices } from '@/hooks/useAppContext';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import { moveCatchTime } from '@/lib/domain/catches/catchTime';
import { isRecent } from '@/lib/domain/journal/recency';
import type { LocationFields } from '@/lib/domain/records/fields';

export interface LocatingProps extends Pick<
  ComponentProps<typeof LocationField>,
  'onLocatingChange'
> {
  isNew: boolean;
  onFix: (location: LocationFields) => void;
}

type Props = LocatingProps &
  Pick<ComponentProps<typeof LocationField>, 'photoMetadata'>;

export function TimeAndLocationSection({
  isNew,
  onFix,
  ...locationProps
}: Props): ReactElement {
  const { clock } = useServices();
  const { control } = useFormContext<CatchFormValues>();
  const { field: time, fieldState: timeState } = useController({
    control,
    name: 'time',
  });
  const { field: location } = useController({ control, name: 'location' });
  const [openedAt] = useState(() => clock.getNow());
  const [fix, setFix] = useState<LocationFields>();
  const isCurrent = isRecent(time.value.caughtAt, openedAt);
  const isPinnedAtFix =
    fix?.lat === location.value.lat && fix?.lon === location.value.lon;

  function handleFix(fixLocation: LocationFields): void {
    setFix(fixLocation);
    onFix(fixLocation);
  }

  return (
    <FormSection title="On the water">
      <DateTimeField
        label="Date and time"
        instant={time.value.caughtAt}
        utcOffsetMinutes={time.value.utcOffsetMinutes}
        error={timeState.error?.message}
        onChange={(instant) =>
          time.onChange(moveCatchTime(time.value, instant))
        }
      />
      {isPinnedAtFix && !isCurrent && (
        <Banner
          tone="warning"
          icon="map-marker-alert-outline"
          title="The pin is where you are now"
          message="Move it if you caught this fish somewhere else."
        />
      )}
      <LocationField
        {...locationProps}
        value={location.value}
        shouldLocate={isNew && isCurrent}
        onChange={location.onChange}
        onFix={handleFix}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Where was it holding? How did it take?"
        multiline
      />
    </FormSection>
  );
}
