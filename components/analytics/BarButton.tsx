import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import type { Bar } from '@/lib/domain/analytics/charts';
import { formatFishCount } from '@/lib/domain/catches/formatCatch';

import { CatchesSheet } from './CatchesSheet';

interface Props extends PropsWithChildren {
  bar: Bar;
  className: string;
}

/** The touch target and text equivalent of one bar. It lists the bar's catches. */
export function BarButton({ bar, className, children }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = `${bar.label}: ${formatFishCount(bar.catches.length)}`;
  const isEmpty = bar.catches.length === 0;
  // Deleting the last catch of an open bar must not leave it to reopen with the next one.
  if (isOpen && isEmpty) setIsOpen(false);

  return (
    <>
      <Touchable
        label={label}
        disabled={isEmpty}
        className={className}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <CatchesSheet
          title={label}
          catches={bar.catches}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
