import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import type { SyncSummary } from './getSyncSummary';

export function SyncSummaryCard({
  scene,
  title,
  message,
}: SyncSummary): ReactElement {
  return (
    <Card className="items-center gap-1 p-4">
      <Image
        source={SCENE_ILLUSTRATIONS[scene]}
        accessibilityLabel=""
        contentFit="contain"
        style={{ width: 128, height: 96 }}
      />
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="detail" color="muted-foreground" className="text-center">
          {message}
        </Text>
      </View>
    </Card>
  );
}
