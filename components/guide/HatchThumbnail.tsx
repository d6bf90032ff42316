import type { ReactElement } from 'react';

import { HATCH_THUMBNAILS } from '@/assets/illustrations/insects';
import { Illustration } from '@/components/ui/Illustration';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';

import { SpecimenThumbnail } from './SpecimenThumbnail';

interface Props {
  hatch: NamedHatch;
  /** Sets the size, such as `h-16 w-20`. */
  className: string;
}

/** The hatch in its own colors, or else the generic picture of its specimen. */
export function HatchThumbnail({ hatch, className }: Props): ReactElement {
  return hatch.id in HATCH_THUMBNAILS ? (
    <Illustration source={HATCH_THUMBNAILS[hatch.id]} className={className} />
  ) : (
    <SpecimenThumbnail specimen={hatch.specimen} className={className} />
  );
}
