import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { PhotoField } from '@/components/photos/PhotoField';
import { FormSection } from '@/components/ui/FormSection';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import type { PhotoMetadata } from '@/lib/domain/photoMetadata';
import type { PhotoFields } from '@/lib/domain/records/fields';

import { MeasurementField } from './MeasurementField';

const SIZE_FIELDS = {
  lengthMm: { label: 'Length', quantity: 'length', icon: 'ruler' },
  weightG: { label: 'Weight', quantity: 'weight', icon: 'weight' },
} as const;

interface Props {
  onPhotoMetadata: (metadata: PhotoMetadata) => void;
}

function SizeField({ name }: { name: keyof typeof SIZE_FIELDS }): ReactElement {
  const { field, fieldState } = useController<CatchFormValues, typeof name>({
    name,
  });
  return (
    <MeasurementField
      {...SIZE_FIELDS[name]}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChange={field.onChange}
    />
  );
}

export function FishSection({ onPhotoMetadata }: Props): ReactElement {
  const { field: photo } = useController<CatchFormValues, 'photo'>({
    name: 'photo',
  });

  function changePhoto(
    fields: PhotoFields,
    metadata: PhotoMetadata | null
  ): void {
    photo.onChange(fields);
    if (metadata) onPhotoMetadata(metadata);
  }

  return (
    <FormSection title="The fish">
      <SizeField name="lengthMm" />
      <SizeField name="weightG" />
      <PhotoField
        photoRemoteKey={photo.value.photoRemoteKey}
        onChange={changePhoto}
      />
    </FormSection>
  );
}
