import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RisePicker } from '@/components/identify/RisePicker';
import { StepLabel } from '@/components/identify/StepLabel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIdentifyParams } from '@/hooks/useIdentifyFlow';
import type { RiseType } from '@/lib/domain/angling';

export default function RiseReadingScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { observation } = useIdentifyParams();
  const [riseType, setRiseType] = useState<RiseType | null>(null);
  if (!observation) return <Redirect href="/identify/manual" />;

  const openResult = (): void =>
    router.navigate({
      pathname: '/identify/result',
      params: { ...params, riseType },
    });

  return (
    <Screen
      title="Read the rise"
      trailing={<StepLabel step={2} />}
      footer={
        <Button
          label="Show my flies"
          isDisabled={riseType === null}
          onPress={openResult}
        />
      }
    >
      <RisePicker value={riseType} onChange={setRiseType} />
    </Screen>
  );
}
