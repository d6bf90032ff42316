import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/StateView';

export function NoWatersView(): ReactElement {
  return (
    <StateView
      scene="empty-water"
      title="No saved waters yet"
      message="Name the rivers and lakes you fish, and new hatches and catches nearby are tagged for you."
    />
  );
}
