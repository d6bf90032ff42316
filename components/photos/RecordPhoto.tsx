import type { ReactElement } from 'react';

import { Illustration } from '@/components/ui/Illustration';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface Props {
  photoRemoteKey: string | null;
  /** The illustration shown while the record has no photo on this device. */
  placeholder: number;
  /** Sets the size, such as `h-16 w-20`. */
  className: string;
  label?: string;
}

export function RecordPhoto({
  photoRemoteKey,
  placeholder,
  className,
  label,
}: Props): ReactElement {
  const { uri } = usePhotoUri(photoRemoteKey);
  return uri === null ? (
    <Illustration source={placeholder} className={className} />
  ) : (
    <Illustration
      source={{ uri }}
      label={label}
      contentFit="cover"
      className={className}
    />
  );
}
