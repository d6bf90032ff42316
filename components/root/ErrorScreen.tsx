import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StateView } from '@/components/ui/StateView';

export function ErrorScreen({ retry }: { retry: () => void }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <StateView
        scene="error"
        title="We hit a snag"
        message="Riseform couldn't show this screen. Your journal and anything you were typing are still on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}
