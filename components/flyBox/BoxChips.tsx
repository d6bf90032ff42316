import type { PropsWithChildren, ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { FlyBox } from '@/lib/domain/flyBox/boxes';

interface Props extends PropsWithChildren {
  boxes: readonly FlyBox[];
  selectedId: string;
  onSelect: (boxId: string) => void;
}

/** One chip per box, followed by `children`. */
export function BoxChips({
  boxes,
  selectedId,
  onSelect,
  children,
}: Props): ReactElement {
  return (
    <ChipRow>
      {boxes.map(({ id, name, kitBoxNumber }) => (
        <Chip
          key={id}
          label={kitBoxNumber === null ? name : `${kitBoxNumber} · ${name}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
