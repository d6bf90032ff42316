import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { Fly } from '@/lib/domain/records/flyBox';

import { FlySearch } from './lists/FlySearch';

interface Props {
  onSelect: (fly: Fly) => void;
  onClose: () => void;
}

export function FlyPickerSheet({ onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet title="Which fly?" isScrollable={false} onClose={onClose}>
      <FlySearch onSelect={onSelect} />
    </Sheet>
  );
}
