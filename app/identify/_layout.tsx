import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { IdentifyGate } from '@/components/identify/IdentifyGate';
import { IdentifyContext } from '@/hooks/useIdentifyFlow';
import { createIdentifyStore } from '@/lib/store/identifyStore';

export default function IdentifyLayout(): ReactElement {
  const [store] = useState(createIdentifyStore);
  return (
    <IdentifyContext value={store}>
      <IdentifyGate>
        <Stack screenOptions={{ headerShown: false }} />
      </IdentifyGate>
    </IdentifyContext>
  );
}
