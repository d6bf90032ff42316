import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { Illustration } from '@/components/ui/Illustration';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { useRecords } from '@/hooks/useRecords';
import { formatFishCount } from '@/lib/domain/catches/formatCatch';
import { rankCatchGroups } from '@/lib/domain/catches/rankCatchGroups';
import type { Catch } from '@/lib/domain/records/catch';

import { CatchFlyPicture } from '../CatchFlyPicture';
import { getSpeciesPicture } from '../getSpeciesPicture';

export type FilterField = 'waterBodyId' | 'species' | 'flyName';

interface FieldFilter {
  title: string;
  placeholder: string;
  renderPicture: (record: Catch) => ReactElement;
}

export const FIELD_FILTERS: Record<FilterField, FieldFilter> = {
  waterBodyId: {
    title: 'Which water?',
    placeholder: 'All waters',
    renderPicture: () => <IconDisc icon="waves" />,
  },
  species: {
    title: 'Which species?',
    placeholder: 'All species',
    renderPicture: ({ species }) => (
      <Illustration source={getSpeciesPicture(species)} className="h-12 w-24" />
    ),
  },
  flyName: {
    title: 'Which fly?',
    placeholder: 'All flies',
    renderPicture: ({ flyId }) => (
      <CatchFlyPicture flyId={flyId} className="h-12 w-16" />
    ),
  },
};

interface Props {
  field: FilterField;
  value: string | null;
  onSelect: (value: string | null) => void;
  onClose: () => void;
}

/** Offers each value of `field` that some catch has, except a deleted water. */
export function FieldFilterSheet({
  field,
  ...sheetProps
}: Props): ReactElement {
  const allCatches = useRecords('catches');
  const waters = useRecords('waterBodies');
  const { title, placeholder, renderPicture } = FIELD_FILTERS[field];

  const options: Option<string | null>[] = [
    { value: null, label: placeholder, picture: <IconDisc icon="infinity" /> },
  ];
  for (const { name: value, catches } of rankCatchGroups(
    allCatches,
    (record) => record[field]
  )) {
    const label =
      field === 'waterBodyId'
        ? waters.find(({ id }) => id === value)?.name
        : value;
    if (label !== undefined)
      options.push({
        value,
        label,
        picture: renderPicture(catches[0]),
        detail: formatFishCount(catches.length),
      });
  }

  return <OptionSheet {...sheetProps} title={title} options={options} />;
}
