import { useNavigationState, useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openRiseReading } from '@/components/identify/openRiseReading';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import type { Specimen } from '@/lib/domain/specimen';

import { FeatureCard } from '../insects/FeatureCard';
import { LookAlikes } from '../insects/LookAlikes';
import { openKeyResult } from './keyNavigation';

export function KeyResultScreen({
  specimen,
}: {
  specimen: Specimen;
}): ReactElement {
  const specimenName = formatSpecimen(useCatalog(), specimen);
  const keyRouteName = useRoute().name;
  const previousStepCount = useNavigationState(
    ({ routes }) =>
      routes.filter(({ name }) => name === keyRouteName).length - 1
  );

  function restartKey(): void {
    if (previousStepCount > 0) router.dismiss(previousStepCount);
    else router.replace('/identify/key');
  }

  return (
    <Screen
      title="Is this it?"
      footer={
        <Button
          label="Yes, read the rise"
          onPress={() => openRiseReading(specimen)}
        />
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {specimenName}
        </Text>
        <Text variant="detail" color="muted-foreground">
          Check yours against the numbered features.
        </Text>
      </View>
      <FeatureCard specimen={specimen} />
      <LookAlikes specimen={specimen} onSelect={openKeyResult} />
      <Button
        label="Start over"
        icon="restart"
        variant="secondary"
        onPress={restartKey}
      />
    </Screen>
  );
}
