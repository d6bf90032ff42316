import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/subscription/PaywallScreen';
import { paidFeatureSchema } from '@/lib/domain/subscription/paidFeature';
import { navigateBack } from '@/lib/navigation';

export default function PaywallRoute(): ReactElement {
  const feature = paidFeatureSchema.safeParse(
    useLocalSearchParams().feature
  ).data;
  return <PaywallScreen feature={feature} onUnlocked={navigateBack} />;
}
