import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';
import { SavedWaters } from '@/components/waters/SavedWaters';

export default function WatersScreen(): ReactElement {
  return (
    <Screen
      title="Waters"
      isScrollable={false}
      footer={
        <Button
          label="New water"
          icon="plus"
          onPress={() => router.push('/waters/new')}
        />
      }
    >
      <RecordsGate subject="your waters" isStandalone>
        <SavedWaters />
      </RecordsGate>
    </Screen>
  );
}
