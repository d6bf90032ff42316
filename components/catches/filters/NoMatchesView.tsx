import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/StateView';

export function NoMatchesView({
  onClear,
}: {
  onClear: () => void;
}): ReactElement {
  return (
    <StateView
      scene="empty-search"
      title="No catches match"
      message="Nothing in your log fits all of that."
      action={{ label: 'Show all catches', onPress: onClear }}
    />
  );
}
