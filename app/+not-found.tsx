import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Riseform">
      <StateView
        scene="empty-search"
        title="Nothing under this rock"
        message="That link doesn't lead anywhere in Riseform."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
