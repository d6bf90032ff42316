import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { PhotoField } from '@/components/photos/PhotoField';
import { FormSection } from '@/components/ui/FormSection';
import { useCatalog } from '@/hooks/useCatalog';
import { getKitFlies } from '@/lib/domain/catalog/flyLookup';
import type { FlyFormValues } from '@/lib/domain/flyBox/flyForm';
import type { PhotoFields } from '@/lib/domain/records/fields';

import { PatternField } from './PatternField';

export function PictureSection(): ReactElement {
  const kitFlies = getKitFlies(useCatalog());
  const { control, setValue } = useFormContext<FlyFormValues>();
  const [photoRemoteKey, illustrationId] = useWatch({
    control,
    name: ['photoRemoteKey', 'illustrationId'],
  });

  function setPhoto(photo: PhotoFields): void {
    setValue('photoUri', photo.photoUri);
    setValue('photoRemoteKey', photo.photoRemoteKey);
  }

  return (
    <FormSection title="Picture">
      <PhotoField photoRemoteKey={photoRemoteKey} onChange={setPhoto} />
      {photoRemoteKey === null && (
        <PatternField
          label="Or a drawing"
          placeholder="Choose a drawing"
          value={kitFlies.find((fly) => fly.illustrationId === illustrationId)}
          onChange={(fly) => setValue('illustrationId', fly.illustrationId)}
        />
      )}
    </FormSection>
  );
}
