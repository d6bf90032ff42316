import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import {
  FLY_TYPE_LABELS,
  flyTypeSchema,
  type FlyType,
} from '@/lib/domain/angling';

interface Props {
  /** Null selects every type. */
  value: FlyType | null;
  onChange: (flyType: FlyType | null) => void;
}

export function FlyTypeChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipRow>
      {[null, ...flyTypeSchema.options].map((flyType) => (
        <Chip
          key={flyType ?? 'all'}
          label={flyType ? FLY_TYPE_LABELS[flyType] : 'All'}
          isSelected={flyType === value}
          onPress={() => onChange(flyType)}
        />
      ))}
    </ChipRow>
  );
}
