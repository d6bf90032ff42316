import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FlySearch } from '@/components/flyBox/lists/FlySearch';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';

export default function FlySearchScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen title="Search flies" isScrollable={false}>
      <RecordsGate subject="your flies" isStandalone>
        <FlySearch autoFocus bottomInset={insets.bottom} />
      </RecordsGate>
    </Screen>
  );
}
