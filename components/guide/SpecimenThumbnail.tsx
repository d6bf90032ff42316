import type { ReactElement } from 'react';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Illustration } from '@/components/ui/Illustration';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

interface Props {
  specimen: Specimen;
  /** Sets the size, such as `h-16 w-20`. */
  className: string;
}

export function SpecimenThumbnail({
  specimen,
  className,
}: Props): ReactElement {
  return (
    <Illustration
      source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
      className={className}
    />
  );
}
