import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';

interface Props {
  /** The label while the filter is off. */
  placeholder: string;
  selectedLabel: string | null | undefined;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

export function FilterChip({
  placeholder,
  selectedLabel,
  renderSheet,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? placeholder}
        trailingIcon="chevron-down"
        isSelected={Boolean(selectedLabel)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
