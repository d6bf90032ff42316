import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/StateView';

export function NoFliesFound(): ReactElement {
  return (
    <StateView
      scene="empty-search"
      title="No flies match"
      message="Try a shorter name, an insect or a hook size."
    />
  );
}
